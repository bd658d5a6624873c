// What Recently Deleted holds: deleted clips, and audio that was replaced.

import { CLIP_AUDIO_FIELDS } from '@riffatlas/functions/shared/entities.js'
import { pickFields } from '@riffatlas/functions/shared/syncProtocol.js'

import { AppError } from '#src/errors.js'
import { defineCommand } from './defineCommand.js'
import { findPositionInDraft, insertClip } from './draftEdits.js'
import { isPositionFree } from './placement.js'
import { listTombstones } from './projectState.js'

export const RETENTION_DAY_COUNT = 30
export const RETENTION_MS = RETENTION_DAY_COUNT * 24 * 60 * 60 * 1000

/** The deletion time of a record that the user removed at once: it has long expired. */
const EXPIRED_AT = 1

/** Lists `{ entityType, entity, expiresAt }` for every record that expires. */
export function listExpiringRecords (projectState) {
  const replacedAudio = Object.values(projectState.replacedAudio).map((entity) => ({ entityType: 'replacedAudio', entity }))
  return [...listTombstones(projectState), ...replacedAudio].map((record) =>
    ({ ...record, expiresAt: (record.entity.deletedAt ?? record.entity.replacedAt) + RETENTION_MS }))
}

/** Lists each file once, under its latest record. Audio that a live clip uses again, as after an undo, is not listed. */
export function listRestorableRecords (projectState, now) {
  const liveFilePaths = new Set(Object.values(projectState.clips).map((clip) => clip.filePath))
  const records = listExpiringRecords(projectState)
    .filter(({ entity, expiresAt }) => entity.filePath && expiresAt > now && !liveFilePaths.has(entity.filePath))
    .sort((first, second) => first.expiresAt - second.expiresAt)
  return [...new Map(records.map((record) => [record.entity.filePath, record])).values()]
}

/** Keeps a record of each file that `changes` take away from a clip. Its state is the one before `changes`. */
export const recordReplacedAudio = defineCommand((draft, { changes }) => {
  for (const { entityType, entityId, nextValue } of changes) {
    const clip = entityType === 'clip' && draft.find('clip', entityId)
    if (!clip || !nextValue.filePath || nextValue.filePath === clip.filePath) continue
    const record = Object.values(draft.state.replacedAudio).find(({ filePath }) => filePath === clip.filePath)
    const fields = { ...pickFields(clip, CLIP_AUDIO_FIELDS), clipId: clip.id, name: clip.name, replacedAt: draft.now }
    if (record) draft.update('replacedAudio', record.id, fields)
    else draft.create('replacedAudio', fields)
  }
})

/** A deleted clip returns to its position if that is free. Replaced audio returns as a new clip beside its successor. */
export const restoreRecord = defineCommand((draft, { entity: { filePath }, name }) => {
  if (Object.values(draft.state.clips).some((clip) => clip.filePath === filePath)) return
  const record = listRestorableRecords(draft.state, draft.now).find(({ entity }) => entity.filePath === filePath)
  if (!record) throw new AppError('project.audioExpired', `no restorable record names ${filePath}`)

  const { entityType, entity } = record
  if (entityType === 'replacedAudio') {
    insertClip(draft, { name, audio: entity, fields: pickFields(entity, CLIP_AUDIO_FIELDS), besideClipId: entity.clipId })
    return
  }
  const position = isPositionFree(Object.values(draft.state.clips), entity) ? {} : findPositionInDraft(draft, {})
  draft.put('clip', { ...entity, ...position, deletedAt: null })
})

/** Expires every deleted or replaced record that names one of `filePaths`. */
export const expireRecords = defineCommand((draft, { filePaths }) => {
  for (const { entityType, entity } of listExpiringRecords(draft.state)) {
    if (filePaths.includes(entity.filePath)) draft.put(entityType, { ...entity, deletedAt: EXPIRED_AT })
  }
})
