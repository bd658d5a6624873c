// Reading layer groups. A group stores parallel arrays; the rest of the app
// sees a list of layers. A clip is in at most one group.

import { weakMapMemoize } from '@reduxjs/toolkit'
import { MAX_LAYER_COUNT } from '@riffatlas/functions/shared/entities.js'

import { framesToMs } from '#src/audio/constants.js'
import { AppError } from '#src/errors.js'
import { FREE_LAYER_COUNT, requireEntitlement } from './entitlements.js'

export const createLayer = (clipId, offsetFrame = 0) => ({ clipId, offsetFrame, gainDb: 0, isMuted: false })

export function getLayers (group) {
  return group.clipIds.map((clipId, index) => ({
    clipId,
    offsetFrame: group.offsetFrames[index],
    gainDb: group.gainsDb[index],
    isMuted: group.mutedClipIds.includes(clipId)
  }))
}

/** The inverse of `getLayers`. A negative offset delays every layer, which keeps their relative timing. */
export function toLayerFields (layers) {
  const delayFrameCount = -Math.min(0, ...layers.map((layer) => layer.offsetFrame))
  const offsetFrames = layers.map((layer) => Math.round(layer.offsetFrame + delayFrameCount))
  return {
    clipIds: layers.map((layer) => layer.clipId),
    offsetFrames,
    offsetsMs: offsetFrames.map((offsetFrame) => framesToMs(offsetFrame)),
    gainsDb: layers.map((layer) => layer.gainDb),
    mutedClipIds: layers.filter((layer) => layer.isMuted).map((layer) => layer.clipId)
  }
}

const indexLayerGroups = weakMapMemoize((layerGroups) =>
  new Map(Object.values(layerGroups).flatMap((group) => group.clipIds.map((clipId) => [clipId, group]))))

export const findLayerGroup = (projectState, clipId) => indexLayerGroups(projectState.layerGroups).get(clipId)

/** Throws unless a group may grow to `layerCount` layers. */
export function requireLayerCapacity ({ layerCount, purchases }) {
  if (layerCount > MAX_LAYER_COUNT) {
    throw new AppError('project.layerLimit', `layerCount ${layerCount} exceeds ${MAX_LAYER_COUNT}`, { limit: MAX_LAYER_COUNT })
  }
  if (layerCount > FREE_LAYER_COUNT) requireEntitlement(purchases, 'unlimited_layers')
}
