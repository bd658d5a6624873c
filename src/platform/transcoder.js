// File-to-file FFmpeg, through the patched `extractAudio` of react-native-video-trim. Its output
// is 48 kHz mono or stereo: 16-bit PCM for "wav", AAC at 192 kbit/s for "m4a".

import PQueue from 'p-queue'

// The library writes to the caches directory, under this prefix and the time in seconds.
const OUTPUT_NAME_PREFIX = 'trimmedVideo'

export function createTranscoder ({ loadVideoTrim, loadFileSystem, files }) {
  // Two calls in one second would write the same file.
  const queue = new PQueue({ concurrency: 1 })

  async function listOutputs () {
    const entries = await files.listDirectory(loadFileSystem().CachesDirectoryPath)
    return entries.filter(({ name }) => name.startsWith(OUTPUT_NAME_PREFIX))
  }

  async function removeOutputs () {
    for (const { path } of await listOutputs()) await files.remove(path)
  }

  async function transcode ({ fromPath, toPath, extension, signal }) {
    if (signal?.aborted) return
    try {
      const { outputPath } = await loadVideoTrim().extractAudio(files.getAbsolutePath(fromPath), { outputExt: extension })
      if (!signal?.aborted) await files.move({ fromPath: outputPath, toPath })
    } finally {
      // An output that cannot be removed now is removed by the next launch.
      await removeOutputs().catch(() => {})
    }
  }

  return {
    /** FFmpeg cannot be stopped: after an abort it runs to its end, and `toPath` is not written. */
    transcode: (options) => queue.add(() => transcode(options)),
    /** The size of the file that is being written, which is the only measure of progress. */
    getOutputByteCount: async () => (await listOutputs()).reduce((total, { byteCount }) => total + byteCount, 0),
    removeOutputs: () => queue.add(removeOutputs)
  }
}
