// Keeps an open project up to date with its other members' changes.

import { useEffect } from 'react'

import { useServices } from './useServices.js'

export function useProjectSync (projectId) {
  const { sync } = useServices()
  useEffect(() => sync.watchProject(projectId), [sync, projectId])
}
