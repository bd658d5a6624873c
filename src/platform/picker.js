// The system file picker, and the local copies of what it picks. A picked file
// is a content:// URI on Android, and the app's own copy in its inbox on iOS.

// The library puts each copy in a new directory of the caches, named by a UUID.
const COPY_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i
// The user's file name never enters a path, and no extension influences the decoder.
const COPY_FILE_NAME = 'picked-file'
const INBOX_DIRECTORY_SUFFIX = '-Inbox'

export function createPicker ({ os, loadDocumentPicker, loadFileSystem, files }) {
  /** Resolves with `[{ uri, name, byteCount }]`, which is empty if the user cancels. A provider may leave `byteCount` null. */
  async function pickFiles () {
    const { pick, errorCodes } = loadDocumentPicker()
    try {
      // Every type is offered, because providers derive types from extensions and the import decides by content.
      const responses = await pick({ mode: 'import', allowMultiSelection: true })
      return responses.map(({ uri, name, size }) => ({ uri, name: name ?? '', byteCount: size }))
    } catch (error) {
      if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return []
      throw error
    }
  }

  /** Resolves with the absolute path of the copy. */
  async function copyFile ({ uri }) {
    const [result] = await loadDocumentPicker().keepLocalCopy({ files: [{ uri, fileName: COPY_FILE_NAME }], destination: 'cachesDirectory' })
    if (result.status !== 'success') throw new Error(`keepLocalCopy failed: ${result.copyError}`)
    return files.getAbsolutePath(result.localUri)
  }

  /** Removes every copy, including one that a failure or a kill left incomplete. */
  async function removeCopies () {
    for (const { name, path, isDirectory } of await files.listDirectory(loadFileSystem().CachesDirectoryPath)) {
      if (!isDirectory || !COPY_DIRECTORY_PATTERN.test(name)) continue
      if ((await files.listDirectory(path)).every((entry) => entry.name === COPY_FILE_NAME)) await files.remove(path)
    }
  }

  /** Removes the picked files that iOS copied and `copyFile` has not taken. */
  async function clearInbox () {
    if (os !== 'ios') return
    for (const { name, path } of await files.listDirectory(loadFileSystem().TemporaryDirectoryPath)) {
      if (name.endsWith(INBOX_DIRECTORY_SUFFIX)) await files.remove(path)
    }
  }

  return { pickFiles, copyFile, removeCopies, clearInbox }
}
