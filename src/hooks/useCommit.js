import { useCallback } from 'react'

import { commitCommand } from '#src/actions/projects.js'
import { useRunAction } from './useRunAction.js'

/** Returns `commit(command, parameters)`, which runs a command on the project as one undo step. */
export function useCommit (projectId) {
  const runAction = useRunAction()
  return useCallback((command, parameters) => runAction(commitCommand, { projectId, command, parameters }), [runAction, projectId])
}
