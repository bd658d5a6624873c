// Schemas of the entities in a project. The app validates stored records with
// them, and the server validates ops. Times are epoch milliseconds.

import { z } from 'zod'

export const MAX_NAME_LENGTH = 60
export const MAX_LYRICS_LENGTH = 10000
export const MAX_LAYER_COUNT = 16
export const MAX_REPEAT_COUNT = 16
export const MAX_MARKER_COUNT = 500
export const MIN_BPM = 30
export const MAX_BPM = 300
export const CLIP_COLORS = ['teal', 'blue', 'yellow', 'orange', 'pink', 'purple', 'green', 'gray']

export const idSchema = z.guid()

/** A name's length is counted in code points, so that an emoji is not counted twice. */
export const nameSchema = z.string().trim().min(1).refine(
  (name) => [...name].length <= MAX_NAME_LENGTH,
  `name exceeds ${MAX_NAME_LENGTH} characters`
)

const timestampSchema = z.int().nonnegative()
const frameSchema = z.int().nonnegative()
const gainDbSchema = z.number().min(-24).max(12)

const effectSettingsSchema = z.object({
  hpfHz: z.int().min(20).max(1000),
  eq: z.array(z.object({
    freqHz: z.int().min(20).max(20000),
    gainDb: z.number().min(-12).max(12),
    q: z.number().min(0.3).max(8)
  })).length(3),
  reverbMix: z.number().min(0).max(1),
  pan: z.number().min(-1).max(1)
})

export const tempoSchema = z.object({
  bpm: z.int().min(MIN_BPM).max(MAX_BPM),
  beatsPerBar: z.int().min(1).max(12),
  downbeatFrame: frameSchema
})

export const audioDescriptorSchema = z.object({
  filePath: z.string().regex(/^projects\/[\w-]+\/[\w-]+\.wav$/),
  frameCount: z.int().positive(),
  durationMs: z.int().nonnegative(),
  sampleRate: z.literal(48000),
  channels: z.literal([1, 2]),
  peakAmplitude: z.number().min(0).max(1),
  thumbnailPeaks: z.string().regex(/^[0-9a-f]{96}$/)
})

const clipAudioShape = {
  ...audioDescriptorSchema.shape,
  format: z.enum(['wav', 'aac', 'mp4']),
  remoteKey: z.string().max(200).nullable(),
  tempo: tempoSchema.nullable(),
  markerFrames: z.array(frameSchema).max(MAX_MARKER_COUNT)
}

const layerShape = {
  clipIds: z.array(idSchema).max(MAX_LAYER_COUNT),
  offsetFrames: z.array(frameSchema).max(MAX_LAYER_COUNT),
  offsetsMs: z.array(z.int().nonnegative()).max(MAX_LAYER_COUNT),
  gainsDb: z.array(gainDbSchema).max(MAX_LAYER_COUNT),
  mutedClipIds: z.array(idSchema).max(MAX_LAYER_COUNT)
}

const childShape = { id: idSchema, projectId: idSchema, deletedAt: timestampSchema.nullable() }

export const ENTITY_SCHEMAS = {
  project: z.object({
    id: idSchema,
    name: nameSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    ownerUserId: z.string().nullable(),
    remoteId: z.string().nullable(),
    syncState: z.enum(['local', 'syncing', 'synced', 'error']),
    isInbox: z.boolean(),
    hasDefaultName: z.boolean()
  }),
  chainStart: z.object({ id: idSchema, clipId: idSchema.nullable(), isUserSelected: z.boolean() }),
  clip: z.object({
    ...childShape,
    ...clipAudioShape,
    name: nameSchema,
    x: z.number().min(-1e7).max(1e7),
    y: z.number().min(-1e7).max(1e7),
    color: z.enum(CLIP_COLORS),
    gainDb: gainDbSchema,
    effects: effectSettingsSchema.nullable(),
    lyricsText: z.string().max(MAX_LYRICS_LENGTH),
    isFavorite: z.boolean(),
    repeatCount: z.int().min(1).max(MAX_REPEAT_COUNT),
    createdAt: timestampSchema
  }),
  edge: z.object({ ...childShape, fromClipId: idSchema, toClipId: idSchema }),
  layerGroup: z.object({ ...childShape, ...layerShape, playsWithChain: z.boolean() }),
  // The audio that an edit or a re-recording replaced. It stays on the device.
  replacedAudio: z.object({ ...childShape, ...clipAudioShape, clipId: idSchema, name: nameSchema, replacedAt: timestampSchema })
}

export const AUDIO_DESCRIPTOR_FIELDS = Object.keys(audioDescriptorSchema.shape)

/** Fields that are valid only together, and so change and merge as one. */
export const CLIP_AUDIO_FIELDS = Object.keys(clipAudioShape)
export const LAYER_FIELDS = Object.keys(layerShape)
