// What the preview's fake recorder hears, in real time: the browser's microphone or a synthesised signal.

const SAMPLE_RATE = 48000
const TICK_MS = 16
const NOTE_FRAME_COUNT = SAMPLE_RATE / 2
const MELODY_SEMITONES = [0, 3, 7, 5, 3, 7, 10, 7, 12, 10, 7, 5, 3, 5, 0, -2]
const MELODY_LEVELS = [0.55, 0.4, 0.48, 0.32, 0.5, 0.36, 0.6, 0.42]

const CAPTURE_PROCESSOR_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process ([[samples]]) {
    if (samples) this.port.postMessage(samples)
    return true
  }
})`

export function getMelodySample (frame) {
  const noteIndex = Math.floor(frame / NOTE_FRAME_COUNT)
  const seconds = (frame % NOTE_FRAME_COUNT) / SAMPLE_RATE
  const phase = 2 * Math.PI * 220 * 2 ** (MELODY_SEMITONES[noteIndex % MELODY_SEMITONES.length] / 12) * seconds
  const envelope = Math.min(1, seconds / 0.005, (0.5 - seconds) / 0.01) * Math.exp(-4 * seconds)
  return MELODY_LEVELS[noteIndex % MELODY_LEVELS.length] * envelope * (0.8 * Math.sin(phase) + 0.3 * Math.sin(2 * phase))
}

const SIGNALS = {
  melody: getMelodySample,
  loud: (frame) => Math.max(-1, Math.min(1, 5 * getMelodySample(frame))),
  silence: () => 0
}

function startSignal ({ getSample, feedSamples }) {
  const startMs = Date.now()
  let fedFrameCount = 0
  const timer = setInterval(() => {
    const length = (Date.now() - startMs) * SAMPLE_RATE / 1000 - fedFrameCount
    feedSamples(Float32Array.from({ length }, (_, index) => getSample(fedFrameCount + index)))
    fedFrameCount += length
  }, TICK_MS)
  return () => clearInterval(timer)
}

async function startBrowserMicrophone ({ host, feedSamples }) {
  const stream = await host.getUserMedia({ audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } })
  const context = new host.AudioContext({ sampleRate: SAMPLE_RATE })
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(CAPTURE_PROCESSOR_SOURCE)}`)
  const processor = new globalThis.AudioWorkletNode(context, 'capture', { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' })
  processor.port.onmessage = ({ data }) => feedSamples(data)
  context.createMediaStreamSource(stream).connect(processor)
  return () => {
    stream.getTracks().forEach((track) => track.stop())
    context.close()
  }
}

// Returns the function that stops the source. The name 'manual' leaves feeding to the caller.
export function startInputSource ({ name, host, feedSamples }) {
  if (name === 'manual') return () => {}
  if (name !== 'browser') return startSignal({ getSample: SIGNALS[name], feedSamples })

  let isStopped = false
  const feedUntilStopped = (samples) => isStopped || feedSamples(samples)
  const started = startBrowserMicrophone({ host, feedSamples: feedUntilStopped })
    // There is no microphone, or the browser refused it.
    .catch(() => startSignal({ getSample: getMelodySample, feedSamples: feedUntilStopped }))
  return () => {
    isStopped = true
    started.then((stop) => stop())
  }
}
