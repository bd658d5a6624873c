// The lock screen's playback controls and Android's recording notification. On Android, a visible
// notification is what keeps the foreground service, and so background audio, running.

const IS_ENABLED_BY_CONTROL = {
  play: true,
  pause: true,
  nextTrack: false,
  previousTrack: false,
  skipForward: false,
  skipBackward: false,
  seekTo: false
}

const CONTROL_BY_EVENT_NAME = {
  playbackNotificationPlay: 'play',
  playbackNotificationPause: 'pause',
  playbackNotificationStop: 'stop',
  playbackNotificationDismissed: 'stop'
}

export function createAudioNotifications ({ os, loadAudioApi }) {
  // iOS has no recording notification and rejects both show() and hide().
  const hasRecordingNotification = os === 'android'
  let isPlaybackNotificationShown = false
  // iOS runs these calls on a concurrent queue, so a later hide() could overtake show().
  let lastPlaybackCall = Promise.resolve()

  function enqueuePlaybackCall (call) {
    const run = () => call(loadAudioApi().PlaybackNotificationManager)
    lastPlaybackCall = lastPlaybackCall.then(run, run)
    return lastPlaybackCall
  }

  return {
    showPlaybackNotification: ({ title, artist = '', isPlaying, durationSeconds = 0, elapsedSeconds = 0 }) =>
      enqueuePlaybackCall(async (manager) => {
        await manager.show({
          title,
          artist,
          state: isPlaying ? 'playing' : 'paused',
          speed: isPlaying ? 1 : 0,
          duration: durationSeconds,
          elapsedTime: elapsedSeconds
        })
        if (isPlaybackNotificationShown) return
        isPlaybackNotificationShown = true
        for (const [control, isEnabled] of Object.entries(IS_ENABLED_BY_CONTROL)) {
          await manager.enableControl(control, isEnabled)
        }
      }),

    hidePlaybackNotification: () => enqueuePlaybackCall(async (manager) => {
      if (!isPlaybackNotificationShown) return
      isPlaybackNotificationShown = false
      await manager.hide()
    }),

    subscribeToPlaybackControls (listener) {
      const subscriptions = Object.entries(CONTROL_BY_EVENT_NAME).map(([eventName, control]) =>
        loadAudioApi().PlaybackNotificationManager.addEventListener(eventName, () => listener(control)))
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },

    // Must be called in the foreground: Android refuses to start a microphone service otherwise.
    async showRecordingNotification ({ title, message, pauseLabel }) {
      if (!hasRecordingNotification) return
      await loadAudioApi().RecordingNotificationManager.show({ title, contentText: message, pauseActionTitle: pauseLabel, paused: false })
    },

    async hideRecordingNotification () {
      if (hasRecordingNotification) await loadAudioApi().RecordingNotificationManager.hide()
    },

    subscribeToRecordingPause (listener) {
      const subscription = loadAudioApi().RecordingNotificationManager.addEventListener('recordingNotificationPause', () => listener())
      return () => subscription.remove()
    }
  }
}
