// What plays in the Recorder: the backing of a layer, and the take when it is listened back to.

import { createClipTimeline, createLayerTimeline } from '#src/audio/projectTimelines.js'
import { createTimeline, shiftRegion, sliceRegions } from '#src/audio/timeline.js'
import { findLayerGroup, getLayers } from '#src/project/layerGroups.js'

const TAKE_TRACK_ID = 'take'

/** The layers that play with a clip, itself included. */
export function getBackingLayers (projectState, clipId) {
  const group = findLayerGroup(projectState, clipId)
  return group ? getLayers(group) : [{ clipId, offsetFrame: 0 }]
}

/** The timeline of a clip or its group, and where the clip begins on it. Null when the clip is gone. */
export function createBacking ({ projectState, clipId }) {
  const clip = projectState?.clips[clipId]
  if (!clip) return null
  const group = findLayerGroup(projectState, clipId)
  return {
    timeline: group ? createLayerTimeline({ projectState, groupId: group.id }) : createClipTimeline({ clip }),
    clipStartFrame: getBackingLayers(projectState, clipId).find((layer) => layer.clipId === clipId).offsetFrame
  }
}

/** The take from frame 0, with the part of the backing that played during it. */
export function createTakeTimeline ({ audio: { filePath, channels, frameCount, peakAmplitude }, backing, layerOffsetFrame }) {
  const takeRegion = { trackId: TAKE_TRACK_ID, filePath, channels, sourceStartFrame: 0, frameCount, startFrame: 0, peakAmplitude }
  if (!backing) return createTimeline({ regions: [takeRegion] })
  const startFrame = backing.clipStartFrame + layerOffsetFrame
  const backingRegions = sliceRegions(backing.timeline.regions, { startFrame, endFrame: startFrame + frameCount })
    .map((region) => shiftRegion(region, -startFrame))
  return createTimeline({ regions: [takeRegion, ...backingRegions], tracks: backing.timeline.tracks, hasHeadroom: true })
}
