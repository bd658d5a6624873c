// What the system needs while the microphone runs: the session category, audio focus, and the
// Android notification that keeps the foreground service alive.

export function createRecordingSession ({ platform: { audioSession, permissions }, i18n }) {
  let hasRequestedNotifications = false
  let isActive = false

  const showNotification = () => audioSession.showRecordingNotification({
    title: i18n.t('recorder.notification.title'),
    message: i18n.t('recorder.notification.message'),
    pauseLabel: i18n.t('common.pause')
  })

  return {
    begin () {
      isActive = true
      audioSession.beginRecording()
    },

    // The service runs without the notification permission, so the prompt never delays capture.
    async keepRunningInBackground () {
      await showNotification()
      if (hasRequestedNotifications) return
      hasRequestedNotifications = true
      await permissions.requestNotifications()
      if (isActive) await showNotification()
    },

    async end () {
      isActive = false
      audioSession.endRecording()
      await audioSession.hideRecordingNotification()
    }
  }
}

/** Prompts if the system still allows it. Resolves with 'granted', 'denied' or 'blocked'. */
export async function ensureMicrophonePermission ({ permissions }) {
  const status = await permissions.getMicrophoneStatus()
  return status === 'denied' ? permissions.requestMicrophone() : status
}
