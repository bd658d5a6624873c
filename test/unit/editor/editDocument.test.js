import { createEditList, getFrameCount } from '#src/audio/editList.js'
import { createEditDocument, listParts, replaceRange, trimToRange, trimToWholeBars } from '#src/editor/editDocument.js'

const audio = { filePath: 'a.wav', frameCount: 480000, channels: 1, peakAmplitude: 1 }
// One bar is 96,000 frames.
const tempo = { bpm: 120, beatsPerBar: 4, downbeatFrame: 10000 }
const editDocument = createEditDocument({ audio, tempo, markerFrames: [1000, 50000, 200000] })
const insertedSegments = createEditList({ ...audio, filePath: 'b.wav', frameCount: 500 })

describe('markers', () => {
  test('move with the audio after a cut, and are removed with the audio inside it', () => {
    expect(replaceRange(editDocument, { startFrame: 40000, endFrame: 60000 }).markerFrames).toEqual([1000, 180000])
  })

  test('move with the audio after a paste', () => {
    expect(replaceRange(editDocument, { startFrame: 50000, endFrame: 50000 }, insertedSegments).markerFrames).toEqual([1000, 50500, 200500])
  })

  test('are divided among the parts of a split', () => {
    expect(listParts({ ...editDocument, splitFrames: [50000] }).map((part) => part.markerFrames)).toEqual([[1000], [0, 150000]])
  })
})

describe('the downbeat', () => {
  test('moves with a trim that keeps it', () => {
    expect(trimToRange(editDocument, { startFrame: 4000, endFrame: 300000 }).tempo.downbeatFrame).toBe(6000)
  })

  test('becomes the next bar line when a trim removes it', () => {
    expect(trimToRange(editDocument, { startFrame: 20000, endFrame: 300000 }).tempo.downbeatFrame).toBe(86000)
  })

  test('stays when later audio is cut', () => {
    expect(replaceRange(editDocument, { startFrame: 20000, endFrame: 30000 }).tempo.downbeatFrame).toBe(10000)
  })

  test('is a whole frame in each part of a split', () => {
    const parts = listParts({ ...editDocument, tempo: { ...tempo, bpm: 97 }, splitFrames: [100000] })
    expect(parts.map((part) => part.tempo.downbeatFrame)).toEqual([10000, 28763])
  })
})

describe('the start shift', () => {
  test('adds up the frames removed from the start', () => {
    const trimmed = trimToRange(editDocument, { startFrame: 4000, endFrame: 300000 })
    expect(replaceRange(trimmed, { startFrame: 0, endFrame: 500 }).startShiftFrameCount).toBe(4500)
  })

  test('is negative after a paste at the start', () => {
    expect(replaceRange(editDocument, { startFrame: 0, endFrame: 0 }, insertedSegments).startShiftFrameCount).toBe(-500)
  })

  test('ignores a cut in the middle', () => {
    expect(replaceRange(editDocument, { startFrame: 1, endFrame: 500 }).startShiftFrameCount).toBe(0)
  })
})

test('removes a split point that a trim leaves at an end', () => {
  expect(trimToRange({ ...editDocument, splitFrames: [100, 200, 300] }, { startFrame: 100, endFrame: 300 }).splitFrames).toEqual([100])
})

describe('trim to whole bars', () => {
  const range = { startFrame: 0, endFrame: 480000 }

  test('keeps the whole bars and one crossfade, from the downbeat', () => {
    expect(trimToWholeBars(editDocument, { range, crossfadeFrameCount: 1440 }).segments).toMatchObject([{ sourceStartFrame: 10000, frameCount: 385440 }])
  })

  test('pads with silence when the audio ends on a bar line', () => {
    const { segments } = trimToWholeBars({ ...editDocument, tempo: { ...tempo, downbeatFrame: 0 } }, { range, crossfadeFrameCount: 1440 })
    expect(segments).toMatchObject([{ frameCount: 480000, gain: 1 }, { frameCount: 1440, gain: 0 }])
  })

  test('counts a bar whose edges were rounded to frames', () => {
    const bars = trimToWholeBars(
      { ...editDocument, tempo: { bpm: 97, beatsPerBar: 4, downbeatFrame: 0 } },
      { range: { startFrame: 118763, endFrame: 237526 }, crossfadeFrameCount: 0 }
    )
    expect(getFrameCount(bars.segments)).toBe(118763)
  })
})
