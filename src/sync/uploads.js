// Uploads the audio that a project's pending ops refer to, in the queue's order.

import { getAudioByteCount } from '@riffatlas/functions/shared/syncProtocol.js'

import { selectProjectState } from '#src/store/projects.js'

import { getFilePath, getMediaKey } from './mediaKeys.js'
import { createTransferTask } from './transferTask.js'

export function createUploads ({ mediaStore, store, clock }, { projectId, queue, canRun, onChange, onFinished }) {
  // The server reclaims audio that no clip uses, so this knowledge lasts only while an op needs it.
  const storedKeys = new Set()
  let quotaRefusal = null

  function listItems () {
    const clips = selectProjectState(store.getState(), projectId)?.clips
    const ops = queue.ops.filter(({ fields }) => fields.remoteKey && !storedKeys.has(fields.remoteKey))
    const items = ops.map(({ entityId, fields }) =>
      ({ remoteKey: fields.remoteKey, name: clips?.[entityId]?.name ?? fields.name ?? '', byteCount: getAudioByteCount(fields) }))
    return [...new Map(items.map((item) => [item.remoteKey, item])).values()]
  }

  async function uploadItem ({ remoteKey, byteCount }, options) {
    const { remoteId, userId } = queue.link
    try {
      // Spares hashing every queued file only to be refused in the same way.
      if (byteCount >= quotaRefusal?.byteCount) throw quotaRefusal.error
      await mediaStore.put(getMediaKey({ remoteId, remoteKey }), getFilePath({ projectId, remoteKey }), { ...options, userId })
    } catch (error) {
      if (error.code === 'sync.quotaExceeded' && error !== quotaRefusal?.error) quotaRefusal = { byteCount, error }
      throw error
    }
    storedKeys.add(remoteKey)
    onFinished()
  }

  const task = createTransferTask({ clock, canRun, listItems, transferItem: uploadItem, onChange, onRefused: onFinished })

  return {
    ...task,
    requestNow () {
      storedKeys.clear()
      quotaRefusal = null
      return task.requestNow()
    },
    isStored: (remoteKey) => storedKeys.has(remoteKey),
    isRefused: (remoteKey) => task.getRefusal(remoteKey) !== undefined,
    forgetUnusedKeys () {
      const usedKeys = new Set(queue.ops.map(({ fields }) => fields.remoteKey))
      for (const remoteKey of storedKeys) {
        if (!usedKeys.has(remoteKey)) storedKeys.delete(remoteKey)
      }
    }
  }
}
