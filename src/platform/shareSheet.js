// The system share sheet. Dismissing it is a result, not an error.

// Both platforms parse the URL, so a "%" or "#" in a file's name must be escaped.
const toFileUrl = (absolutePath) => `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`

export function createShareSheet ({ loadShare }) {
  async function openSheet (options) {
    const { success } = await loadShare().default.open({ ...options, failOnCancel: false })
    return { isShared: success }
  }

  return {
    shareText: ({ message }) => openSheet({ message }),
    /** `path` is absolute and inside the caches directory, the only private one that Android's file provider serves. */
    shareFile: ({ path, mimeType }) => openSheet({ url: toFileUrl(path), type: mimeType })
  }
}
