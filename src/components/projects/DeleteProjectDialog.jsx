// Confirms deleting a project. For an editor of a shared project, deleting means leaving.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { deleteProject } from '#src/actions/projectFiles.js'
import { ConfirmDialog } from '#src/components/common/ConfirmDialog.jsx'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { getProjectName } from '#src/project/names.js'

/** `role` is 'owner' or 'editor' in a shared project, and 'local' otherwise. */
export function DeleteProjectDialog ({ isVisible, summary, role, onClose }) {
  const { t } = useTranslation()
  const runAction = useRunAction()
  const [isDeleting, setIsDeleting] = useState(false)

  async function confirmDeletion () {
    setIsDeleting(true)
    await runAction(deleteProject, { projectId: summary.id })
    setIsDeleting(false)
    onClose()
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`home.deletion.${role}.title`, { name: getProjectName(summary, t) })}
      message={t(`home.deletion.${role}.message`)}
      confirmLabel={t(`home.deletion.${role}.action`)}
      isDestructive
      isLoading={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}
