// A project's current invite, and the calls that replace or revoke it.

import { useQueryClient } from '@tanstack/react-query'

import { createInvite, getInvite, revokeInvite } from '#src/actions/invites.js'

import { useBackendMutation, useBackendQuery } from './useBackendAction.js'

/** `isOnServer` is false until the project has synchronised once; it cannot have an invite before that. */
export function useInvite ({ projectId, isOnServer }) {
  const queryClient = useQueryClient()
  const { query, queryKey } = useBackendQuery('invite', getInvite, { projectId }, { enabled: isOnServer, gcTime: 0 })

  async function storeInvite (invite) {
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, invite)
  }

  const creation = useBackendMutation(createInvite, { onSuccess: storeInvite })
  const revocation = useBackendMutation(revokeInvite, { onSuccess: storeInvite })
  return { query, creation, revocation }
}
