// A layer group as lanes on one time axis.

import Layers from 'lucide-react-native/icons/layers'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Share from 'lucide-react-native/icons/share'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { redoChange, undoChange } from '#src/actions/projects.js'
import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { Page } from '#src/components/common/Page.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { LayerGroupEditor } from '#src/components/layers/LayerGroupEditor.jsx'
import { getGroupFrameCount } from '#src/components/layers/layerScale.js'
import { Transport } from '#src/components/player/Transport.jsx'
import { ExportSheet } from '#src/components/transfer/ExportSheet.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useStopPlaybackOnUnmount } from '#src/hooks/usePlayback.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { getLayerLimit } from '#src/project/entitlements.js'
import { getLayers } from '#src/project/layerGroups.js'
import { selectCanRedo, selectCanUndo } from '#src/store/history.js'
import { selectProjectState } from '#src/store/projects.js'

function describeGroup (t, { layers, layerLimit }) {
  // A collaborator's group can be larger than this user's limit.
  const count = layers.length > layerLimit ? t('layers.layerCount', { count: layers.length }) : t('layers.capacity', { layerCount: layers.length, layerLimit })
  return `${count} · ${formatDuration(getGroupFrameCount(layers))}`
}

export function LayersPage () {
  const { t } = useTranslation()
  const { projectId, layerGroupId } = useParams()
  const goBack = useGoBack(paths.map({ projectId }))
  const runAction = useRunAction()
  const [isExportVisible, setIsExportVisible] = useState(false)
  const projectState = useSelector((state) => selectProjectState(state, projectId))
  const layerLimit = useSelector((state) => getLayerLimit(state.purchases.byProductId))
  const canUndo = useSelector((state) => selectCanUndo(state, projectId))
  const canRedo = useSelector((state) => selectCanRedo(state, projectId))
  useStopPlaybackOnUnmount()

  const group = projectState.layerGroups[layerGroupId]
  const layers = group && getLayers(group).map((layer) => ({ ...layer, clip: projectState.clips[layer.clipId] }))
  const header = (
    <PageHeader title={t('layers.title')} subtitle={group && describeGroup(t, { layers, layerLimit })} onBack={goBack}>
      <IconButton icon={Undo2} label={t('common.undo')} isDisabled={!canUndo} onPress={() => runAction(undoChange, { projectId })} />
      <IconButton icon={Redo2} label={t('common.redo')} isDisabled={!canRedo} onPress={() => runAction(redoChange, { projectId })} />
      <IconButton icon={Share} label={t('common.export')} isDisabled={!group} onPress={() => setIsExportVisible(true)} />
    </PageHeader>
  )

  if (!group) {
    return (
      <Page header={header}>
        <EmptyState icon={Layers} title={t('layers.dissolvedTitle')} message={t('layers.dissolvedMessage')}>
          <Button variant='primary' label={t('layers.backToMap')} onPress={() => goBack()} />
        </EmptyState>
      </Page>
    )
  }

  return (
    <Page header={header} hasFooterInset={false} footer={<Transport projectId={projectId} groupId={layerGroupId} hasBottomInset />}>
      <LayerGroupEditor projectState={projectState} group={group} layers={layers} />
      <ExportSheet isVisible={isExportVisible} projectId={projectId} layerGroupId={layerGroupId} initialScope='layers' onDismiss={() => setIsExportVisible(false)} />
    </Page>
  )
}
