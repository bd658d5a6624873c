// Reopens the Export sheet after a purchase. The page that showed the sheet unmounts behind the Store,
// so a locked row passes the sheet's props as `exportRequest` in the Store's location state.

import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useLocation, useNavigationType } from 'react-router-native'

import { ExportSheet } from '#src/components/transfer/ExportSheet.jsx'
import { hasEntitlement } from '#src/project/entitlements.js'

export function ResumedExportSheet () {
  const location = useLocation()
  const isBackNavigation = useNavigationType() === 'POP'
  const isOwned = useSelector((state) => hasEntitlement(state.purchases.byProductId, 'chain_export'))
  const [previousLocation, setPreviousLocation] = useState(location)
  const [sheetProps, setSheetProps] = useState(null)

  if (location !== previousLocation) {
    const exportRequest = previousLocation.state?.exportRequest
    setPreviousLocation(location)
    setSheetProps(exportRequest && isOwned && isBackNavigation ? { ...exportRequest, isVisible: true } : null)
  }

  return sheetProps && <ExportSheet {...sheetProps} onDismiss={() => setSheetProps((props) => props && { ...props, isVisible: false })} />
}
