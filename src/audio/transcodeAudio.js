// Converts a file with the transcoder, and adds the progress and the cancellation that it lacks.

import { createAbortError, throwIfAborted } from './abort.js'

export const AAC_BYTES_PER_SECOND = 192000 / 8

const PROGRESS_INTERVAL_MS = 250

// Returns the function that stops the polling.
function pollOutputSize ({ platform: { transcoder }, clock }, onByteCount) {
  let isStopped = false
  let timerId = clock.setTimeout(poll, PROGRESS_INTERVAL_MS)

  async function poll () {
    // A failed poll only skips one update.
    const byteCount = await transcoder.getOutputByteCount().catch(() => 0)
    if (isStopped) return
    if (byteCount > 0) onByteCount(byteCount)
    timerId = clock.setTimeout(poll, PROGRESS_INTERVAL_MS)
  }

  return () => {
    isStopped = true
    clock.clearTimeout(timerId)
  }
}

/** Resolves with the path of a temporary file. `extension` is "wav" or "m4a". An abort rejects at once, and the output is discarded when FFmpeg ends. */
export async function transcodeAudio (services, { path, extension, expectedByteCount, onProgress, signal }) {
  const { audioFiles, platform: { files, transcoder } } = services
  const toPath = await audioFiles.createTemporaryPath(extension)
  throwIfAborted(signal)

  const transcoding = transcoder.transcode({ fromPath: path, toPath, extension, signal })
  const stopPolling = pollOutputSize(services, (byteCount) => onProgress?.(Math.min(1, byteCount / expectedByteCount)))
  let handleAbort
  try {
    await new Promise((resolve, reject) => {
      handleAbort = () => reject(createAbortError())
      signal?.addEventListener('abort', handleAbort)
      transcoding.then(resolve, reject)
    })
    return toPath
  } catch (error) {
    // A file that cannot be removed here is removed with the temporary directory at the next launch.
    transcoding.then(() => files.remove(toPath)).catch(() => {})
    throw error
  } finally {
    signal?.removeEventListener('abort', handleAbort)
    stopPolling()
  }
}
