// Which layer group sizes show a lock. A size over the maximum has none, since no add-on allows it.

import { MAX_LAYER_COUNT } from '@riffatlas/functions/shared/entities.js'
import { useSelector } from 'react-redux'
import { getLayerLimit } from '#src/project/entitlements.js'

/** Returns `isLayerCountLocked(layerCount)`. */
export function useLayerLock () {
  const layerLimit = useSelector((state) => getLayerLimit(state.purchases.byProductId))
  return (layerCount) => layerCount > layerLimit && layerCount <= MAX_LAYER_COUNT
}
