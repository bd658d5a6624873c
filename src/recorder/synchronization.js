// Keeps one period of recording in time with the metronome and the backing: starts them, and
// stores where the first downbeat and the backing's start fall in the file as the estimate improves.

import { msToFrames } from '#src/audio/constants.js'

import { createTempo, hasSameMeter } from './beatGrid.js'
import { createCaptureAligner } from './captureAligner.js'
import { CLICK_LEAD_FRAME_COUNT, needsPunchIn, planStart } from './startPlan.js'

export function createSynchronization ({ settings, storage, clickTrack, backing, metronome: initialMetronome }) {
  const fileFrame = storage.getFrameCount()
  const { tempo, layerOffsetFrame } = storage.getRecord()
  const conditions = { metronome: initialMetronome, tempo, countInBarCount: settings.countInBarCount, hasBacking: Boolean(backing) }
  const usesContext = initialMetronome.isEnabled || conditions.hasBacking
  let aligner = createAligner(needsPunchIn(conditions))
  let plan = null
  let grid = null
  let isTempoTracked = false
  let isLayerOffsetTracked = false

  function createAligner (waitsForAnchor) {
    return createCaptureAligner({ getContextFrame: clickTrack.getContextFrame, fileFrameCount: storage.getFrameCount(), waitsForAnchor })
  }

  function applyLatency (route) {
    aligner.setLatency(msToFrames(settings.roundTripLatencyMsByRoute[route.outputType] ?? 0))
  }

  async function start (route) {
    applyLatency(route)
    if (!usesContext) return
    plan = planStart({ ...conditions, contextFrame: clickTrack.getContextFrame(), fileFrame })
    const { clickStartFrame, punchInFrame, continuesTempo } = plan
    grid = plan.grid
    // Audio that is already in the file fixes the tempo that is continued, and the layer's offset.
    isTempoTracked = continuesTempo ? fileFrame === 0 : initialMetronome.isEnabled
    isLayerOffsetTracked = conditions.hasBacking && fileFrame === 0
    aligner.setAnchor({ contextFrame: punchInFrame, fileFrame })
    clickTrack.start({
      route,
      grid,
      startFrame: clickStartFrame,
      endFrame: initialMetronome.isEnabled ? Infinity : punchInFrame,
      countInEndFrame: punchInFrame
    })
    await backing?.start({ clipFrame: layerOffsetFrame + fileFrame, startContextFrame: punchInFrame })
  }

  async function changeMetronome ({ metronome, route }) {
    if (!metronome.isEnabled) return clickTrack.stop()
    // The context is then held until the pause, because a suspended clock would void the estimate.
    await clickTrack.acquire()
    const startFrame = clickTrack.getContextFrame() + CLICK_LEAD_FRAME_COUNT
    if (!hasSameMeter(grid, metronome)) {
      grid = { bpm: metronome.bpm, beatsPerBar: metronome.beatsPerBar, originFrame: Math.max(startFrame, plan?.punchInFrame ?? 0) }
      isTempoTracked = true
    }
    isTempoTracked ||= storage.getRecord().tempo === null
    clickTrack.start({ route, grid, startFrame, countInEndFrame: plan?.punchInFrame })
  }

  /** Replaces the aligner for a restarted microphone, at the same position relative to the clicks. */
  function restart (route) {
    const contextFrame = clickTrack.getContextFrame()
    const currentFileFrame = contextFrame === null ? null : aligner.getFileFrame(contextFrame)
    const anchor = currentFileFrame === null ? aligner.getAnchor() : { contextFrame, fileFrame: currentFileFrame }
    isTempoTracked &&= currentFileFrame === null
    aligner = createAligner(anchor !== null)
    aligner.setAnchor(anchor)
    applyLatency(route)
  }

  /** The record fields that the current estimate changes, or null. */
  function getChangedFields () {
    const record = storage.getRecord()
    const fields = {}
    const originFrame = isTempoTracked ? aligner.getFileFrame(grid.originFrame) : null
    if (originFrame !== null) {
      const nextTempo = createTempo({ ...grid, originFrame })
      if (!hasSameMeter(record.tempo, nextTempo) || record.tempo.downbeatFrame !== nextTempo.downbeatFrame) fields.tempo = nextTempo
    }
    const punchInFileFrame = isLayerOffsetTracked ? aligner.getFileFrame(plan.punchInFrame) : null
    if (punchInFileFrame !== null && record.layerOffsetFrame !== layerOffsetFrame - punchInFileFrame) {
      fields.layerOffsetFrame = layerOffsetFrame - punchInFileFrame
    }
    return Object.keys(fields).length > 0 ? fields : null
  }

  return {
    usesContext,
    hasPunchIn: needsPunchIn(conditions),
    getAligner: () => aligner,
    start,
    changeMetronome,
    restart,
    getChangedFields
  }
}
