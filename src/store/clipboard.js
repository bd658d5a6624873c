// The clip that Copy took, as it was at that moment.

import { createSlice } from '@reduxjs/toolkit'

import { projectRemoved } from './projects.js'

const slice = createSlice({
  name: 'clipboard',
  initialState: { clip: null },
  reducers: {
    clipCopied: (state, { payload: clip }) => ({ clip })
  },
  extraReducers: (builder) => builder.addCase(projectRemoved, (state, { payload: { projectId } }) => {
    if (state.clip?.projectId === projectId) state.clip = null
  })
})

export const { clipCopied } = slice.actions
export const clipboardReducer = slice.reducer
