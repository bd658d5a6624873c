// Microphone capture as 48 kHz mono buffers. Owns the only AudioRecorder instance, because its
// garbage collection would end the native session. It depends on patches/react-native-audio-api:
// without that patch, stop() removes both listeners, along with the buffers still queued for them.
import { SAMPLE_RATE } from '#src/audio/constants.js'

// 96 ms, and a whole number of peak bins.
export const BUFFER_FRAME_COUNT = 4608

// The final partial buffer can arrive after stop() resolves, and none is sent when it would be empty.
const FINAL_BUFFER_TIMEOUT_MS = 50

export function createMicrophone ({ loadAudioApi }) {
  let recorder = null
  let latestListeners = null
  let deliveringListeners = null
  let finalBufferDelivery = Promise.resolve()
  let resolveFinalBufferDelivery = () => {}

  function handleAudioReady ({ buffer, numFrames, when }) {
    // `when` restarts at 0 with each start(), so a late buffer still reaches the run that captured it.
    if (when === 0) deliveringListeners = latestListeners
    deliveringListeners.onSamples(buffer.getChannelData(0))
    if (numFrames < BUFFER_FRAME_COUNT) resolveFinalBufferDelivery()
  }

  function createNativeRecorder () {
    const { AudioRecorder } = loadAudioApi()
    const nativeRecorder = new AudioRecorder()
    nativeRecorder.onError(({ message }) => latestListeners.onError(new Error(message)))
    nativeRecorder.onAudioReady({ sampleRate: SAMPLE_RATE, bufferLength: BUFFER_FRAME_COUNT, channelCount: 1 }, handleAudioReady)
    return nativeRecorder
  }

  return {
    async start ({ onSamples, onError }) {
      recorder ??= createNativeRecorder()
      latestListeners = { onSamples, onError }
      const { status, message } = await recorder.start()
      if (status === 'error') throw new Error(`AudioRecorder.start() failed: ${message}`)
    },

    // The result is ignored: an error status means that the recorder was idle or has become idle.
    async stop () {
      finalBufferDelivery = new Promise((resolve) => { resolveFinalBufferDelivery = resolve })
      await recorder?.stop()
    },

    // Separate from stop(), which must also settle while Android suspends timers in the background.
    waitForFinalBuffer () {
      const timer = setTimeout(resolveFinalBufferDelivery, FINAL_BUFFER_TIMEOUT_MS)
      return finalBufferDelivery.then(() => clearTimeout(timer))
    }
  }
}
