// The add-ons. `byProductId` holds `{ productId, status, receiptRef, pendingReason, updatedAt }`, and
// `activity` is the purchase or restore in progress. Only the purchases service writes them.

import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'purchases',
  initialState: { byProductId: {}, activity: null },
  reducers: {
    /** Products that the payload omits keep their state. */
    purchasesChanged (state, { payload: byProductId }) {
      Object.assign(state.byProductId, byProductId)
    },
    /** The payload is `{ type: 'buying' | 'restoring', productId }` or null. */
    activityChanged (state, { payload: activity }) {
      state.activity = activity
    }
  }
})

export const { purchasesChanged, activityChanged } = slice.actions
export const purchasesReducer = slice.reducer

export const selectPurchaseStatus = (state, productId) => state.purchases.byProductId[productId]?.status ?? 'none'
