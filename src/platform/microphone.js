// Microphone capture as 48 kHz mono buffers. Owns the only AudioRecorder instance, because its
// garbage collection would end the native session. The library's stop() unregisters both listeners,
// which discards its partial buffer and any event that JavaScript has not handled yet.
import { SAMPLE_RATE } from '#src/audio/constants.js'

// 96 ms, and a whole number of peak bins.
export const BUFFER_FRAME_COUNT = 4608

// 8 ms, which bounds the partial buffer that stop() discards. It divides BUFFER_FRAME_COUNT.
const NATIVE_BUFFER_FRAME_COUNT = 384

// Joins native buffers. `flush` passes on the frames that do not fill a buffer.
function createBufferCollector (onSamples) {
  let samples = new Float32Array(BUFFER_FRAME_COUNT)
  let frameCount = 0

  function flush () {
    if (frameCount === 0) return
    const collectedSamples = samples.subarray(0, frameCount)
    samples = new Float32Array(BUFFER_FRAME_COUNT)
    frameCount = 0
    onSamples(collectedSamples)
  }

  function addBuffer ({ buffer, numFrames }) {
    samples.set(buffer.getChannelData(0), frameCount)
    frameCount += numFrames
    if (frameCount + NATIVE_BUFFER_FRAME_COUNT > BUFFER_FRAME_COUNT) flush()
  }

  return { addBuffer, flush }
}

export function createMicrophone ({ loadAudioApi }) {
  let recorder = null
  let collector = null

  return {
    async start ({ onSamples, onError }) {
      recorder ??= new (loadAudioApi().AudioRecorder)()
      collector = createBufferCollector(onSamples)
      // First, because releasing the callback of a failed run would unregister the new error listener.
      recorder.clearOnAudioReady()
      recorder.onError(({ message }) => onError(new Error(message)))
      recorder.onAudioReady({ sampleRate: SAMPLE_RATE, bufferLength: NATIVE_BUFFER_FRAME_COUNT, channelCount: 1 }, collector.addBuffer)
      const { status, message } = await recorder.start()
      if (status === 'error') throw new Error(`AudioRecorder.start() failed: ${message}`)
    },

    /** Resolves after the last call of `onSamples`. It uses no timer, since Android suspends them in the background. */
    async stop () {
      if (!recorder) return
      // Any native answer reaches JavaScript behind the buffers that are already queued.
      await loadAudioApi().AudioManager.getDevicesInfo().catch(() => {})
      // The result is ignored: an error status means that the recorder was idle or has become idle.
      await recorder.stop()
      collector.flush()
    }
  }
}
