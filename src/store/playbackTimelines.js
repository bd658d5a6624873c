// Derives the timeline of a playback source from the store. The result is memoised, so the timeline that the
// transport draws is the one that plays, and starting a long chain builds nothing.

import { lruMemoize } from '@reduxjs/toolkit'

import { createChainTimeline, createClipTimeline, createLayerTimeline } from '#src/audio/projectTimelines.js'
import { createTimeline } from '#src/audio/timeline.js'
import { selectProjectState } from './projects.js'
import { selectDownloadingClipIds } from './sync.js'

const EMPTY_TIMELINE = { ...createTimeline({ regions: [] }), skippedClipIds: [] }

// The playing source and the one that the transport offers are selected alternately.
const memoize = (createValue) => lruMemoize(createValue, { maxSize: 2 })

// A clip that is still downloading is skipped like a missing one, but only for as long as the download lasts.
const getSkippedFilePaths = memoize((clips, unavailableFilePaths, downloadingClipIds) => {
  const downloadingClips = Object.keys(downloadingClipIds).map((clipId) => clips[clipId]).filter(Boolean)
  return { ...unavailableFilePaths, ...Object.fromEntries(downloadingClips.map(({ filePath }) => [filePath, true])) }
})

const getClipTimeline = memoize((clip, isBypassed, crossfadeMs, unavailableFilePaths) =>
  createClipTimeline({ clip: isBypassed ? { ...clip, gainDb: 0, effects: null } : clip, crossfadeMs, unavailableFilePaths }))

const getChainTimeline = memoize((projectState, containedClipId, crossfadeMs, unavailableFilePaths) =>
  createChainTimeline({ projectState, containedClipId, crossfadeMs, unavailableFilePaths }))

const getLayerTimeline = memoize((projectState, groupId, soloClipIds, crossfadeMs, unavailableFilePaths) =>
  createLayerTimeline({ projectState, groupId, soloClipIds, crossfadeMs, unavailableFilePaths }))

/**
 * source is { type: 'clip' | 'chain' | 'layers', projectId, clipId, groupId }. A chain's clipId is null for the
 * main chain. The timeline is empty when the source no longer exists. projectState overrides the stored state.
 */
export function selectSourceTimeline (state, source, projectState = selectProjectState(state, source.projectId)) {
  const { type, projectId, clipId = null, groupId } = source
  if (!projectState || (clipId !== null && !projectState.clips[clipId])) return EMPTY_TIMELINE

  const { crossfadeMs } = state.settings
  const { unavailableFilePaths, soloClipIds, bypassedClipId } = state.playback
  const skippedFilePaths = getSkippedFilePaths(projectState.clips, unavailableFilePaths, selectDownloadingClipIds(state, projectId))
  if (type === 'clip') return getClipTimeline(projectState.clips[clipId], clipId === bypassedClipId, crossfadeMs, skippedFilePaths)
  if (type === 'chain') return getChainTimeline(projectState, clipId, crossfadeMs, skippedFilePaths)
  return projectState.layerGroups[groupId] ? getLayerTimeline(projectState, groupId, soloClipIds, crossfadeMs, skippedFilePaths) : EMPTY_TIMELINE
}
