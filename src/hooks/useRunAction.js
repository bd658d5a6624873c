// Runs an action with the services and turns its failure into feedback. The returned promise never rejects.

import { useCallback } from 'react'
import { getErrorNotice } from '#src/i18n/errorMessages.js'
import { paths } from '#src/paths.js'
import { showNotice } from '#src/store/notices.js'
import { useServices } from './useServices.js'
import { useShell } from './useShell.js'

export function useRunAction () {
  const services = useServices()
  const { navigation } = useShell()

  return useCallback(async (action, parameters, { isErrorShown = true } = {}) => {
    try {
      return { isSuccess: true, value: await action(services, parameters), error: null }
    } catch (error) {
      if (error?.code === 'project.entitlementRequired') {
        navigation.router.navigate(paths.store({ productId: error.details.productId }))
      } else if (isErrorShown && error?.name !== 'AbortError') {
        if (error?.name !== 'AppError') console.error(error)
        services.store.dispatch(showNotice(getErrorNotice(error)))
      }
      return { isSuccess: false, value: undefined, error }
    }
  }, [services, navigation])
}
