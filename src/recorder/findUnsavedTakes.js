// Finds the takes that an earlier process left behind. It reads no audio, so a long take does not
// delay the launch. A file without a valid record is offered too: the database is not in iOS backups.

import { BYTES_PER_SAMPLE } from '#src/audio/constants.js'
import { WAV_HEADER_BYTE_COUNT } from '#src/audio/wav.js'

import { createTakeRecord, takeRecordSchema, TAKES_DIRECTORY } from './takeRecord.js'
import { createTakeStorage } from './takeStorage.js'

const getFrameCount = (byteCount) => Math.max(0, Math.floor((byteCount - WAV_HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE))

async function openTake (services, record) {
  const { files } = services.platform
  const byteCount = await files.getByteCount(record.filePath) ??
    (record.destinationFilePath && await files.getByteCount(record.destinationFilePath))
  // Without a file at either path there is nothing to move back.
  const storedRecord = byteCount === null ? { ...record, destinationFilePath: null } : record
  const storage = createTakeStorage({ services, record: storedRecord, storedFrameCount: getFrameCount(byteCount ?? 0) })
  // Until the file has been moved back, its project must not adopt it as a recovered clip.
  const releaseFile = services.library.retainFiles(() => [record.destinationFilePath])
  await (storage.getFrameCount() === 0 ? storage.discard() : storage.repair())
  releaseFile()
  return storage
}

/** Resolves with the storage of each take that has audio, oldest first, and whether one could not be opened. */
export async function findUnsavedTakes (services) {
  const { takeRecords, platform, generateId } = services
  const [records, entries] = await Promise.all([takeRecords.readAll(), platform.files.listDirectory(TAKES_DIRECTORY)])
  const knownPaths = new Set(records.flatMap(({ filePath, staleFilePath }) => [filePath, staleFilePath]))
  const adoptedRecords = entries
    .filter(({ path }) => takeRecordSchema.shape.filePath.safeParse(path).success && !knownPaths.has(path))
    .map(({ path, modifiedAt }) => createTakeRecord({ id: generateId(), createdAt: Math.round(modifiedAt), filePath: path }))

  const results = await Promise.allSettled([...records, ...adoptedRecords].map((record) => openTake(services, record)))
  const storages = results
    .map(({ value }) => value)
    .filter((storage) => storage?.getFrameCount() > 0)
    .sort((first, second) => first.getRecord().createdAt - second.getRecord().createdAt)
  return { storages, hasFailure: results.some(({ status }) => status === 'rejected') }
}
