// The database record of a take that has not been saved. It exists from before the first append
// until the write that creates the clip, which sets it to null.

import { audioDescriptorSchema, idSchema, MAX_MARKER_COUNT, tempoSchema } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

// Lists the takes that may have a record, so that the launch need not enumerate the database's keys.
const TAKE_IDS_KEY = 'takeIds'

export const TAKES_DIRECTORY = 'takes'

export const getTakeKey = (id) => `take/${id}`
export const getTakeFilePath = (fileId) => `${TAKES_DIRECTORY}/${fileId}.wav`

const takeFilePathSchema = z.string().regex(/^takes\/[\w-]+\.wav$/)

export const takeRecordSchema = z.object({
  id: idSchema,
  createdAt: z.int().nonnegative(),
  filePath: takeFilePathSchema,
  // The other file of a trim in progress: the new one before the switch, the old one after it.
  staleFilePath: takeFilePathSchema.nullable(),
  // Set while Save moves the file, which can then be at either path.
  destinationFilePath: audioDescriptorSchema.shape.filePath.nullable(),
  // Null saves to the Inbox.
  projectId: idSchema.nullable(),
  replaceClipId: idSchema.nullable(),
  layerClipId: idSchema.nullable(),
  // Where the take begins, relative to the start of the clip `layerClipId`.
  layerOffsetFrame: z.int(),
  tempo: tempoSchema.nullable(),
  markerFrames: z.array(z.int().nonnegative()).max(MAX_MARKER_COUNT)
})

export const createTakeRecord = ({ id, createdAt, ...fields }) => ({
  id,
  createdAt,
  filePath: getTakeFilePath(id),
  staleFilePath: null,
  destinationFilePath: null,
  projectId: null,
  replaceClipId: null,
  layerClipId: null,
  layerOffsetFrame: 0,
  tempo: null,
  markerFrames: [],
  ...fields
})

export function createTakeRecords ({ database }) {
  let ids = []

  return {
    /** Also removes what saved and discarded takes have left. An invalid record stays untouched. */
    async readAll () {
      ids = z.array(idSchema).catch([]).parse(await database.getRecord(TAKE_IDS_KEY))
      if (ids.length === 0) return []
      const valuesByKey = await database.getRecords(ids.map(getTakeKey))
      const emptyKeys = Object.keys(valuesByKey).filter((key) => valuesByKey[key] === null)
      ids = ids.filter((id) => valuesByKey[getTakeKey(id)] !== null)
      if (emptyKeys.length > 0) await database.removeRecords(ids.length === 0 ? [...emptyKeys, TAKE_IDS_KEY] : emptyKeys)
      return Object.values(valuesByKey).flatMap((value) => takeRecordSchema.safeParse(value).data ?? [])
    },

    write (record) {
      if (!ids.includes(record.id)) ids = [...ids, record.id]
      return database.setRecords({ [getTakeKey(record.id)]: record, [TAKE_IDS_KEY]: ids })
    },

    remove: (id) => database.removeRecords([getTakeKey(id)])
  }
}
