// Runs actions that call the backend through react-query, for screens that show the result or the error in place.

import { useMutation, useQuery } from '@tanstack/react-query'
import { useSelector } from 'react-redux'

import { selectUserId } from '#src/store/account.js'

import { useServices } from './useServices.js'

// The user decides when to retry.
const COMMON_OPTIONS = { retry: false }

export function useBackendMutation (action, options) {
  const services = useServices()
  return useMutation({ ...COMMON_OPTIONS, mutationFn: (parameters) => action(services, parameters), ...options })
}

/** The key includes the account, so one account never sees another's cached result. */
export function useBackendQuery (name, action, parameters, options) {
  const services = useServices()
  const queryKey = [name, useSelector(selectUserId), parameters]
  const query = useQuery({ ...COMMON_OPTIONS, queryKey, queryFn: () => action(services, parameters), refetchOnWindowFocus: false, ...options })
  return { query, queryKey }
}
