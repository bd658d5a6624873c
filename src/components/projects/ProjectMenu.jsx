// A project's menu on Home, with the dialogs that it opens.

import CopyPlus from 'lucide-react-native/icons/copy-plus'
import FileArchive from 'lucide-react-native/icons/file-archive'
import LogOut from 'lucide-react-native/icons/log-out'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { duplicateProject } from '#src/actions/projectFiles.js'
import { openProject } from '#src/actions/projects.js'
import { BottomSheet } from '#src/components/common/BottomSheet.jsx'
import { ListRow } from '#src/components/common/ListRow.jsx'
import { NameDialog } from '#src/components/common/NameDialog.jsx'
import { ProgressDialog } from '#src/components/common/ProgressDialog.jsx'
import { ExportSheet } from '#src/components/transfer/ExportSheet.jsx'
import { useCommit } from '#src/hooks/useCommit.js'
import { useProgressAction } from '#src/hooks/useProgressAction.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { paths } from '#src/paths.js'
import { renameProject } from '#src/project/commands/projects.js'
import { getProjectName } from '#src/project/names.js'
import { selectSyncStatus } from '#src/store/sync.js'
import { DeleteProjectDialog } from './DeleteProjectDialog.jsx'

export function ProjectMenu ({ summary }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const runAction = useRunAction()
  const projectId = summary.id
  const commit = useCommit(projectId)
  const { runWithProgress, progressProps } = useProgressAction()
  const role = useSelector((state) => selectSyncStatus(state, projectId)?.role ?? 'local')
  const [overlayName, setOverlayName] = useState('menu')
  const closeOverlay = () => setOverlayName(null)
  const name = getProjectName(summary, t)

  async function submitName (newName) {
    if ((await commit(renameProject, { name: newName })).isSuccess) closeOverlay()
  }

  function startDuplicate () {
    closeOverlay()
    runWithProgress(duplicateProject, { projectId })
  }

  async function openExport () {
    if ((await runAction(openProject, { projectId })).isSuccess) setOverlayName('export')
  }

  return (
    <>
      <BottomSheet isVisible={overlayName === 'menu'} onDismiss={closeOverlay} title={name} subtitle={t('common.clipCount', { count: summary.clipCount })}>
        {role !== 'editor' && <ListRow icon={Pencil} label={t('common.rename')} onPress={() => setOverlayName('rename')} />}
        <ListRow icon={CopyPlus} label={t('common.duplicate')} onPress={startDuplicate} />
        <ListRow icon={FileArchive} label={t('home.exportZip')} isDisabled={summary.clipCount === 0} onPress={openExport} />
        {!summary.isInbox && <ListRow icon={Users} label={t('home.shareProject')} onPress={() => navigate(paths.share({ projectId }))} />}
        <ListRow icon={role === 'editor' ? LogOut : Trash} label={t(`home.deletion.${role}.action`)} isDanger hasDivider={false} onPress={() => setOverlayName('delete')} />
      </BottomSheet>
      <NameDialog isVisible={overlayName === 'rename'} title={t('home.renameProject')} initialName={name} onSubmit={submitName} onCancel={closeOverlay} />
      <DeleteProjectDialog isVisible={overlayName === 'delete'} summary={summary} role={role} onClose={closeOverlay} />
      <ExportSheet isVisible={overlayName === 'export'} projectId={projectId} initialScope='zip' onDismiss={closeOverlay} />
      <ProgressDialog title={t('home.duplicating')} message={name} {...progressProps} />
    </>
  )
}
