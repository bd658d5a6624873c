// Merges an op into an existing clip without losing audio. A deletion that conflicts with a change,
// and the losing audio of two concurrent edits, become a "Recovered" clip. Its id is derived from
// the winning op, so any number of conflicting ops yields one such clip.

import { createHash } from 'node:crypto'
import { MAX_NAME_LENGTH } from '../../../shared/entities.js'
import { isLive, listFieldGroups, pickFields, VALUE_SCHEMAS } from '../../../shared/syncProtocol.js'
import { hasSeenVersion, supersedesVersion } from './fieldVersions.js'

const [{ fields: AUDIO_FIELDS }] = listFieldGroups('clip', ['remoteKey'])
// The distance above the original's node at which a recovered clip does not cover it.
const RECOVERED_NODE_OFFSET = 110
const MIN_POSITION = VALUE_SCHEMAS.clip.shape.y.minValue

function deriveClipId (seed) {
  const digest = createHash('sha256').update(`recovered/${seed}`).digest('hex')
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
}

function getRecoveredName (name, label) {
  return name.startsWith(label) ? name : [...`${label}: ${name}`].slice(0, MAX_NAME_LENGTH).join('').trim()
}

function createRecoveredClip ({ source, entityId, op, fields = {}, versions = {} }) {
  const value = { ...source.value, ...fields, name: getRecoveredName(source.value.name, op.recoveredLabel), deletedAt: null }
  return { entityType: 'clip', entityId, sourceClipId: source.entityId, value, versions }
}

const hasSeenClip = (op, clip) => Object.values(clip.versions).every((version) => hasSeenVersion(op, version))

function deleteClip (draft, { clip, op, fields }) {
  const { deletedAt: deletionVersion, ...fieldVersions } = clip.versions
  if (!hasSeenClip(op, clip)) {
    draft.writeEntity(createRecoveredClip({ source: clip, entityId: deriveClipId(op.id), op, versions: fieldVersions }))
  }
  draft.mergeFields({ entity: { ...clip, versions: fieldVersions }, op, fields: { deletedAt: fields.deletedAt } })
}

// The op's author did not know that the clip was deleted, so the op goes to its recovered copy.
function redirectOp (draft, { clip, op, fields }) {
  draft.writeEntity(clip)
  const entityId = deriveClipId(clip.versions.deletedAt.opId)
  const recoveredClip = draft.getEntity('clip', entityId)
  if (!isLive(fields) && !(recoveredClip && hasSeenClip(op, recoveredClip))) return
  mergeClipOp(draft, {
    clip: recoveredClip ?? createRecoveredClip({ source: clip, entityId, op }),
    op,
    fields: 'name' in fields ? { ...fields, name: getRecoveredName(fields.name, op.recoveredLabel) } : fields
  })
}

function recoverLosingAudio (draft, { clip, op, fields }) {
  const version = clip.versions.audio
  const y = Math.max(clip.value.y - RECOVERED_NODE_OFFSET, MIN_POSITION)
  if (supersedesVersion(op, version)) {
    draft.writeEntity(createRecoveredClip({ source: clip, entityId: deriveClipId(`${op.id}/${clip.entityId}`), op, fields: { y } }))
    return
  }
  const entityId = deriveClipId(`${version.opId}/${op.clientId}`)
  const recoveredClip = draft.getEntity('clip', entityId) ?? createRecoveredClip({ source: clip, entityId, op, fields: { y } })
  mergeClipOp(draft, { clip: recoveredClip, op, fields: pickFields(fields, AUDIO_FIELDS) })
}

export function mergeClipOp (draft, { clip, op, fields }) {
  if (!isLive(clip.value)) {
    if (!hasSeenVersion(op, clip.versions.deletedAt)) return redirectOp(draft, { clip, op, fields })
    if (fields.deletedAt !== null) return draft.writeEntity(clip)
    // A restoration carries the whole clip, and any conflicting change is already in a recovered copy.
    return draft.mergeFields({ entity: { ...clip, versions: {} }, op, fields })
  }
  if (!isLive(fields)) return deleteClip(draft, { clip, op, fields })

  const hasOtherAudio = 'remoteKey' in fields && fields.remoteKey !== clip.value.remoteKey
  if (hasOtherAudio && !hasSeenVersion(op, clip.versions.audio)) recoverLosingAudio(draft, { clip, op, fields })
  return draft.mergeFields({ entity: clip, op, fields })
}
