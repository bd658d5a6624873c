import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { EXPORT_PRODUCT_ID, EXPORT_SCOPES, PAID_SCOPES, planExport } from '#src/export/exportPlans.js'
import { hasEntitlement } from '#src/project/entitlements.js'
import { selectProjectState } from '#src/store/projects.js'

// Without a clip to select a group, a project's only group is offered.
function getOnlyLayerGroupId ({ layerGroups }) {
  const layerGroupIds = Object.keys(layerGroups)
  return layerGroupIds.length === 1 ? layerGroupIds[0] : undefined
}

/**
 * Returns the Export sheet's rows as `{ scope, plan, isLocked, isEmpty, parameters }`,
 * where `parameters` are for `exportAudio`. Nothing is planned unless `isEnabled`.
 */
export function useExportOptions ({ isEnabled, projectId, clipId, layerGroupId }) {
  const { t } = useTranslation()
  const projectState = useSelector((state) => isEnabled ? selectProjectState(state, projectId) : null)
  const crossfadeMs = useSelector((state) => state.settings.crossfadeMs)
  const unavailableFilePaths = useSelector((state) => state.playback.unavailableFilePaths)
  const isOwned = useSelector((state) => hasEntitlement(state.purchases.byProductId, EXPORT_PRODUCT_ID))

  const options = useMemo(() => {
    if (!projectState) return []
    const subject = { clipId, layerGroupId: clipId ? layerGroupId : layerGroupId ?? getOnlyLayerGroupId(projectState) }
    return EXPORT_SCOPES.flatMap((scope) => {
      const plan = planExport({ scope, projectState, ...subject, crossfadeMs, unavailableFilePaths, t })
      if (plan === null) return []
      return { scope, plan, isLocked: PAID_SCOPES.includes(scope) && !isOwned, isEmpty: plan.entries.length === 0, parameters: { projectId, scope, ...subject } }
    })
  }, [projectId, projectState, clipId, layerGroupId, crossfadeMs, unavailableFilePaths, isOwned, t])

  return { options, projectState }
}
