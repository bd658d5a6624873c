// The media functions. Audio never passes through them: they check membership and quota, then sign
// a short-lived URL. A key's content cannot change once its upload is confirmed.

import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { idSchema } from '../../shared/entities.js'
import { MAX_MEDIA_BYTE_COUNT, MAX_OWNER_BYTE_COUNT } from '../../shared/syncLimits.js'
import { Refusal } from '../refusal.js'
import { deleteMediaDocuments, getMediaReference, reclaimUnusedMedia, removeObjects } from './mediaDocuments.js'
import { getUsageReference, readMembership } from './projectDocuments.js'

const RECLAIM_INTERVAL_MS = 60_000

const mediaSchema = z.strictObject({ projectId: idSchema, key: idSchema })

// Resolves with `{ media }`, or with `{ ownerUserId, isReclaimDue }` when the quota has no room.
function reserveMedia ({ firestore, uid, now }, { projectId, key, byteCount, md5 }) {
  return firestore.runTransaction(async (transaction) => {
    const { project: { ownerUserId }, projectReference } = await readMembership({ firestore, transaction, projectId, uid })
    const [existing, usage] = await transaction.getAll(getMediaReference(projectReference, key), getUsageReference(firestore, ownerUserId))
    if (existing.exists) {
      if (existing.get('md5') !== md5 || existing.get('byteCount') !== byteCount) {
        throw new Refusal('sync.mediaConflict', `Key ${key} already names different audio`)
      }
      return { media: existing.data() }
    }

    const usedByteCount = (usage.get('byteCount') ?? 0) + byteCount
    if (usedByteCount > MAX_OWNER_BYTE_COUNT) {
      const isReclaimDue = now() - (usage.get('reclaimedAt') ?? 0) >= RECLAIM_INTERVAL_MS
      if (isReclaimDue) transaction.set(usage.ref, { reclaimedAt: now() }, { merge: true })
      return { ownerUserId, isReclaimDue }
    }
    // The random suffix keeps a new upload of a reclaimed key apart from the object being removed.
    const media = { objectName: `${projectId}/${key}-${randomUUID()}.wav`, byteCount, md5, userId: uid, isConfirmed: false, usedAt: now() }
    transaction.create(existing.ref, media)
    transaction.set(usage.ref, { byteCount: usedByteCount }, { merge: true })
    return { media }
  })
}

async function createMediaUpload (context, input) {
  if (input.byteCount > MAX_MEDIA_BYTE_COUNT) {
    throw new Refusal('sync.mediaTooLarge', `byteCount ${input.byteCount} exceeds ${MAX_MEDIA_BYTE_COUNT}`, { maxMegabyteCount: MAX_MEDIA_BYTE_COUNT / 2 ** 20 })
  }
  let reservation = await reserveMedia(context, input)
  if (reservation.isReclaimDue) {
    await reclaimUnusedMedia(context, reservation.ownerUserId)
    reservation = await reserveMedia(context, input)
  }
  if (!reservation.media) {
    throw new Refusal('sync.quotaExceeded', `The owner's storage would exceed ${MAX_OWNER_BYTE_COUNT} bytes`, { maxGigabyteCount: MAX_OWNER_BYTE_COUNT / 2 ** 30 })
  }
  return context.objectStorage.signUpload(reservation.media)
}

async function readMedia ({ firestore, uid }, { projectId, key }) {
  const { projectReference } = await readMembership({ firestore, projectId, uid })
  return getMediaReference(projectReference, key).get()
}

// Also answers, before an upload, whether the key is already stored.
async function confirmMediaUpload (context, input) {
  const media = await readMedia(context, input)
  if (!media.exists) return { isStored: false }
  const isStored = media.get('isConfirmed') || await context.objectStorage.getByteCount(media.get('objectName')) === media.get('byteCount')
  if (isStored) await media.ref.update({ isConfirmed: true, usedAt: context.now() })
  return { isStored }
}

async function createMediaDownload (context, input) {
  const media = await readMedia(context, input)
  if (!media.get('isConfirmed')) throw new Refusal('sync.mediaMissing', `Key ${input.key} is not stored`)
  const { objectName, byteCount, md5 } = media.data()
  return { url: await context.objectStorage.signDownload(objectName), byteCount, md5 }
}

async function removeMedia ({ firestore, objectStorage, uid }, { projectId, key }) {
  const removedSnapshots = await firestore.runTransaction(async (transaction) => {
    const { project, role, projectReference } = await readMembership({ firestore, transaction, projectId, uid })
    const media = await transaction.get(getMediaReference(projectReference, key))
    if (!media.exists) return []
    if (role !== 'owner' && media.get('userId') !== uid) {
      throw new Refusal('sync.ownerOnly', `Only the owner or the uploader can remove key ${key}`)
    }
    const clips = await transaction.get(projectReference.collection('entities').where('mediaKey', '==', key).limit(1))
    if (!clips.empty) throw new Refusal('sync.mediaInUse', `A clip uses key ${key}`)
    deleteMediaDocuments({ firestore, transaction, ownerUserId: project.ownerUserId, snapshots: [media] })
    return [media]
  })
  await removeObjects(objectStorage, removedSnapshots)
  return {}
}

export const mediaHandlers = {
  createMediaUpload: {
    schema: mediaSchema.extend({ byteCount: z.int().positive(), md5: z.string().regex(/^[0-9a-f]{32}$/) }),
    runtimeOptions: { timeoutSeconds: 300 },
    handle: createMediaUpload
  },
  confirmMediaUpload: { schema: mediaSchema, handle: confirmMediaUpload },
  createMediaDownload: { schema: mediaSchema, handle: createMediaDownload },
  removeMedia: { schema: mediaSchema, handle: removeMedia }
}
