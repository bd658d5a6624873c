// Watches what decides when to synchronise: connectivity, the signed-in account and the foreground.

import { selectUserId } from '#src/store/account.js'

export function createSyncConditions ({ platform, store }) {
  let isOnline = true

  return {
    /** Null while `userId` is signed in and the device is online. */
    getWaitingReason (userId) {
      const currentUserId = selectUserId(store.getState())
      if (currentUserId === null) return 'signedOut'
      if (currentUserId !== userId) return 'otherAccount'
      return isOnline ? null : 'offline'
    },

    /** Calls `onChange` on each change and each return to the foreground. Returns the unsubscribe functions. */
    subscribe (onChange) {
      let userId = selectUserId(store.getState())
      return [
        platform.network.subscribe((nextIsOnline) => {
          if (nextIsOnline === isOnline) return
          isOnline = nextIsOnline
          onChange()
        }),
        platform.appState.subscribe((appState) => {
          if (appState === 'active') onChange()
        }),
        store.subscribe(() => {
          if (selectUserId(store.getState()) === userId) return
          userId = selectUserId(store.getState())
          onChange()
        })
      ]
    }
  }
}
