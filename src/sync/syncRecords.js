// The database records of a shared project: its link to the remote project, and its pending ops.

import { idSchema } from '@riffatlas/functions/shared/entities.js'
import { opSchema } from '@riffatlas/functions/shared/syncProtocol.js'
import { z } from 'zod'

const getPrefix = (projectId) => `project/${projectId}/sync/`

export const getLinkKey = (projectId) => `${getPrefix(projectId)}link`
export const getTimestampKey = (projectId) => `${getPrefix(projectId)}timestamp`
export const getOpKey = (projectId, op) => `${getPrefix(projectId)}op/${op.id}`

const roleSchema = z.enum(['owner', 'editor'])

const linkSchema = z.object({
  remoteId: idSchema,
  // The account that the ops belong to.
  userId: z.string(),
  role: roleSchema,
  clientId: idSchema,
  isCreated: z.boolean(),
  isDownloadDeferred: z.boolean(),
  // The pull cursor.
  seq: z.int().nonnegative(),
  // By entity key, for entities that differ from the pulled value: the cursor at which they last agreed.
  baseSeqs: z.record(z.string(), z.int().nonnegative()),
  members: z.array(z.object({ userId: z.string(), displayName: z.string(), role: roleSchema, joinedAt: z.number() }))
})

export const createLink = (fields) => ({
  isCreated: true, isDownloadDeferred: false, seq: 0, baseSeqs: {}, members: [], ...fields
})

/** `link` is null when it is missing or invalid. An invalid op stays in the database and is not sent. */
export async function readSyncRecords (database, projectId) {
  const keys = await database.listKeys(getPrefix(projectId))
  const { [getLinkKey(projectId)]: link, [getTimestampKey(projectId)]: timestamp, ...opRecords } = await database.getRecords(keys)
  const ops = Object.values(opRecords).map((record) => opSchema.safeParse(record).data).filter(Boolean)
  return {
    link: linkSchema.safeParse(link).data ?? null,
    lastTimestamp: z.int().safeParse(timestamp).data ?? 0,
    ops: ops.sort((left, right) => left.timestamp - right.timestamp)
  }
}
