// Plans an offline render: splits a timeline into spans that are copied, silent or mixed, and packs the mixed
// ones into windows that each fit one OfflineAudioContext.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { getRampRange } from '#src/audio/ramps.js'
import { getRegionEndFrame, getRenderedFrameCount, sliceRegions } from '#src/audio/timeline.js'
import { getTrackNodeCount } from './trackGraph.js'

// Filters and reverb are taken to be silent this long after their input ends. It is also the pre-roll.
const EFFECT_DECAY_FRAME_COUNT = 3 * SAMPLE_RATE
const MAX_WINDOW_FRAME_COUNT = 30 * SAMPLE_RATE
const MIN_PIECE_FRAME_COUNT = SAMPLE_RATE / 16
const MAX_CHUNK_FRAME_COUNT = 2 * SAMPLE_RATE
// These bound a window's decoded audio, and keep its graph below the engine's limit on pending operations.
const MAX_SOURCE_FRAME_COUNT = 90 * SAMPLE_RATE
const MAX_NODE_COUNT = 280

// Returns the ranges in which the region sounds. Where isPlain, its samples reach the output unchanged.
function listActiveRanges ({ region, timeline, gain }) {
  const track = timeline.tracks[region.trackId]
  const { startFrame } = region
  const endFrame = getRegionEndFrame(region)
  if (track.gain === 0 || region.gain === 0) return []
  if (track.effects !== null) return [{ region, startFrame, endFrame: endFrame + EFFECT_DECAY_FRAME_COUNT, hasEffects: true }]

  const isPlain = region.channels === timeline.channels && region.gain * track.gain * timeline.masterGain * gain === 1
  const sourceOffset = startFrame - region.sourceStartFrame
  const rampRanges = region.ramps.map((ramp) => getRampRange({ ramp, region })).filter(Boolean)
  return [
    { region, startFrame, endFrame, isPlain },
    ...rampRanges.map((range) => ({ region, startFrame: range.startFrame + sourceOffset, endFrame: range.endFrame + sourceOffset }))
  ]
}

function getSpanType (activeRanges) {
  if (activeRanges.length === 0) return 'silence'
  if (activeRanges.some(({ hasEffects }) => hasEffects)) return 'effects'
  return activeRanges.length === 1 && activeRanges[0].isPlain ? 'copy' : 'mix'
}

// Returns consecutive spans { type, startFrame, endFrame, regions } that cover the rendered length.
export function planSpans ({ timeline, gain }) {
  const frameCount = getRenderedFrameCount(timeline)
  const ranges = timeline.regions
    .flatMap((region) => listActiveRanges({ region, timeline, gain }))
    .sort((first, second) => first.startFrame - second.startFrame)
  const boundaryFrames = [...new Set([0, frameCount, ...ranges.flatMap(({ startFrame, endFrame }) => [startFrame, endFrame])])]
    .filter((frame) => frame >= 0 && frame <= frameCount)
    .sort((first, second) => first - second)

  const spans = []
  let activeRanges = []
  let rangeIndex = 0
  for (let index = 1; index < boundaryFrames.length; index++) {
    const startFrame = boundaryFrames[index - 1]
    while (ranges[rangeIndex]?.startFrame <= startFrame) activeRanges.push(ranges[rangeIndex++])
    activeRanges = activeRanges.filter(({ endFrame }) => endFrame > startFrame)
    const type = getSpanType(activeRanges)
    if (type === 'copy' || type !== spans[spans.length - 1]?.type) spans.push({ type, startFrame, regions: new Set() })
    const span = spans[spans.length - 1]
    span.endFrame = boundaryFrames[index]
    for (const { region } of activeRanges) span.regions.add(region)
  }
  return spans.map((span) => ({ ...span, regions: [...span.regions] }))
}

function splitChunk (chunk) {
  return Array.from({ length: Math.ceil(chunk.frameCount / MAX_CHUNK_FRAME_COUNT) }, (_, index) => {
    const startFrame = chunk.startFrame + index * MAX_CHUNK_FRAME_COUNT
    return sliceRegions([chunk], { startFrame, endFrame: startFrame + MAX_CHUNK_FRAME_COUNT })[0]
  })
}

function fitsInContext ({ pieces, timeline }) {
  const chunks = pieces.flatMap((piece) => piece.chunks ?? [])
  const sum = (values) => values.reduce((total, value) => total + value, 0)
  const trackNodeCounts = [...new Set(chunks.map(({ trackId }) => trackId))].map((trackId) => getTrackNodeCount(timeline.tracks[trackId]))
  return sum(trackNodeCounts) + 2 * chunks.length <= MAX_NODE_COUNT && sum(chunks.map(({ frameCount }) => frameCount)) <= MAX_SOURCE_FRAME_COUNT
}

// Returns the longest piece of the span from startFrame that the window can take, or null when the window is full.
function fitPiece ({ span, startFrame, window, timeline }) {
  let frameCount = Math.min(span.endFrame - startFrame, MAX_WINDOW_FRAME_COUNT - window.frameCount)
  // A span starts where no effect is ringing, so its first piece needs no pre-roll.
  let preRollFrameCount = span.type === 'effects' ? Math.min(EFFECT_DECAY_FRAME_COUNT, startFrame - span.startFrame) : 0
  while (frameCount > 0) {
    const contextFrame = window.frameCount + preRollFrameCount
    const chunks = sliceRegions(span.regions, { startFrame: startFrame - preRollFrameCount, endFrame: startFrame + frameCount }).flatMap(splitChunk)
    const piece = { type: 'mix', startFrame, frameCount, contextFrame, chunks }
    if (fitsInContext({ pieces: [...window.pieces, piece], timeline })) return piece
    if (frameCount > MIN_PIECE_FRAME_COUNT) frameCount = Math.ceil(frameCount / 2)
    else if (window.frameCount > 0) return null
    else if (preRollFrameCount > 0) preRollFrameCount = Math.floor(preRollFrameCount / 2)
    else return piece
  }
  return null
}

/**
 * Yields windows { frameCount, pieces } in output order. A 'mix' piece sounds at contextFrame of the window's
 * context, so all the short crossfades of a chain share one context. Other pieces take no room in it.
 */
export function * planWindows ({ timeline, gain }) {
  let window = { frameCount: 0, pieces: [] }
  for (const span of planSpans({ timeline, gain })) {
    if (span.type === 'copy' || span.type === 'silence') {
      window.pieces.push({ type: span.type, frameCount: span.endFrame - span.startFrame, source: sliceRegions(span.regions, span)[0] })
      continue
    }
    let startFrame = span.startFrame
    while (startFrame < span.endFrame) {
      const piece = fitPiece({ span, startFrame, window, timeline })
      if (piece !== null) {
        window.pieces.push(piece)
        window.frameCount = piece.contextFrame + piece.frameCount
        startFrame += piece.frameCount
      }
      if (startFrame < span.endFrame) {
        yield window
        window = { frameCount: 0, pieces: [] }
      }
    }
  }
  yield window
}
