// Compares random edit sequences, saved to disk, with a naive implementation on an array of frames.

import * as fc from 'fast-check'

import { seedClip } from '#dev/seed.js'
import { openClipEditor, saveEdits } from '#src/actions/editor.js'
import { getSession, moveCursor, selectRange, setPendingGain } from '#src/actions/editorPreview.js'
import { applyTool, redoEdit, toggleMarker, undoEdit } from '#src/actions/editorTools.js'
import { segmentsCopied } from '#src/store/editor.js'

import { getNoiseSample, getProjectState, openSeededClip, readStoredSamples } from './support/editing.js'

const FRAME_COUNT = 12000
const JOIN_FRAME_COUNT = 144
const MIN_FRAME_COUNT = 48

const position = fc.nat(20).map((step) => step / 20)
const operation = fc.record({
  type: fc.constantFrom('trim', 'cut', 'copy', 'paste', 'gain', 'fadeIn', 'fadeOut', 'normalize', 'marker', 'undo', 'redo'),
  first: position,
  second: position,
  gainDb: fc.constantFrom(-24, -6, -0.5, 3, 12)
})

// A frame is { sourceFrame, gain, hasMarker }. Returns the next array, or null when nothing changes.
function editFrames ({ model, source, type, startFrame, endFrame, gainDb }) {
  const { frames } = model
  const selected = frames.slice(startFrame, endFrame)
  const replaceSelected = (replacement) => [...frames.slice(0, startFrame), ...replacement, ...frames.slice(endFrame)]
  const scaleSelected = (getGain) => replaceSelected(selected.map((frame, index) => ({ ...frame, gain: frame.gain * getGain((index + 0.5) / selected.length) })))
  if (type === 'cut' && frames.length - selected.length < MIN_FRAME_COUNT) return null
  if (type === 'cut' || type === 'copy') model.clipboard = selected.map((frame) => ({ ...frame, hasMarker: false }))

  switch (type) {
    case 'trim': return selected.length < frames.length ? selected : null
    case 'cut': return replaceSelected([])
    case 'paste': return model.clipboard && [...frames.slice(0, startFrame), ...model.clipboard, ...frames.slice(startFrame)]
    case 'gain': return scaleSelected(() => 10 ** (gainDb / 20))
    case 'fadeIn': return scaleSelected((progress) => progress)
    case 'fadeOut': return scaleSelected((progress) => 1 - progress)
    case 'marker': return frames.map((frame, index) => index === startFrame ? { ...frame, hasMarker: !frame.hasMarker } : frame)
    case 'normalize': {
      const peak = selected.reduce((peak, frame) => Math.max(peak, Math.abs(source[frame.sourceFrame] * frame.gain)), 0)
      return scaleSelected(() => 10 ** (-1 / 20) * 32767 / peak)
    }
    default: return null
  }
}

function applyToModel ({ model, type, ...parameters }) {
  if (type === 'undo' || type === 'redo') {
    const [from, to] = type === 'undo' ? [model.undoSteps, model.redoSteps] : [model.redoSteps, model.undoSteps]
    if (from.length === 0) return
    to.push(model.frames)
    model.frames = from.pop()
    return
  }
  const frames = editFrames({ model, type, ...parameters })
  if (frames) Object.assign(model, { frames, undoSteps: [...model.undoSteps, model.frames], redoSteps: [] })
}

async function applyToEditor (services, { type, startFrame, gainDb }) {
  if (type === 'undo') return undoEdit(services)
  if (type === 'redo') return redoEdit(services)
  await moveCursor(services, { frame: startFrame })
  if (type === 'marker') return toggleMarker(services)
  if (type === 'gain') await setPendingGain(services, { gainDb })
  await applyTool(services, { toolId: type })
}

// Frames within 3 ms of a discontinuity or a step in gain are smoothed, and are checked by other tests.
function findSmoothedFrames (frames) {
  const isSmoothed = new Uint8Array(frames.length)
  frames.forEach((frame, index) => {
    const previous = frames[index - 1]
    if (previous && (frame.sourceFrame !== previous.sourceFrame + 1 || Math.abs(frame.gain - previous.gain) > 0.009)) {
      isSmoothed.fill(1, Math.max(0, index - JOIN_FRAME_COUNT), index + JOIN_FRAME_COUNT)
    }
  })
  return isSmoothed
}

// An untouched frame must be bit-identical. Others may differ by rounding and the 0.01 dB of Normalise.
function findWrongFrame ({ frames, source, samples }) {
  const isSmoothed = findSmoothedFrames(frames)
  return frames.findIndex(({ sourceFrame, gain }, index) => {
    const expected = Math.max(-32768, Math.min(32767, source[sourceFrame] * gain))
    return !isSmoothed[index] && Math.abs(samples[index] - expected) > (gain === 1 ? 0 : 1 + Math.abs(expected) * 0.003)
  })
}

test('random edit sequences match a naive array implementation, and leave untouched samples bit-identical', async () => {
  const { device, services, projectId } = await openSeededClip({ frameCount: 100 })

  await fc.assert(fc.asyncProperty(fc.array(operation, { minLength: 1, maxLength: 8 }), async (operations) => {
    const clip = await seedClip(services, { projectId, frameCount: FRAME_COUNT, getSample: getNoiseSample })
    const source = readStoredSamples(device, clip)
    const model = { frames: Array.from(source, (_, sourceFrame) => ({ sourceFrame, gain: 1, hasMarker: false })), undoSteps: [], redoSteps: [], clipboard: null }
    services.store.dispatch(segmentsCopied(null))
    await openClipEditor(services, { projectId, clipId: clip.id })

    for (const { first, second, ...fields } of operations) {
      const { length } = model.frames
      await selectRange(services, { startFrame: Math.min(first, second) * length, endFrame: Math.max(first, second) * length })
      const parameters = { ...fields, ...getSession(services).selection }
      applyToModel({ model, source, ...parameters })
      await applyToEditor(services, parameters)
    }
    await saveEdits(services)

    const savedClip = getProjectState(services, projectId).clips[clip.id]
    const samples = readStoredSamples(device, savedClip)
    expect(samples.length).toBe(model.frames.length)
    expect(savedClip.markerFrames).toEqual(model.frames.flatMap(({ hasMarker }, index) => hasMarker ? [index] : []))
    expect(findWrongFrame({ frames: model.frames, source, samples })).toBe(-1)
  }), { seed: 20270111, numRuns: 60 })
}, 120000)
