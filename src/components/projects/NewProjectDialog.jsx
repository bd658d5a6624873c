import { useTranslation } from 'react-i18next'

import { createProject } from '#src/actions/projects.js'
import { NameDialog } from '#src/components/common/NameDialog.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'

export function NewProjectDialog ({ isVisible, onCreated, onCancel }) {
  const { t } = useTranslation()
  const runAction = useRunAction()

  async function submitName (name) {
    const { isSuccess, value: projectId } = await runAction(createProject, { name })
    if (isSuccess) onCreated(projectId)
  }

  return <NameDialog isVisible={isVisible} title={t('home.newProject')} confirmLabel={t('home.create')} onSubmit={submitName} onCancel={onCancel} />
}
