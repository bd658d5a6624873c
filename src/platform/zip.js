// Zip archives. Entries are named after the files on disk.

export function createZip ({ loadZipArchive, files }) {
  /** Archives the contents of `directory`. Progress advances once per entry. An abort rejects with the library's error. */
  async function zipDirectory ({ directory, toPath, isCompressed, onProgress, signal }) {
    const { zip, subscribe, BEST_SPEED, NO_COMPRESSION } = loadZipArchive()
    const subscription = subscribe(({ progress }) => onProgress(progress))
    try {
      await zip([files.getAbsolutePath(directory)], files.getAbsolutePath(toPath), { compressionLevel: isCompressed ? BEST_SPEED : NO_COMPRESSION, signal })
    } finally {
      subscription.remove()
    }
  }

  return { zipDirectory }
}
