// Finds the takes that an earlier process left behind. It reads no audio, so a long take does not
// delay the launch. A file without a valid record is offered too: the database is not in iOS backups.

import { BYTES_PER_SAMPLE } from '#src/audio/constants.js'
import { WAV_HEADER_BYTE_COUNT } from '#src/audio/wav.js'

import { createTakeRecord, TAKE_KEY_PREFIX, takeRecordSchema, TAKES_DIRECTORY } from './takeRecord.js'
import { createTakeStorage } from './takeStorage.js'

const getFrameCount = (byteCount) => Math.max(0, Math.floor((byteCount - WAV_HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE))

async function readRecords (database) {
  const keys = await database.listKeys(TAKE_KEY_PREFIX)
  if (keys.length === 0) return []
  const valuesByKey = await database.getRecords(keys)
  const savedKeys = keys.filter((key) => valuesByKey[key] === null)
  if (savedKeys.length > 0) await database.removeRecords(savedKeys)
  return keys.flatMap((key) => takeRecordSchema.safeParse(valuesByKey[key]).data ?? [])
}

async function openTake (services, record) {
  const { files } = services.platform
  const byteCount = await files.getByteCount(record.filePath) ??
    (record.destinationFilePath && await files.getByteCount(record.destinationFilePath))
  // Without a file at either path there is nothing to move back.
  const storedRecord = byteCount === null ? { ...record, destinationFilePath: null } : record
  const storage = createTakeStorage({ services, record: storedRecord, storedFrameCount: getFrameCount(byteCount ?? 0) })
  await (storage.getFrameCount() === 0 ? storage.discard() : storage.repair())
  return storage
}

/** Resolves with the storage of each take that has audio, oldest first. */
export async function findUnsavedTakes (services) {
  const { database, platform, generateId } = services
  const [records, entries] = await Promise.all([readRecords(database), platform.files.listDirectory(TAKES_DIRECTORY)])
  const knownPaths = new Set(records.flatMap(({ filePath, staleFilePath }) => [filePath, staleFilePath]))
  const adoptedRecords = entries
    .filter(({ path }) => takeRecordSchema.shape.filePath.safeParse(path).success && !knownPaths.has(path))
    .map(({ path, modifiedAt }) => createTakeRecord({ id: generateId(), createdAt: Math.round(modifiedAt), filePath: path }))

  const storages = await Promise.all([...records, ...adoptedRecords].map((record) => openTake(services, record)))
  return storages
    .filter((storage) => storage.getFrameCount() > 0)
    .sort((first, second) => first.getRecord().createdAt - second.getRecord().createdAt)
}
