// Reads the `focusClipId` search parameter once. It is then removed from the
// history entry, so that coming back to the map keeps the remembered viewport.

import { useEffect, useState } from 'react'
import { useLocation, useNavigate, useSearchParams } from 'react-router-native'

export function useFocusClipId () {
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const requestedClipId = useSearchParams()[0].get('focusClipId')
  const [focusClipId] = useState(requestedClipId)

  useEffect(() => {
    if (requestedClipId) navigate(pathname, { replace: true })
  }, [requestedClipId, navigate, pathname])

  return focusClipId
}
