// Each project's undo and redo stacks of EditOps. They last for the session.

import { createSlice } from '@reduxjs/toolkit'

import { projectRemoved } from './projects.js'

const MAX_UNDO_STEP_COUNT = 50
const EMPTY_HISTORY = { undoOps: [], redoOps: [] }

const slice = createSlice({
  name: 'history',
  initialState: {},
  reducers: {
    editCommitted (state, { payload: editOp }) {
      const undoOps = state[editOp.projectId]?.undoOps ?? []
      state[editOp.projectId] = { undoOps: [...undoOps, editOp].slice(-MAX_UNDO_STEP_COUNT), redoOps: [] }
    },
    /** Replaces the top of one stack with `inverseOp` on the other. Without `inverseOp`, the step is dropped. */
    editReverted (state, { payload: { projectId, sourceStack, targetStack, inverseOp } }) {
      state[projectId][sourceStack].pop()
      if (inverseOp) state[projectId][targetStack].push(inverseOp)
    },
    historyCleared (state, { payload: { projectId } }) {
      delete state[projectId]
    }
  },
  extraReducers: (builder) => builder.addCase(projectRemoved, (state, { payload: { projectId } }) => {
    delete state[projectId]
  })
})

export const { editCommitted, editReverted, historyCleared } = slice.actions
export const historyReducer = slice.reducer

export const selectHistory = (state, projectId) => state.history[projectId] ?? EMPTY_HISTORY
export const selectCanUndo = (state, projectId) => selectHistory(state, projectId).undoOps.length > 0
export const selectCanRedo = (state, projectId) => selectHistory(state, projectId).redoOps.length > 0
