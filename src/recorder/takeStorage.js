// One take's record and WAV file. Operations run in the order of their calls, and each one writes
// the record before it touches a file, so that a kill at any step leaves the take recoverable.

import PQueue from 'p-queue'

import { getTakeFilePath, getTakeKey } from './takeRecord.js'

/** `storedFrameCount` is given for a take that is already on disk. Otherwise the first append creates it. */
export function createTakeStorage ({ services: { takeRecords, audioFiles, library, generateId }, record: initialRecord, storedFrameCount }) {
  const queue = new PQueue({ concurrency: 1 })
  // Buffers stay here until they are on disk, so a failed write is retried and leaves no gap.
  const pendingBuffers = []
  let record = initialRecord
  let storedRecord = storedFrameCount === undefined ? null : initialRecord
  let frameCount = storedFrameCount ?? 0
  let writer = null
  let isClosed = false

  async function storeRecord (fields = {}) {
    const previousRecord = record
    const nextRecord = { ...record, ...fields }
    await takeRecords.write(nextRecord)
    record = record === previousRecord ? nextRecord : { ...record, ...fields }
    storedRecord = nextRecord
  }

  async function flush () {
    await repair()
    if (storedRecord !== record) await storeRecord()
    writer ??= await audioFiles.reopenWriter({ filePath: record.filePath, channels: 1 })
    while (pendingBuffers.length > 0) {
      await writer.appendSamples(pendingBuffers[0])
      pendingBuffers.shift()
    }
  }

  // Completes an interrupted save or trim by returning to the state before it.
  async function repair () {
    const { filePath, staleFilePath, destinationFilePath } = record
    if (!staleFilePath && !destinationFilePath) return
    if (staleFilePath) await audioFiles.removeAudio(staleFilePath)
    if (destinationFilePath) await audioFiles.moveAudio({ audio: { filePath: destinationFilePath }, toPath: filePath })
    await storeRecord({ staleFilePath: null, destinationFilePath: null })
  }

  async function finish () {
    await repair()
    try {
      await flush()
    } catch (error) {
      // On a full disk, what has been written must still be saveable.
      if (!writer?.getFrameCount()) throw error
      pendingBuffers.length = 0
    }
    const audio = await writer.finish()
    frameCount = audio.frameCount + pendingBuffers.reduce((sum, { length }) => sum + length, 0)
    return audio
  }

  async function replaceAudio ({ audio, fields }) {
    const previousFilePath = record.filePath
    const filePath = getTakeFilePath(generateId())
    await repair()
    await storeRecord({ staleFilePath: filePath })
    await audioFiles.moveAudio({ audio, toPath: filePath })
    await storeRecord({ ...fields, filePath, staleFilePath: previousFilePath })
    writer = null
    return finish()
  }

  async function save ({ projectId, commitAudio }) {
    const audio = await finish()
    const filePath = audioFiles.createProjectFilePath(projectId)
    const releaseFile = library.retainFiles(() => [filePath])
    try {
      await storeRecord({ destinationFilePath: filePath })
      await commitAudio({ audio: await audioFiles.moveAudio({ audio, toPath: filePath }), record, records: { [getTakeKey(record.id)]: null } })
    } catch (error) {
      // If this fails too, the file stays retained, and the next attempt or launch repairs it.
      await repair()
      releaseFile()
      throw error
    }
    isClosed = true
    releaseFile()
  }

  async function discard () {
    if (storedRecord) {
      await repair()
      await audioFiles.removeAudio(record.filePath)
      await takeRecords.remove(record.id)
    }
    isClosed = true
  }

  const enqueueFlush = () => queue.add(() => isClosed || frameCount === 0 || flush())

  return {
    getRecord: () => record,
    /** Includes the frames that are waiting to be written. */
    getFrameCount: () => frameCount,

    append (samples) {
      pendingBuffers.push(samples)
      frameCount += samples.length
      return enqueueFlush()
    },

    update (fields) {
      record = { ...record, ...fields }
      return enqueueFlush()
    },

    /** Completes the header and the peaks, and resolves with the audio descriptor. More can be appended. */
    finish: () => queue.add(finish),
    repair: () => queue.add(repair),
    replaceAudio: (replacement) => queue.add(() => replaceAudio(replacement)),
    /** `commitAudio` must write `records` atomically with the clip, so that the take is never saved twice. */
    save: (destination) => queue.add(() => save(destination)),
    discard: () => queue.add(discard)
  }
}
