// Fake of react-native-audio-api's input side: AudioRecorder, AudioManager and the notification
// managers. In Node nothing is captured until a test feeds samples through `controls`.
import { createFakeAudioManager } from './audioManager.js'
import { createFakeAudioNotifications } from './audioNotifications.js'
import { startInputSource } from './audioInputSources.js'
import { subscribeToValue } from './deviceState.js'

const SAMPLE_RATE = 48000

export function createFakeAudioInput ({ deviceState, host = {} }) {
  const manager = createFakeAudioManager({ deviceState, onDeactivate: stopSession })
  const notifications = createFakeAudioNotifications({ deviceState })
  let callbackOptions = null
  let onAudioReady = null
  let onError = null
  let startErrorMessage = null
  let session = null

  function emitBuffer (emittingSession, samples) {
    const when = emittingSession.emittedFrameCount / SAMPLE_RATE
    emittingSession.emittedFrameCount += samples.length
    onAudioReady?.({ buffer: { length: samples.length, getChannelData: () => samples }, numFrames: samples.length, when })
  }

  function feedSamples (inputSamples) {
    const { os, isInterrupted } = deviceState.get()
    // An interruption stops the iOS engine. On Android, losing audio focus does not affect capture.
    if (!session || session.isPaused || (os === 'ios' && isInterrupted)) return
    const currentSession = session
    const samples = currentSession.hasStaleFormat ? inputSamples.filter((_, index) => index % 2 === 0) : inputSamples
    const { bufferLength } = callbackOptions
    for (let offset = 0; offset < samples.length;) {
      const copiedCount = Math.min(bufferLength - currentSession.pendingCount, samples.length - offset)
      currentSession.pending.set(samples.subarray(offset, offset + copiedCount), currentSession.pendingCount)
      currentSession.pendingCount += copiedCount
      offset += copiedCount
      if (currentSession.pendingCount === bufferLength) {
        currentSession.pendingCount = 0
        emitBuffer(currentSession, currentSession.pending.slice())
      }
    }
  }

  function connectSource () {
    session.stopSource?.()
    if (host.getUserMedia) session.stopSource = startInputSource({ name: deviceState.get().microphoneSource, host, feedSamples })
  }

  function stopSession () {
    if (!session) return
    session.stopSource?.()
    session = null
    // The library unregisters both listeners, so the remainder that it emits is never delivered.
    onAudioReady = null
    onError = null
  }

  function getStartErrorMessage () {
    const { os, microphonePermission, isInterrupted } = deviceState.get()
    if (session) return 'Recorder is already recording'
    if (microphonePermission !== 'granted') return os === 'ios' ? 'Microphone permissions are not granted' : 'Failed to open audio stream: ErrorInternal'
    if (os === 'ios' && manager.getOptions().iosCategory !== 'playAndRecord') return 'Audio input format is unavailable.'
    if (os === 'ios' && isInterrupted) return 'Failed to start native recorder'
    const message = startErrorMessage
    startErrorMessage = null
    return message
  }

  class AudioRecorder {
    onAudioReady (options, callback) {
      if (options.sampleRate !== SAMPLE_RATE || options.channelCount !== 1) {
        throw new Error(`The fake recorder supports only ${SAMPLE_RATE} Hz mono, got ${JSON.stringify(options)}`)
      }
      callbackOptions = options
      onAudioReady = callback
      return { status: 'success' }
    }

    clearOnAudioReady () {
      onAudioReady = null
    }

    onError (callback) {
      onError = callback
    }

    async start () {
      const message = getStartErrorMessage()
      if (message) return { status: 'error', message }
      session = { pending: new Float32Array(callbackOptions.bufferLength), pendingCount: 0, emittedFrameCount: 0 }
      connectSource()
      return { status: 'success' }
    }

    async stop () {
      if (!session) return { status: 'error', message: 'Recorder is not in recording state.' }
      stopSession()
      return { status: 'success', paths: [], size: 0, duration: 0 }
    }
  }

  // Android reopens the input without reconfiguring the converter, which changes the audio's speed.
  subscribeToValue({
    deviceState,
    key: 'earphones',
    listener: () => {
      if (session && deviceState.get().os === 'android') session.hasStaleFormat = true
    }
  })
  subscribeToValue({ deviceState, key: 'microphoneSource', listener: () => session && connectSource() })

  return {
    AudioRecorder,
    AudioManager: manager.AudioManager,
    RecordingNotificationManager: notifications.RecordingNotificationManager,
    PlaybackNotificationManager: notifications.PlaybackNotificationManager,
    controls: {
      feedSamples,
      feedTone ({ durationSeconds, frequencyHz = 440, amplitude = 0.5 }) {
        const getSample = (_, frame) => amplitude * Math.sin(2 * Math.PI * frequencyHz * frame / SAMPLE_RATE)
        feedSamples(Float32Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE) }, getSample))
      },
      isRecording: () => session !== null && !session.isPaused,
      emitRecorderError: (message) => onError?.({ message }),
      failNextStart (message) {
        startErrorMessage = message
      },
      // The notification's action pauses the recorder natively before JavaScript hears of it.
      pressRecordingNotificationPause () {
        session.isPaused = true
        notifications.emit('recordingNotificationPause')
      },
      pressPlaybackControl: (control) => notifications.emit(`playbackNotification${control[0].toUpperCase()}${control.slice(1)}`),
      getSession: () => ({ options: manager.getOptions(), hasAudioFocus: manager.hasAudioFocus(), ...notifications.getShown() })
    }
  }
}
