// The timeline: the one description of audible output that playback, Save and every export consume.
// Regions position source ranges in time. Tracks hold what can change while sounding: gain and effects.

import { dbToGain, msToFrames } from './constants.js'
import { REVERB_FRAME_COUNT, isNeutral } from './effects.js'
import { getHeadroomGain } from './headroom.js'

const UNITY_TRACK = { gain: 1, effects: null }
const DEFAULT_LOOP_CROSSFADE_FRAME_COUNT = msToFrames(3)

export const getRegionEndFrame = (region) => region.startFrame + region.frameCount

export const createTrack = ({ gainDb, effects }) => ({
  gain: dbToGain(gainDb),
  effects: effects && !isNeutral(effects) ? effects : null
})

// The fields are listed because a spread over defaults takes several times as long, once per clip of a chain.
const normalizeRegion = ({
  trackId, filePath, channels, sourceStartFrame, frameCount, startFrame, gain = 1, ramps = [], peakAmplitude = 0, crossfadeFrameCount = 0
}) => ({ trackId, filePath, channels, sourceStartFrame, frameCount, startFrame, gain, ramps, peakAmplitude, crossfadeFrameCount })

const hasReverb = ({ gain, effects }) => gain > 0 && effects.reverbMix > 0

const hasStereoEffects = ({ effects }) => effects.pan !== 0 || effects.reverbMix > 0

const getLargestValue = (values) => values.reduce((largest, value) => Math.max(largest, value), 0)

// With Loop on, the timeline repeats every endFrame - startFrame - crossfadeFrameCount frames.
const createLoop = ({ startFrame = 0, endFrame, crossfadeFrameCount }) => ({
  startFrame,
  endFrame,
  crossfadeFrameCount: Math.min(crossfadeFrameCount, Math.floor((endFrame - startFrame) / 2))
})

// Tracks are given by trackId, or through getTrack, which spares a long chain an intermediate object.
export function createTimeline ({
  regions: givenRegions,
  tracks: givenTracks = {},
  getTrack = (trackId) => givenTracks[trackId] ?? UNITY_TRACK,
  segments = [],
  frameCount = getLargestValue(givenRegions.map(getRegionEndFrame)),
  channels,
  hasHeadroom = false,
  loopRange = { endFrame: frameCount },
  loopCrossfadeFrameCount = DEFAULT_LOOP_CROSSFADE_FRAME_COUNT
}) {
  const regions = givenRegions
    .filter((region) => region.frameCount > 0)
    .map(normalizeRegion)
    .sort((first, second) => first.startFrame - second.startFrame)
  const tracks = {}
  const effectRegions = []
  for (const region of regions) {
    const track = getTrack(region.trackId)
    tracks[region.trackId] = track
    if (track.effects !== null) effectRegions.push(region)
  }

  const isStereo = regions.some((region) => region.channels === 2) || effectRegions.some(({ trackId }) => hasStereoEffects(tracks[trackId]))
  const reverbEndFrame = getLargestValue(
    effectRegions.filter(({ trackId }) => hasReverb(tracks[trackId])).map((region) => getRegionEndFrame(region) + REVERB_FRAME_COUNT)
  )

  return {
    regions,
    tracks,
    segments,
    frameCount,
    tailFrameCount: Math.max(0, reverbEndFrame - frameCount),
    channels: channels ?? (isStereo ? 2 : 1),
    masterGain: hasHeadroom ? getHeadroomGain({ regions, tracks }) : 1,
    loop: createLoop({ ...loopRange, crossfadeFrameCount: loopCrossfadeFrameCount })
  }
}

export const getRenderedFrameCount = (timeline) => timeline.frameCount + timeline.tailFrameCount

// Returns the parts of regions inside [startFrame, endFrame), at their original positions.
export function sliceRegions (regions, { startFrame, endFrame }) {
  return regions
    .filter((region) => region.startFrame < endFrame && region.startFrame + region.frameCount > startFrame)
    .map((region) => {
      const sliceStartFrame = Math.max(region.startFrame, startFrame)
      return {
        ...region,
        startFrame: sliceStartFrame,
        sourceStartFrame: region.sourceStartFrame + sliceStartFrame - region.startFrame,
        frameCount: Math.min(getRegionEndFrame(region), endFrame) - sliceStartFrame
      }
    })
}

export const shiftRegion = (region, frameCount) => ({ ...region, startFrame: region.startFrame + frameCount })

export function sliceTimeline (timeline, { startFrame, endFrame }) {
  const slice = createTimeline({
    regions: sliceRegions(timeline.regions, { startFrame, endFrame }).map((region) => shiftRegion(region, -startFrame)),
    tracks: timeline.tracks,
    frameCount: endFrame - startFrame,
    channels: timeline.channels
  })
  return { ...slice, masterGain: timeline.masterGain }
}

// A stem keeps the length and master gain of the whole, so that all stems sum to the mix.
export const isolateTrack = (timeline, trackId) =>
  ({ ...timeline, regions: timeline.regions.filter((region) => region.trackId === trackId) })

// Returns the last segment that starts at or before frame. A lead-in belongs to the first segment.
export function findSegmentIndex ({ segments }, frame) {
  const nextIndex = segments.findIndex((segment) => segment.startFrame > frame)
  return nextIndex === -1 ? segments.length - 1 : Math.max(0, nextIndex - 1)
}

// Returns the position in nextTimeline of the audio at frame in timeline. Where that clip is gone, it returns
// the start of the first later clip that remains, or null when none does.
export function mapPosition ({ timeline, nextTimeline, frame }) {
  if (timeline.segments.length === 0) return frame < getRenderedFrameCount(nextTimeline) ? frame : null

  const getSegmentKey = ({ clipId, repeatIndex }) => `${clipId}/${repeatIndex}`
  const nextSegmentsByKey = new Map(nextTimeline.segments.map((segment) => [getSegmentKey(segment), segment]))
  const [segment, ...laterSegments] = timeline.segments.slice(findSegmentIndex(timeline, frame))
  const sameSegment = nextSegmentsByKey.get(getSegmentKey(segment))
  if (sameSegment) {
    const isLastSegment = sameSegment === nextTimeline.segments[nextTimeline.segments.length - 1]
    const limitFrame = isLastSegment ? nextTimeline.frameCount : sameSegment.endFrame
    return Math.max(0, Math.min(sameSegment.startFrame + frame - segment.startFrame, limitFrame))
  }
  const remainingSegment = laterSegments.find((laterSegment) => nextSegmentsByKey.has(getSegmentKey(laterSegment)))
  return remainingSegment ? nextSegmentsByKey.get(getSegmentKey(remainingSegment)).startFrame : null
}
