// Literal ids, values and ops for tests of the server side.
import { randomUUID } from 'node:crypto'

export const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`

export const createAudioFields = (remoteKey) => ({
  remoteKey,
  frameCount: 480,
  durationMs: 10,
  sampleRate: 48000,
  channels: 1,
  peakAmplitude: 0.5,
  thumbnailPeaks: '0'.repeat(96),
  format: 'wav',
  tempo: null,
  markerFrames: []
})

export const createClipFields = (remoteKey, fields) => ({
  ...createAudioFields(remoteKey),
  name: 'Verse',
  x: 0,
  y: 0,
  color: 'teal',
  gainDb: 0,
  effects: null,
  lyricsText: '',
  isFavorite: false,
  repeatCount: 1,
  createdAt: 0,
  deletedAt: null,
  ...fields
})

export const createLayerFields = (clipIds) => ({
  clipIds,
  offsetFrames: clipIds.map(() => 0),
  offsetsMs: clipIds.map(() => 0),
  gainsDb: clipIds.map(() => 0),
  mutedClipIds: [],
  playsWithChain: false,
  deletedAt: null
})

export const createOp = (entityType, entityId, fields, { timestamp = 1000, baseSeq = 0 } = {}) =>
  ({ id: randomUUID(), entityType, entityId, fields, timestamp, baseSeq })

export const createEdgeOp = (entityId, [fromClipId, toClipId], options) => createOp('edge', entityId, { fromClipId, toClipId, deletedAt: null }, options)
