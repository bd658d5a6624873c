// Builds the timelines of a clip, a chain and a layer group. A track's id is its clip's id.
// Clips whose audio is unavailable are left out and listed in skippedClipIds.

import { getBarFrameCount, getBeatFrameCount } from '#src/editor/barGrid.js'
import { getChainClipIds, getChainClipIdsContaining } from '#src/project/chain.js'
import { findLayerGroup, getLayers } from '#src/project/layerGroups.js'
import { msToFrames } from './constants.js'
import { createFadeIn, createFadeOut } from './ramps.js'
import { createTimeline, createTrack, getRegionEndFrame, shiftRegion } from './timeline.js'

// A sixteenth note: more than a latency nudge or a changed crossfade, and less than an intended extra beat.
const BAR_TOLERANCE_BEAT_COUNT = 1 / 4

export const isAudioAvailable = ({ clip, unavailableFilePaths }) => Boolean(clip.filePath) && !unavailableFilePaths[clip.filePath]

const createClipRegion = ({ clip, startFrame, ramps = [], crossfadeFrameCount = 0 }) => ({
  trackId: clip.id,
  filePath: clip.filePath,
  channels: clip.channels,
  peakAmplitude: clip.peakAmplitude,
  sourceStartFrame: 0,
  frameCount: clip.frameCount,
  startFrame,
  ramps,
  crossfadeFrameCount
})

// A muted layer keeps its region, so that unmuting is a gain change and the group's length stays the same.
function createLayerTrack ({ clip, layer, isSilenced = layer.isMuted }) {
  const track = createTrack({ gainDb: clip.gainDb + layer.gainDb, effects: clip.effects })
  return isSilenced ? { ...track, gain: 0 } : track
}

const getCrossfadeFrameCount = ({ crossfadeMs, fromClip, toClip }) =>
  Math.min(msToFrames(crossfadeMs), Math.floor(Math.min(fromClip.frameCount, toClip.frameCount) / 2))

// The loop of a clip or a layer group starts at its first audio, because trimming every layer leaves silence before it.
// A period that is close to whole bars of the tempo becomes exactly those bars.
function getLoopOptions ({ regions, tempo, crossfadeMs }) {
  if (regions.length === 0) return {}
  const loopCrossfadeFrameCount = msToFrames(crossfadeMs)
  const startFrame = Math.min(...regions.map((region) => region.startFrame))
  let endFrame = Math.max(...regions.map(getRegionEndFrame))
  if (tempo) {
    const barCount = Math.max(1, Math.round((endFrame - loopCrossfadeFrameCount - startFrame) / getBarFrameCount(tempo)))
    const barEndFrame = startFrame + Math.round(barCount * getBarFrameCount(tempo)) + loopCrossfadeFrameCount
    if (Math.abs(barEndFrame - endFrame) <= BAR_TOLERANCE_BEAT_COUNT * getBeatFrameCount(tempo)) endFrame = barEndFrame
  }
  return { loopRange: { startFrame, endFrame }, loopCrossfadeFrameCount }
}

export function createClipTimeline ({ clip, crossfadeMs = 0, unavailableFilePaths = {} }) {
  const isAvailable = isAudioAvailable({ clip, unavailableFilePaths })
  const regions = isAvailable ? [createClipRegion({ clip, startFrame: 0 })] : []
  const timeline = createTimeline({
    regions,
    tracks: { [clip.id]: createTrack(clip) },
    segments: isAvailable ? [{ clipId: clip.id, repeatIndex: 0, chainIndex: 0, startFrame: 0, endFrame: clip.frameCount }] : [],
    hasHeadroom: true,
    ...getLoopOptions({ regions, tempo: clip.tempo, crossfadeMs })
  })
  return { ...timeline, skippedClipIds: isAvailable ? [] : [clip.id] }
}

export function createLayerTimeline ({ projectState, groupId, crossfadeMs = 0, soloClipIds = [], unavailableFilePaths = {} }) {
  const layers = getLayers(projectState.layerGroups[groupId])
  const hasSolo = layers.some(({ clipId }) => soloClipIds.includes(clipId))
  const regions = []
  const tracks = {}
  const skippedClipIds = []
  for (const layer of layers) {
    const clip = projectState.clips[layer.clipId]
    if (isAudioAvailable({ clip, unavailableFilePaths })) {
      regions.push(createClipRegion({ clip, startFrame: layer.offsetFrame }))
      tracks[clip.id] = createLayerTrack({ clip, layer, isSilenced: hasSolo ? !soloClipIds.includes(clip.id) : layer.isMuted })
    } else {
      skippedClipIds.push(clip.id)
    }
  }
  const tempo = regions.map(({ trackId }) => projectState.clips[trackId].tempo).find(Boolean)
  const timeline = createTimeline({ regions, tracks, hasHeadroom: true, ...getLoopOptions({ regions, tempo, crossfadeMs }) })
  return { ...timeline, skippedClipIds }
}

// Positions each repetition of each chained clip, overlapping its neighbours by the crossfade.
function layOutChain ({ clips, crossfadeMs }) {
  const regions = []
  const segments = []
  let startFrame = 0
  let fadeInFrameCount = 0
  clips.forEach((clip, chainIndex) => {
    for (let repeatIndex = 0; repeatIndex < clip.repeatCount; repeatIndex++) {
      const toClip = repeatIndex + 1 < clip.repeatCount ? clip : clips[chainIndex + 1]
      const crossfadeFrameCount = toClip ? getCrossfadeFrameCount({ crossfadeMs, fromClip: clip, toClip }) : 0
      const fadeOutFrame = clip.frameCount - crossfadeFrameCount
      const ramps = []
      if (fadeInFrameCount > 0) ramps.push(createFadeIn({ startFrame: 0, frameCount: fadeInFrameCount, curve: 'equalPower' }))
      if (crossfadeFrameCount > 0) ramps.push(createFadeOut({ startFrame: fadeOutFrame, frameCount: crossfadeFrameCount, curve: 'equalPower' }))
      regions.push(createClipRegion({ clip, startFrame, ramps, crossfadeFrameCount }))
      segments.push({ clipId: clip.id, repeatIndex, chainIndex, startFrame, endFrame: startFrame + fadeOutFrame })
      startFrame += fadeOutFrame
      fadeInFrameCount = crossfadeFrameCount
    }
  })
  return { regions, segments }
}

// For each group that plays with the chain, its first chained clip brings in the clips that are not in the chain.
function layOutChainLayers ({ projectState, chainClipIds, segments, unavailableFilePaths }) {
  if (!Object.values(projectState.layerGroups).some(({ playsWithChain }) => playsWithChain)) return { regions: [], tracks: {}, skippedClipIds: [] }

  const chainedClipIds = new Set(chainClipIds)
  const anchorClipIdByGroupId = {}
  const regions = []
  const tracks = {}
  const skippedClipIds = new Set()
  for (const segment of segments) {
    const group = findLayerGroup(projectState, segment.clipId)
    if (!group?.playsWithChain) continue
    anchorClipIdByGroupId[group.id] ??= segment.clipId
    if (anchorClipIdByGroupId[group.id] !== segment.clipId) continue

    const layers = getLayers(group)
    const anchorLayer = layers.find(({ clipId }) => clipId === segment.clipId)
    tracks[segment.clipId] = createLayerTrack({ clip: projectState.clips[segment.clipId], layer: anchorLayer })
    for (const layer of layers.filter(({ clipId }) => !chainedClipIds.has(clipId))) {
      const clip = projectState.clips[layer.clipId]
      if (!isAudioAvailable({ clip, unavailableFilePaths })) {
        skippedClipIds.add(clip.id)
      } else if (!layer.isMuted) {
        regions.push(createClipRegion({ clip, startFrame: segment.startFrame + layer.offsetFrame - anchorLayer.offsetFrame }))
        tracks[clip.id] = createLayerTrack({ clip, layer })
      }
    }
  }
  return { regions, tracks, skippedClipIds: [...skippedClipIds] }
}

function shiftLayout ({ regions, segments }, frameCount) {
  if (frameCount === 0) return { regions, segments }
  return {
    regions: regions.map((region) => shiftRegion(region, frameCount)),
    segments: segments.map((segment) => ({ ...segment, startFrame: segment.startFrame + frameCount, endFrame: segment.endFrame + frameCount }))
  }
}

// Without containedClipId this is the main chain; with it, the whole chain that contains that clip.
export function createChainTimeline ({ projectState, crossfadeMs, containedClipId = null, unavailableFilePaths = {} }) {
  const chainClipIds = containedClipId === null ? getChainClipIds(projectState) : getChainClipIdsContaining(projectState, containedClipId)
  const clips = []
  const skippedClipIds = []
  for (const clipId of chainClipIds) {
    const clip = projectState.clips[clipId]
    if (isAudioAvailable({ clip, unavailableFilePaths })) clips.push(clip)
    else skippedClipIds.push(clipId)
  }
  const chain = layOutChain({ clips, crossfadeMs })
  const layers = layOutChainLayers({ projectState, chainClipIds, segments: chain.segments, unavailableFilePaths })

  // A layer may start before the first chained clip. The timeline then begins with that layer.
  const leadInFrameCount = layers.regions.reduce((largest, region) => Math.max(largest, -region.startFrame), 0)
  const chainFrameCount = chain.segments[chain.segments.length - 1]?.endFrame ?? 0
  const timeline = createTimeline({
    ...shiftLayout({ regions: chain.regions.concat(layers.regions), segments: chain.segments }, leadInFrameCount),
    getTrack: (clipId) => layers.tracks[clipId] ?? createTrack(projectState.clips[clipId]),
    hasHeadroom: true,
    loopRange: { startFrame: leadInFrameCount, endFrame: leadInFrameCount + chainFrameCount },
    loopCrossfadeFrameCount: clips.length > 0 ? getCrossfadeFrameCount({ crossfadeMs, fromClip: clips[clips.length - 1], toClip: clips[0] }) : 0
  })
  return { ...timeline, skippedClipIds: [...skippedClipIds, ...layers.skippedClipIds] }
}
