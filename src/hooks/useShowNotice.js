// Shows a snackbar from a component. The action's callback stays in the shell, because the store holds only plain data.

import { useCallback } from 'react'
import { useDispatch } from 'react-redux'
import { showNotice } from '#src/store/notices.js'
import { useShell } from './useShell.js'

export function useShowNotice () {
  const dispatch = useDispatch()
  const { noticeCallbacks } = useShell()

  return useCallback(({ action, ...notice }) => {
    const { onPress, ...plainAction } = action ?? {}
    const storeAction = showNotice({ ...notice, action: action && plainAction })
    noticeCallbacks.clear()
    if (onPress) noticeCallbacks.set(storeAction.payload.id, onPress)
    dispatch(storeAction)
  }, [dispatch, noticeCallbacks])
}
