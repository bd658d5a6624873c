// What Home needs to know about a project without loading its entities.

import { CLIP_COLORS, ENTITY_SCHEMAS } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

import { indexEdges } from './chain.js'
import { listExpiringRecords } from './deletedAudio.js'

const THUMBNAIL_NODE_COUNT = 8

export const summarySchema = ENTITY_SCHEMAS.project.extend({
  clipCount: z.int(),
  frameCount: z.int(),
  /** When the first deleted record expires; null if there is none. */
  nextExpiryAt: z.number().nullable(),
  thumbnail: z.object({
    nodes: z.array(z.object({ x: z.number(), y: z.number(), color: z.enum(CLIP_COLORS) })),
    /** Pairs of indexes into `nodes`. */
    edges: z.array(z.tuple([z.int(), z.int()]))
  })
})

/** Pictures the newest clips. */
function createThumbnail ({ clips, edges }) {
  const newestClips = [...clips].sort((first, second) => second.createdAt - first.createdAt).slice(0, THUMBNAIL_NODE_COUNT)
  const { outgoingByClipId } = indexEdges(edges)
  return {
    nodes: newestClips.map(({ x, y, color }) => ({ x, y, color })),
    edges: newestClips
      .map((clip, index) => [index, newestClips.findIndex(({ id }) => id === outgoingByClipId.get(clip.id)?.toClipId)])
      .filter(([, toIndex]) => toIndex !== -1)
  }
}

export function createSummary (projectState) {
  const clips = Object.values(projectState.clips)
  return {
    ...projectState.project,
    clipCount: clips.length,
    frameCount: clips.reduce((total, clip) => total + clip.frameCount, 0),
    nextExpiryAt: listExpiringRecords(projectState).reduce((earliest, { expiresAt }) => Math.min(earliest ?? Infinity, expiresAt), null),
    thumbnail: createThumbnail({ clips, edges: projectState.edges })
  }
}
