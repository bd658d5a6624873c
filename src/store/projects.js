// Project summaries and the entities of loaded projects. Only the library writes them.

import { createSelector, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'projects',
  initialState: { areSummariesLoaded: false, summaries: {}, byId: {} },
  reducers: {
    summariesLoaded (state, { payload: summaries }) {
      state.areSummariesLoaded = true
      for (const summary of summaries) state.summaries[summary.id] ??= summary
    },
    projectChanged (state, { payload: { projectState, summary } }) {
      state.byId[summary.id] = projectState
      state.summaries[summary.id] = summary
    },
    projectRemoved (state, { payload: { projectId } }) {
      delete state.byId[projectId]
      delete state.summaries[projectId]
    }
  }
})

export const { summariesLoaded, projectChanged, projectRemoved } = slice.actions
export const projectsReducer = slice.reducer

export const selectProjectState = (state, projectId) => state.projects.byId[projectId]

export const selectProjectSummaries = createSelector(
  (state) => state.projects.summaries,
  (summaries) => Object.values(summaries).sort((first, second) => second.isInbox - first.isInbox || second.updatedAt - first.updatedAt)
)
