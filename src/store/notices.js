// The message in the snackbar. A new notice replaces the current one.
// A notice's optional `action` is `{ labelKey, path }` or `{ labelKey, undoProjectId }`.

import { createSlice, isAnyOf, nanoid } from '@reduxjs/toolkit'

import { editCommitted, editReverted } from './history.js'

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
  },
  // Undo reverts the project's latest step, so a notice offers it only until the history changes.
  extraReducers: (builder) => builder.addMatcher(isAnyOf(editCommitted, editReverted), (state, { payload: { projectId } }) => {
    if (state.current?.action?.undoProjectId === projectId) state.current = null
  })
})

export const { showNotice, dismissNotice } = slice.actions
export const noticesReducer = slice.reducer
