import { useQuery } from '@tanstack/react-query'

import { useServices } from './useServices.js'

/** Runs a local `action` each time the screen opens. Returns react-query's `{ data, error, isPending, refetch }`. */
export function useLoad (queryName, action) {
  const services = useServices()
  return useQuery({ queryKey: [queryName], queryFn: async () => await action(services) ?? null, networkMode: 'always', retry: false, gcTime: 0 })
}
