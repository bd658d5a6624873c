// The running import, the report of the last one, and the export format of this session.

import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'transfer',
  initialState: {
    // { fileName, fileNumber, fileCount, progress, isCancelled }
    importTask: null,
    // { importedCount, failures: [{ fileName, messageKey, values }] }
    importReport: null,
    exportFormat: 'wav'
  },
  reducers: {
    importProgressed (state, { payload }) {
      state.importTask = { isCancelled: false, ...state.importTask, ...payload }
    },
    importCancelled (state) {
      if (state.importTask) state.importTask.isCancelled = true
    },
    importEnded (state, { payload: report }) {
      state.importTask = null
      state.importReport = report.failures.length > 0 ? report : null
    },
    importReportDismissed (state) {
      state.importReport = null
    },
    exportFormatChanged (state, { payload: format }) {
      state.exportFormat = format
    }
  }
})

export const { importProgressed, importCancelled, importEnded, importReportDismissed, exportFormatChanged } = slice.actions
export const transferReducer = slice.reducer
