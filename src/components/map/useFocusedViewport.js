// The viewport, and the clip that it last brought into view. The `focusClipId` search parameter
// is removed once it is read, so that coming back to the map keeps the remembered viewport.

import { useEffect, useState } from 'react'
import { useLocation, useNavigate, useSearchParams } from 'react-router-native'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { useViewport } from './canvas/useViewport.js'

export function useFocusedViewport ({ projectId, bounds }) {
  const navigate = useNavigate()
  const { pathname, key: locationKey } = useLocation()
  const requestedClipId = useSearchParams()[0].get('focusClipId')
  const [initialRequest] = useState({ clipId: requestedClipId, locationKey })
  const [focus, setFocus] = useState({ clipId: requestedClipId, requestCount: 0 })
  const viewport = useViewport({ projectId, focusClipId: initialRequest.clipId, bounds })

  const focusClip = useStableCallback((clipId) => {
    setFocus(({ requestCount }) => ({ clipId, requestCount: requestCount + 1 }))
    viewport.controls.revealClip(clipId)
  })

  useEffect(() => {
    if (!requestedClipId) return
    // The initial viewport already shows the clip of the first request.
    if (locationKey !== initialRequest.locationKey) focusClip(requestedClipId)
    navigate(pathname, { replace: true })
  }, [requestedClipId, locationKey, initialRequest, focusClip, navigate, pathname])

  return { viewport, focus, focusClip }
}
