// Fakes of react-native-audio-api's notification managers. iOS knows only the playback type, and
// rejects hiding a notification that was never created.
import mitt from 'mitt'
import { addListener } from './audioManager.js'

export function createFakeAudioNotifications ({ deviceState }) {
  const emitter = mitt()
  const shown = { recordingNotification: null, playbackNotification: null }
  const createdNames = new Set()
  const isIos = () => deviceState.get().os === 'ios'

  const createManager = (name) => ({
    async show (info) {
      if (isIos() && name === 'recordingNotification') throw new Error('Failed to show notification')
      createdNames.add(name)
      shown[name] = { ...shown[name], ...info }
    },
    async hide () {
      if (isIos() && !createdNames.has(name)) throw new Error('Failed to hide notification')
      shown[name] = null
    },
    addEventListener: (eventName, listener) => addListener(emitter, eventName, listener)
  })

  const playbackManager = createManager('playbackNotification')

  return {
    RecordingNotificationManager: createManager('recordingNotification'),
    PlaybackNotificationManager: {
      ...playbackManager,
      // The library implements this as a show(), so it also makes the notification visible.
      enableControl: (control, isEnabled) =>
        playbackManager.show({ controls: { ...shown.playbackNotification?.controls, [control]: isEnabled } })
    },
    emit: (eventName) => emitter.emit(eventName, {}),
    getShown: () => shown
  }
}
