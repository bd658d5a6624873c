// Keeps the selection and the open sheet through a visit to the Store. The map unmounts
// behind the Store, so they are saved in its history entry, and removed when it mounts again.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation } from 'react-router-native'
import { useShell } from '#src/hooks/useShell.js'
import { paths } from '#src/paths.js'
import { hasEntitlement } from '#src/project/entitlements.js'

/** `restoredSheet` is defined only if the add-on was bought, so that a declined lock is not shown again. */
export function useStoreVisit () {
  const { router } = useShell().navigation
  const { pathname, state: locationState } = useLocation()
  const [visit] = useState(locationState?.storeVisit)
  const isOwned = useSelector((state) => hasEntitlement(state.purchases.byProductId, visit?.productId))

  useEffect(() => {
    if (visit) router.navigate(pathname, { replace: true })
  }, [visit, router, pathname])

  async function visitStore ({ productId, selectedClipIds, sheet }) {
    await router.navigate(pathname, { replace: true, state: { storeVisit: { productId, selectedClipIds, sheet } } })
    router.navigate(paths.store({ productId }))
  }

  return { restoredClipIds: visit?.selectedClipIds, restoredSheet: isOwned ? visit.sheet : undefined, visitStore }
}
