// Fake of react-native-share. A file goes to `host.shareFile` and a text to `deviceState.sharedTexts`.
// The state `shareSheetAnswer: 'dismissed'` closes the sheet without sharing.

export function createFakeShare ({ deviceState, host, fileSystem }) {
  async function shareUrl (url) {
    // As on both platforms, "#" and "?" end the path and "%" starts an escape.
    const path = decodeURIComponent(url.replace(/^file:\/\//, '').replace(/[#?].*/, ''))
    if (!path.startsWith(`${fileSystem.CachesDirectoryPath}/`)) throw new Error(`Android's file provider does not serve ${path}`)
    await host.shareFile({ path, name: path.split('/').at(-1) })
  }

  async function open ({ url, message, failOnCancel = true }) {
    const { shareSheetAnswer, sharedTexts = [] } = deviceState.get()
    if (shareSheetAnswer === 'dismissed') {
      if (failOnCancel) throw new Error('User did not share')
      return { success: false, dismissedAction: true, message: 'CANCELED' }
    }
    if (url) await shareUrl(url)
    else deviceState.set({ sharedTexts: [...sharedTexts, message] })
    return { success: true, message: '' }
  }

  return { default: { open } }
}
