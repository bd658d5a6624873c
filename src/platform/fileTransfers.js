// HTTP uploads and downloads that the file library streams natively. Any HTTP
// status resolves; a network failure or an abort rejects.

import { createAbortError, throwIfAborted } from '#src/audio/abort.js'

const PROGRESS_INTERVAL_MS = 200

// `startJob(reject)` returns the library's `{ jobId, promise }`. A stopped job does not always settle.
function runJob ({ startJob, stopJob, signal }) {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal)
    const { jobId, promise } = startJob(reject)
    const handleAbort = () => {
      stopJob(jobId)
      reject(createAbortError())
    }
    signal?.addEventListener('abort', handleAbort)
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort))
  })
}

export function createFileTransfers ({ loadFileSystem, getAbsolutePath }) {
  async function upload ({ path, url, contentType, headers, onProgress, signal }) {
    const { uploadFiles, stopUpload } = loadFileSystem()
    function startJob () {
      const job = uploadFiles({
        toUrl: url,
        method: 'PUT',
        binaryStreamOnly: true,
        // iOS takes the content type from `filetype`, Android from `headers`.
        files: [{ filename: 'file', filepath: getAbsolutePath(path), filetype: contentType }],
        headers: { ...headers, 'Content-Type': contentType },
        // The library reports the progress of every upload to every listener.
        progress: ({ jobId, totalBytesSent, totalBytesExpectedToSend }) => {
          if (jobId === job.jobId) onProgress?.(totalBytesSent / totalBytesExpectedToSend)
        }
      })
      return job
    }
    const { statusCode, body } = await runJob({ startJob, stopJob: stopUpload, signal }).catch((error) => {
      if (error.result) return error.result
      throw error
    })
    return { statusCode, body }
  }

  async function download ({ url, path, onProgress, signal }) {
    const { downloadFile, stopDownload } = loadFileSystem()
    const startJob = (reject) => downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(path),
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) onProgress?.(bytesWritten / contentLength)
      },
      // On iOS an interrupted download that could be resumed calls only this, and never settles.
      resumable: () => reject(new Error(`The download to ${path} was interrupted`))
    })
    const { statusCode } = await runJob({ startJob, stopJob: stopDownload, signal })
    return { statusCode }
  }

  return { upload, download }
}
