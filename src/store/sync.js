// The status of each shared project, by the device's project id. Only the sync engine writes this slice.

import { createSlice } from '@reduxjs/toolkit'

const NO_CLIP_IDS = Object.freeze({})

const syncSlice = createSlice({
  name: 'sync',
  initialState: { statuses: {}, downloadingClipIds: {} },
  reducers: {
    setSyncStatus (state, { payload: { projectId, status } }) {
      state.statuses[projectId] = status
    },
    setDownloadingClipIds (state, { payload: { projectId, clipIds } }) {
      state.downloadingClipIds[projectId] = Object.fromEntries(clipIds.map((clipId) => [clipId, true]))
    },
    removeSyncStatus (state, { payload: projectId }) {
      delete state.statuses[projectId]
      delete state.downloadingClipIds[projectId]
    }
  }
})

export const syncReducer = syncSlice.reducer
export const { setSyncStatus, setDownloadingClipIds, removeSyncStatus } = syncSlice.actions

/** Null for a project that is not shared. */
export const selectSyncStatus = (state, projectId) => state.sync.statuses[projectId] ?? null
export const selectDownloadingClipIds = (state, projectId) => state.sync.downloadingClipIds[projectId] ?? NO_CLIP_IDS
export const selectIsClipDownloading = (state, projectId, clipId) => clipId in selectDownloadingClipIds(state, projectId)
