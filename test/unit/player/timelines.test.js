import * as fc from 'fast-check'

import { NEUTRAL_EFFECTS } from '#src/audio/effects.js'
import { getLoopPeriod, sliceLoopedRegions } from '#src/audio/loop.js'
import { createChainTimeline, createClipTimeline, createLayerTimeline } from '#src/audio/projectTimelines.js'
import { getRampGain } from '#src/audio/ramps.js'
import { mapPosition, sliceTimeline } from '#src/audio/timeline.js'
import { planSpans, planWindows } from '#src/player/renderPlan.js'
import { createLayer, toLayerFields } from '#src/project/layerGroups.js'

const PROPERTY_OPTIONS = { seed: 48000, numRuns: 100 }

const createClip = (id, fields) =>
  ({ id, filePath: `${id}.wav`, frameCount: 48000, channels: 1, peakAmplitude: 0.5, gainDb: 0, effects: null, repeatCount: 1, ...fields })

// clipFields maps each clip's id to its fields. All of them are chained in order unless chainClipIds says otherwise.
function createProjectState ({ clipFields, chainClipIds = Object.keys(clipFields), layers, playsWithChain = true, isCycle = false }) {
  const targetClipIds = [...chainClipIds.slice(1), ...(isCycle ? chainClipIds.slice(0, 1) : [])]
  return {
    clips: Object.fromEntries(Object.entries(clipFields).map(([id, fields]) => [id, createClip(id, fields)])),
    edges: Object.fromEntries(targetClipIds.map((toClipId, index) => [index, { fromClipId: chainClipIds[index], toClipId }])),
    chainStart: { clipId: chainClipIds[0], isUserSelected: true },
    layerGroups: layers ? { group: { id: 'group', playsWithChain, ...toLayerFields(layers) } } : {}
  }
}

const createChain = ({ crossfadeMs = 30, unavailableFilePaths, ...options }) =>
  createChainTimeline({ projectState: createProjectState(options), crossfadeMs, unavailableFilePaths })

const listStarts = ({ regions }) => regions.map(({ trackId, startFrame }) => `${trackId}@${startFrame}`)

const getRegionGain = (region, frame) =>
  region.ramps.reduce((gain, ramp) => gain * getRampGain(ramp, frame - region.startFrame + region.sourceStartFrame), 1)

const chainArbitrary = fc.record({
  crossfadeMs: fc.integer({ min: 0, max: 500 }),
  clipFields: fc.array(
    fc.record({ frameCount: fc.integer({ min: 2000, max: 2000000 }), repeatCount: fc.integer({ min: 1, max: 3 }), gainDb: fc.constantFrom(0, -6) }),
    { minLength: 1, maxLength: 6 }
  ).map((clips) => Object.fromEntries(clips.map((fields, index) => [`clip${index}`, fields])))
})

describe('a chain timeline', () => {
  test('limits a crossfade to half of the shorter clip', () => {
    expect(listStarts(createChain({ clipFields: { A: {}, B: { frameCount: 1001 }, C: {} }, crossfadeMs: 500 }))).toEqual(['A@0', 'B@47500', 'C@48001'])
  })

  test('plays a cycle once', () => {
    expect(createChain({ clipFields: { A: {}, B: {} }, isCycle: true }).frameCount).toBe(94560)
  })

  test('joins the neighbours of a clip whose audio is unavailable', () => {
    const timeline = createChain({ clipFields: { A: {}, B: {}, C: {} }, unavailableFilePaths: { 'B.wav': true } })

    expect([listStarts(timeline), timeline.skippedClipIds]).toEqual([['A@0', 'C@46560'], ['B']])
  })

  test('has unit power at every frame, loop points included', () => {
    fc.assert(fc.property(chainArbitrary, fc.double({ min: 0, max: 1, noNaN: true }), fc.nat(2), (chain, ratio, iteration) => {
      const timeline = createChain(chain)
      const frames = timeline.segments.map(({ startFrame }) => startFrame + iteration * getLoopPeriod(timeline) + Math.floor(ratio * chain.crossfadeMs * 50))
      for (const frame of frames) {
        const regions = sliceLoopedRegions(timeline, { startFrame: frame, endFrame: frame + 1 })
        expect(regions.reduce((power, region) => power + getRegionGain(region, frame) ** 2, 0)).toBeCloseTo(1, 9)
      }
    }), PROPERTY_OPTIONS)
  })
})

describe('a loop at 120 BPM', () => {
  // Two bars and one crossfade, as Trim to whole bars leaves them.
  const trimmedFields = { frameCount: 193440, tempo: { bpm: 120, beatsPerBar: 4, downbeatFrame: 0 } }

  function createGroup (offsetFrames) {
    const layers = ['A', 'B'].map((clipId, index) => createLayer(clipId, offsetFrames[index]))
    const projectState = createProjectState({ clipFields: { A: trimmedFields, B: trimmedFields }, layers })
    return createLayerTimeline({ projectState, groupId: Object.keys(projectState.layerGroups)[0], crossfadeMs: 30 })
  }

  test.each([0, 30, 100])('of a clip that was trimmed to two bars repeats every two bars with a crossfade of %i ms', (crossfadeMs) => {
    expect(getLoopPeriod(createClipTimeline({ clip: createClip('A', trimmedFields), crossfadeMs }))).toBe(192000)
  })

  test('of a clip with an extra beat keeps that beat', () => {
    expect(getLoopPeriod(createClipTimeline({ clip: createClip('A', { ...trimmedFields, frameCount: 217440 }), crossfadeMs: 30 }))).toBe(216000)
  })

  test.each([
    ['were both trimmed at their start', [14400, 14400]],
    ['are 20 ms apart', [0, 960]]
  ])('of two-bar layers that %s repeats every two bars', (_, offsetFrames) => {
    expect(getLoopPeriod(createGroup(offsetFrames))).toBe(192000)
  })

  test('fades a layer that was nudged past the loop point at its own end', () => {
    const slices = sliceLoopedRegions(createGroup([0, 960]), { startFrame: 194399, endFrame: 194400 })

    expect(getRegionGain(slices[0], 194399)).toBeCloseTo(0, 2)
  })
})

describe('a group that plays with the chain', () => {
  const options = { clipFields: { A: {}, B: {}, L: { frameCount: 200000 } }, chainClipIds: ['A', 'B'] }

  test('does not delay the next clip, and extends the timeline by its longer layer', () => {
    const timeline = createChain({ ...options, layers: [createLayer('A'), createLayer('L', 100)] })

    expect([listStarts(timeline), timeline.frameCount, getLoopPeriod(timeline)]).toEqual([['A@0', 'L@100', 'B@46560'], 200100, 93120])
  })

  test('begins the timeline with a layer that starts before the first clip', () => {
    expect(listStarts(createChain({ ...options, layers: [createLayer('A', 700), createLayer('L')] }))).toEqual(['L@0', 'A@700', 'B@47260'])
  })

  test('is brought in only by its first chained clip', () => {
    expect(listStarts(createChain({ ...options, layers: ['B', 'A', 'L'].map((clipId) => createLayer(clipId)) }))).toEqual(['A@0', 'L@0', 'B@46560'])
  })

  test('is not heard with the switch off', () => {
    expect(listStarts(createChain({ ...options, layers: [createLayer('A'), createLayer('L')], playsWithChain: false }))).toEqual(['A@0', 'B@46560'])
  })
})

describe('the master gain', () => {
  const getLayerGain = (layers) => createLayerTimeline({
    projectState: createProjectState({ clipFields: { A: { peakAmplitude: 1 }, B: { peakAmplitude: 1 } }, layers }), groupId: 'group'
  }).masterGain

  test('ignores the overlap of chain neighbours', () => {
    expect(createChain({ clipFields: { A: { peakAmplitude: 1 }, B: { peakAmplitude: 1 } } }).masterGain).toBe(1)
  })

  test('ignores layers that never overlap', () => {
    expect(getLayerGain([createLayer('A'), createLayer('B', 48000)])).toBe(1)
  })

  test('ignores a muted layer', () => {
    expect(getLayerGain([createLayer('A'), { ...createLayer('B'), isMuted: true }])).toBe(1)
  })

  test('counts the clip\'s gain and half of its largest EQ boost', () => {
    const effects = { ...NEUTRAL_EFFECTS, eq: [12, 4, -12].map((gainDb) => ({ freqHz: 1000, gainDb, q: 1 })) }

    expect(createClipTimeline({ clip: createClip('A', { gainDb: 6, effects }) }).masterGain).toBeCloseTo(0.5024, 4)
  })
})

describe('a position', () => {
  const timeline = createChain({ clipFields: { A: {}, B: {}, C: {} }, crossfadeMs: 0 })
  const mapToChain = (clipFields, frame) => mapPosition({ timeline, nextTimeline: createChain({ clipFields, crossfadeMs: 0 }), frame })

  test('stays inside its clip when an earlier clip is removed', () => {
    expect(mapToChain({ B: {}, C: {} }, 50000)).toBe(2000)
  })

  test('moves to the next clip when its own becomes shorter than it', () => {
    expect(mapToChain({ A: { frameCount: 1000 }, B: {} }, 30000)).toBe(1000)
  })

  test('has no equivalent when its clip and all later ones are removed', () => {
    expect(mapToChain({ A: {} }, 50000)).toBeNull()
  })
})

test('a slice that begins inside a crossfade keeps the gain that it had there', () => {
  const timeline = createChain({ clipFields: { A: {}, B: {} } })

  const slice = sliceTimeline(timeline, { startFrame: 46920, endFrame: 50000 })

  expect(slice.regions.map((region) => getRegionGain(region, 0))).toEqual([expect.closeTo(0.9237, 4), expect.closeTo(0.3832, 4)])
})

describe('a render plan', () => {
  test('copies everything but the crossfade', () => {
    const spans = planSpans({ timeline: createChain({ clipFields: { A: {}, B: {} } }), gain: 1 })

    expect(spans.map(({ type, endFrame }) => `${type} to ${endFrame}`)).toEqual(['copy to 46560', 'mix to 48000', 'copy to 94560'])
  })

  test('renders all the crossfades of 20 clips in one context', () => {
    const timeline = createChain({ clipFields: Object.fromEntries(Array.from({ length: 20 }, (_, index) => [`clip${index}`, { frameCount: 1440000 }])) })

    expect([...planWindows({ timeline, gain: 1 })].map(({ frameCount }) => frameCount)).toEqual([27360])
  })

  test('covers the timeline exactly, in windows of at most 30 s', () => {
    fc.assert(fc.property(chainArbitrary, (chain) => {
      const timeline = createChain(chain)
      const windows = [...planWindows({ timeline, gain: 1 })]
      expect(windows.flatMap(({ pieces }) => pieces).reduce((total, { frameCount }) => total + frameCount, 0)).toBe(timeline.frameCount)
      expect(Math.max(...windows.map(({ frameCount }) => frameCount))).toBeLessThanOrEqual(1440000)
    }), PROPERTY_OPTIONS)
  })
})
