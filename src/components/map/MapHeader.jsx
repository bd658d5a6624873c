// The map's header: the project's name and state, Undo, Redo and Share.

import Redo2 from 'lucide-react-native/icons/redo-2'
import Share from 'lucide-react-native/icons/share'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { redoChange, undoChange } from '#src/actions/projects.js'
import { IconButton } from '#src/components/common/IconButton.jsx'
import { PageHeader } from '#src/components/common/PageHeader.jsx'
import { useGoBack } from '#src/hooks/useGoBack.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getProjectName } from '#src/project/names.js'
import { selectCanRedo, selectCanUndo } from '#src/store/history.js'

export function MapHeader ({ project, clipCount, onShare }) {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const runAction = useRunAction()
  const projectId = project.id
  const canUndo = useSelector((state) => selectCanUndo(state, projectId))
  const canRedo = useSelector((state) => selectCanRedo(state, projectId))
  const subtitle = [t('common.clipCount', { count: clipCount }), project.remoteId && t(`map.syncStates.${project.syncState}`)]

  return (
    <PageHeader title={getProjectName(project, t)} subtitle={subtitle.filter(Boolean).join(' · ')} onBack={goBack}>
      <IconButton icon={Undo2} label={t('common.undo')} isDisabled={!canUndo} onPress={() => runAction(undoChange, { projectId })} />
      <IconButton icon={Redo2} label={t('common.redo')} isDisabled={!canRedo} onPress={() => runAction(redoChange, { projectId })} />
      <IconButton icon={Share} label={t('common.share')} onPress={onShare} />
    </PageHeader>
  )
}
