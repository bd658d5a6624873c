// A project's current invite, and the calls that replace or revoke it.

import { useQueryClient } from '@tanstack/react-query'

import { createInvite, getInvite, revokeInvite } from '#src/actions/invites.js'

import { useBackendMutation, useBackendQuery } from './useBackendAction.js'

export function useInvite ({ projectId, canFetch }) {
  const queryClient = useQueryClient()
  const { query, queryKey } = useBackendQuery('invite', getInvite, { projectId }, { enabled: canFetch, gcTime: 0 })

  async function storeInvite (invite) {
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, invite)
  }

  const creation = useBackendMutation(createInvite, { onSuccess: storeInvite })
  const revocation = useBackendMutation(revokeInvite, { onSuccess: storeInvite })
  return { query, creation, revocation }
}
