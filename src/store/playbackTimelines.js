// Derives the timeline of a playback source from the store. A source is
// { type: 'clip' | 'chain' | 'layers', projectId, clipId, groupId }; the main chain has no clipId.

import { lruMemoize } from '@reduxjs/toolkit'

import { createChainTimeline, createClipTimeline, createLayerTimeline } from '#src/audio/projectTimelines.js'
import { createTimeline } from '#src/audio/timeline.js'
import { selectProjectState } from './projects.js'
import { selectDownloadingClipIds } from './sync.js'

const EMPTY_TIMELINE = { ...createTimeline({ regions: [] }), skippedClipIds: [] }

const selectTimelineInputs = (state, { type, projectId, clipId = null, groupId = null }) => ({
  type,
  clipId,
  groupId,
  projectState: selectProjectState(state, projectId),
  crossfadeMs: state.settings.crossfadeMs,
  soloClipIds: state.playback.soloClipIds,
  bypassedClipId: state.playback.bypassedClipId,
  flaggedFilePaths: state.playback.unavailableFilePaths,
  downloadingClipIds: selectDownloadingClipIds(state, projectId)
})

// A clip that is still downloading is skipped like a missing one, but only for as long as the download lasts.
function getUnavailableFilePaths ({ projectState, flaggedFilePaths, downloadingClipIds }) {
  const downloadingClips = Object.keys(downloadingClipIds).map((clipId) => projectState.clips[clipId]).filter(Boolean)
  return { ...flaggedFilePaths, ...Object.fromEntries(downloadingClips.map(({ filePath }) => [filePath, true])) }
}

// The timeline is empty when the source no longer exists.
function createSourceTimeline (inputs) {
  const { type, clipId, groupId, projectState, crossfadeMs, soloClipIds, bypassedClipId } = inputs
  if (!projectState || (clipId && !projectState.clips[clipId]) || (groupId && !projectState.layerGroups[groupId])) return EMPTY_TIMELINE

  const options = { crossfadeMs, unavailableFilePaths: getUnavailableFilePaths(inputs) }
  if (type === 'chain') return createChainTimeline({ ...options, projectState, containedClipId: clipId })
  if (type === 'layers') return createLayerTimeline({ ...options, projectState, groupId, soloClipIds })
  const clip = projectState.clips[clipId]
  return createClipTimeline({ ...options, clip: clipId === bypassedClipId ? { ...clip, gainDb: 0, effects: null } : clip })
}

// Two entries: the playing source and the one that the transport offers.
const getSourceTimeline = lruMemoize(createSourceTimeline, {
  maxSize: 2,
  equalityCheck: (inputs, otherInputs) => Object.keys(inputs).every((key) => inputs[key] === otherInputs[key])
})

/** Memoised, so the timeline that the transport draws is the one that plays, and starting a long chain builds nothing. */
export const selectSourceTimeline = (state, source) => getSourceTimeline(selectTimelineInputs(state, source))

/** The source's timeline for a projectState that is not stored. It leaves the memoised timelines as they are. */
export const createPreviewTimeline = ({ state, source, projectState }) =>
  createSourceTimeline({ ...selectTimelineInputs(state, source), projectState })
