// The sheets that concern the whole map: its tools, the clip list, layer groups, sharing and moving clips out.

import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import Share from 'lucide-react-native/icons/share'
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer'
import Users from 'lucide-react-native/icons/users'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useTranslation } from 'react-i18next'
import { useNavigate } from 'react-router-native'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { ProjectPickerSheet } from '#src/components/projects/ProjectPickerSheet.jsx'
import { ExportSheet } from '#src/components/transfer/ExportSheet.jsx'
import { paths } from '#src/paths.js'
import { findLayerGroup } from '#src/project/layerGroups.js'
import { AllClipsPicker, LayerGroupPicker } from './ClipPickers.jsx'

const ZOOM_STEP = 1.5

export function ProjectSheets ({ sheets, projectState, selection, commands, viewportControls, onFocusClip }) {
  const { type, clipId, openSheet, dismissSheet, dismissAndRun } = sheets
  const { t } = useTranslation()
  const navigate = useNavigate()
  const projectId = projectState.project.id
  const { selectedClipIds } = selection
  const clipCount = Object.keys(projectState.clips).length

  function handleSelectClip (clip) {
    if (selectedClipIds) return selection.toggleSelection(clip.id)
    dismissSheet()
    onFocusClip(clip.id)
  }

  function handleOpenClipMenu (clip) {
    onFocusClip(clip.id)
    openSheet({ type: 'node', clipId: clip.id })
  }

  async function moveToProject (targetProjectId) {
    if (await commands.moveClipsToProject({ clipIds: selectedClipIds ?? [clipId], targetProjectId })) selection.endSelection()
  }

  return (
    <>
      <BottomSheet isVisible={type === 'tools'} title={t('map.tools.title')} onDismiss={dismissSheet}>
        <ListRow icon={List} label={t('map.list.title')} value={t('common.clipCount', { count: clipCount })} onPress={() => openSheet({ type: 'allClips' })} />
        {!selectedClipIds && <ListRow icon={SquareDashedMousePointer} label={t('map.tools.selectClips')} onPress={dismissAndRun(() => selection.startSelection([]))} />}
        <ListRow icon={LayoutGrid} label={t('map.tools.tidy')} description={t('map.tools.tidyHint')} onPress={dismissAndRun(commands.tidyMap)} />
        <ListRow icon={ZoomIn} label={t('map.tools.zoomIn')} onPress={dismissAndRun(() => viewportControls.zoomBy(ZOOM_STEP))} />
        <ListRow icon={ZoomOut} label={t('map.tools.zoomOut')} hasDivider={false} onPress={dismissAndRun(() => viewportControls.zoomBy(1 / ZOOM_STEP))} />
      </BottomSheet>
      <BottomSheet isVisible={type === 'allClips'} title={t('map.list.title')} subtitle={t('common.clipCount', { count: clipCount })} isScrollable={false} onDismiss={dismissSheet}>
        <AllClipsPicker projectState={projectState} selectedClipIds={selectedClipIds} onSelect={handleSelectClip} onOpenMenu={handleOpenClipMenu} />
      </BottomSheet>
      <BottomSheet isVisible={type === 'layerGroups'} title={t('map.playLayerGroup')} isScrollable={false} onDismiss={dismissSheet}>
        <LayerGroupPicker projectState={projectState} onSelect={dismissAndRun((layerGroup) => commands.playLayerGroup(layerGroup.id))} />
      </BottomSheet>
      <BottomSheet isVisible={type === 'share'} title={t('common.share')} onDismiss={dismissSheet}>
        <ListRow icon={Share} label={t('common.export')} description={t('map.share.exportHint')} isDisabled={clipCount === 0} onPress={() => openSheet({ type: 'export' })} />
        <ListRow icon={Users} label={t('map.share.shareProject')} description={t('map.share.shareProjectHint')} hasDivider={false} onPress={dismissAndRun(() => navigate(paths.share({ projectId })))} />
      </BottomSheet>
      <ExportSheet isVisible={type === 'export'} projectId={projectId} clipId={clipId} layerGroupId={findLayerGroup(projectState, clipId)?.id} onDismiss={dismissSheet} />
      <ProjectPickerSheet isVisible={type === 'moveToProject'} excludedProjectId={projectId} onSelect={dismissAndRun(moveToProject)} onDismiss={dismissSheet} />
    </>
  )
}
