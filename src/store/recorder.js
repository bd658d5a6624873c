// The open take and the recovered takes, as the recorder service publishes them.

import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'recorder',
  initialState: { take: null, recoveredTakes: [] },
  reducers: {
    takeChanged (state, { payload: take }) {
      state.take = take
    },
    recoveredTakesChanged (state, { payload: recoveredTakes }) {
      state.recoveredTakes = recoveredTakes
    }
  }
})

export const { takeChanged, recoveredTakesChanged } = slice.actions
export const recorderReducer = slice.reducer

export const selectTake = (state) => state.recorder.take
export const selectRecoveredTakes = (state) => state.recorder.recoveredTakes

export const isCapturing = (take) => ['starting', 'countingIn', 'recording'].includes(take.status)
