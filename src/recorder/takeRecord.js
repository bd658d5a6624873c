// The database record of a take that has not been saved. It exists from before the first append
// until the write that creates the clip, which sets it to null.

import { audioDescriptorSchema, idSchema, MAX_MARKER_COUNT, tempoSchema } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

export const TAKE_KEY_PREFIX = 'take/'
export const TAKES_DIRECTORY = 'takes'

export const getTakeKey = (id) => `${TAKE_KEY_PREFIX}${id}`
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
