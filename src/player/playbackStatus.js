// Describes the player's position in terms of clips.

import { findSegmentIndex, getRegionEndFrame } from '#src/audio/timeline.js'

function listSoundingTrackIds ({ timeline, positionFrame }) {
  const isSounding = (region) =>
    region.startFrame <= positionFrame && positionFrame < getRegionEndFrame(region) - region.crossfadeFrameCount &&
    timeline.tracks[region.trackId].gain > 0
  return [...new Set(timeline.regions.filter(isSounding).map(({ trackId }) => trackId))]
}

export function describePosition ({ timeline, positionFrame }) {
  const segmentIndex = findSegmentIndex(timeline, positionFrame)
  const segment = timeline.segments[segmentIndex]
  return {
    currentClipId: segment?.clipId ?? null,
    previousClipId: timeline.segments[segmentIndex - segment?.repeatIndex - 1]?.clipId ?? null,
    segmentFrame: segment?.startFrame ?? 0,
    soundingClipIds: listSoundingTrackIds({ timeline, positionFrame })
  }
}

// Returns the clips that name a playback: the current clip of a chain, or every clip of a layer group.
export function listTitleClips ({ projectState, source, currentClipId }) {
  const clipIds = source.type === 'layers' ? projectState.layerGroups[source.groupId]?.clipIds ?? [] : [currentClipId]
  return clipIds.map((clipId) => projectState.clips[clipId]).filter(Boolean)
}

export const formatPlaybackTitle = ([firstClip, ...otherClips]) =>
  otherClips.length > 0 ? `${firstClip.name} +${otherClips.length}` : firstClip?.name ?? ''
