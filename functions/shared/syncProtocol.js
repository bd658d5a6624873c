// The form in which entities travel. A synchronised value has no id, project id or file path, and
// the project and its chain start, of which there is one each, have a null `entityId`.

import { z } from 'zod'
import { CLIP_AUDIO_FIELDS, ENTITY_SCHEMAS, idSchema, LAYER_FIELDS } from './entities.js'

const WAV_HEADER_BYTE_COUNT = 44
const BYTES_PER_SAMPLE = 2
const IDENTITY_FIELDS = { id: true, projectId: true }

const hasValidLayers = ({ clipIds, offsetFrames, offsetsMs, gainsDb, mutedClipIds }) =>
  new Set(clipIds).size === clipIds.length &&
  [offsetFrames, offsetsMs, gainsDb].every((values) => values.length === clipIds.length) &&
  mutedClipIds.every((clipId) => clipIds.includes(clipId))

export const VALUE_SCHEMAS = {
  project: ENTITY_SCHEMAS.project.pick({ name: true }),
  chainStart: ENTITY_SCHEMAS.chainStart.omit({ id: true }),
  clip: ENTITY_SCHEMAS.clip.omit({ ...IDENTITY_FIELDS, filePath: true }).extend({ remoteKey: idSchema }),
  edge: ENTITY_SCHEMAS.edge.omit(IDENTITY_FIELDS),
  layerGroup: ENTITY_SCHEMAS.layerGroup.omit(IDENTITY_FIELDS).refine(hasValidLayers, 'the layer arrays do not match clipIds')
}

export const SYNCHRONIZED_FIELDS = Object.fromEntries(
  Object.entries(VALUE_SCHEMAS).map(([entityType, schema]) => [entityType, Object.keys(schema.shape)])
)

// Fields that are sent, and win or lose, together. Every other field is a group of its own.
const COMPOUND_GROUPS = {
  chainStart: { name: 'structure', fields: SYNCHRONIZED_FIELDS.chainStart },
  clip: { name: 'audio', fields: CLIP_AUDIO_FIELDS.filter((field) => field !== 'filePath') },
  edge: { name: 'structure', fields: SYNCHRONIZED_FIELDS.edge },
  layerGroup: { name: 'structure', fields: [...LAYER_FIELDS, 'deletedAt'] }
}

/** The groups that contain any of `fieldNames`, as `{ name, fields }`. */
export function listFieldGroups (entityType, fieldNames) {
  const compoundGroup = COMPOUND_GROUPS[entityType]
  const singleFields = fieldNames.filter((field) => !compoundGroup?.fields.includes(field))
  const groups = singleFields.map((field) => ({ name: field, fields: [field] }))
  return singleFields.length < fieldNames.length ? [compoundGroup, ...groups] : groups
}

export const pickFields = (value, fieldNames) => Object.fromEntries(fieldNames.map((field) => [field, value[field]]))

export const isSingletonType = (entityType) => entityType === 'project' || entityType === 'chainStart'

export const getEntityKey = ({ entityType, entityId }) => isSingletonType(entityType) ? entityType : `${entityType}_${entityId}`

export const isLive = (value) => value !== undefined && (value.deletedAt ?? null) === null

export const getAudioByteCount = ({ frameCount, channels }) => WAV_HEADER_BYTE_COUNT + frameCount * channels * BYTES_PER_SAMPLE

/** The clips that an edge, layer group or chain start refers to. */
export const listReferencedClipIds = ({ clipId, fromClipId, toClipId, clipIds = [] }) =>
  [clipId, fromClipId, toClipId, ...clipIds].filter(Boolean)

const entityAddressShape = { entityType: z.enum(Object.keys(VALUE_SCHEMAS)), entityId: idSchema.nullable() }
const hasValidAddress = ({ entityType, entityId }) => isSingletonType(entityType) === (entityId === null)

/** The envelope of an op. Its `fields` are validated separately, so that one bad op does not fail a call. */
export const opSchema = z.object({
  id: idSchema,
  ...entityAddressShape,
  fields: z.record(z.string(), z.unknown()),
  timestamp: z.int().nonnegative(),
  baseSeq: z.int().nonnegative()
}).refine(hasValidAddress, 'entityId must be null for project and chainStart, and only for those')

const pulledEntitySchema = z.object({ ...entityAddressShape, value: z.unknown() }).refine(hasValidAddress)

// All that is sent of an entity that was deleted before the member joined.
const withheldValueSchema = z.strictObject({ deletedAt: z.int().nonnegative() })

/** Returns `{ entityType, entityId, value }`, or null when the entity is not valid. */
export function parsePulledEntity (input) {
  const entity = pulledEntitySchema.safeParse(input).data
  const value = entity && (VALUE_SCHEMAS[entity.entityType].safeParse(entity.value).data ?? withheldValueSchema.safeParse(entity.value).data)
  return value ? { ...entity, value } : null
}
