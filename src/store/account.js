// Who is signed in. Only the auth service writes this slice.

import { createSlice } from '@reduxjs/toolkit'

const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'restoring', user: null },
  reducers: {
    setUser: (state, { payload: user }) => ({ status: user ? 'signedIn' : 'signedOut', user })
  }
})

export const accountReducer = accountSlice.reducer
export const { setUser } = accountSlice.actions

export const selectAccountStatus = (state) => state.account.status
export const selectUser = (state) => state.account.user
export const selectUserId = (state) => state.account.user?.uid ?? null
