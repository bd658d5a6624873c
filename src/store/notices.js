// The message in the snackbar. A new notice replaces the current one.
// A notice's optional `action` is `{ labelKey, path }` or `{ labelKey, undoProjectId }`.

import { createSlice, nanoid } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'notices',
  initialState: { current: null },
  reducers: {
    showNotice: {
      prepare: ({ messageKey, values = {}, action = null }) => ({ payload: { id: nanoid(), messageKey, values, action } }),
      reducer (state, { payload: notice }) {
        state.current = notice
      }
    },
    dismissNotice (state, { payload: { id } }) {
      if (state.current?.id === id) state.current = null
    }
  }
})

export const { showNotice, dismissNotice } = slice.actions
export const noticesReducer = slice.reducer
