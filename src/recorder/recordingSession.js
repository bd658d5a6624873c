// What the system needs for the microphone to run: the permission, the session category, audio
// focus, and the Android notification that keeps the foreground service alive.

export function createRecordingSession ({ platform: { audioSession, permissions }, i18n }) {
  let hasRequestedNotifications = false
  let isActive = false
  let permission = null

  const showNotification = () => audioSession.showRecordingNotification({
    title: i18n.t('recorder.notification.title'),
    message: i18n.t('recorder.notification.message'),
    pauseLabel: i18n.t('common.pause')
  })

  async function checkPermission () {
    permission = await permissions.getMicrophoneStatus()
    return permission
  }

  return {
    // Both systems end the process when the permission is revoked, so a grant needs no second check.
    hasPermission: () => permission === 'granted',
    checkPermission,

    /** Prompts if the system still allows it. Resolves with 'granted', 'denied' or 'blocked'. */
    async requestPermission () {
      if (await checkPermission() === 'denied') permission = await permissions.requestMicrophone()
      return permission
    },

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
      // A notification that stays must not prevent the take from being paused or saved.
      await audioSession.hideRecordingNotification().catch(() => {})
    }
  }
}
