// The fake file library's uploads and downloads: real HTTP, streamed from and
// to disk, failing while the simulated phone is offline.

import { createWriteStream, openAsBlob } from 'node:fs'
import { stat } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'

export function createFileTransferHost ({ resolvePath, deviceState }) {
  const controllersByJobId = new Map()

  async function runTransfer (jobId, transfer) {
    if (!deviceState.get().isOnline) throw new Error('The Internet connection appears to be offline')
    const controller = new AbortController()
    controllersByJobId.set(jobId, controller)
    try {
      return await transfer(controller.signal)
    } finally {
      controllersByJobId.delete(jobId)
    }
  }

  const uploadFiles = ({ jobId, toUrl, method, binaryStreamOnly, files, fields, headers }) => runTransfer(jobId, async (signal) => {
    if (!binaryStreamOnly || files.length !== 1 || fields) throw new Error('iOS streams only one binary file without fields')
    if (files[0].filetype !== headers['Content-Type']) throw new Error('filetype (iOS) and the Content-Type header (Android) differ')
    const body = await openAsBlob(resolvePath(files[0].filepath))
    const response = await fetch(toUrl, { method, headers, body, signal })
    return { jobId, statusCode: response.status, body: await response.text(), byteCount: body.size }
  })

  const downloadFile = ({ jobId, fromUrl, toFile }) => runTransfer(jobId, async (signal) => {
    const response = await fetch(fromUrl, { signal })
    if (!response.ok) return { jobId, statusCode: response.status, bytesWritten: 0, body: await response.text() }
    await pipeline(response.body, createWriteStream(resolvePath(toFile)))
    return { jobId, statusCode: response.status, bytesWritten: (await stat(resolvePath(toFile))).size }
  })

  const stopTransfer = async (jobId) => controllersByJobId.get(jobId)?.abort()

  return { uploadFiles, downloadFile, stopTransfer }
}
