// What this device remembers about each project: loop, viewport and metronome.

import { createSlice } from '@reduxjs/toolkit'
import { tempoSchema } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

const DEFAULT_PREFERENCES = { isLoopEnabled: false, viewport: null, metronome: null }

export const projectPreferencesSchema = z.object({
  isLoopEnabled: z.boolean(),
  viewport: z.object({ x: z.number(), y: z.number(), scale: z.number().positive() }).nullable().catch(null),
  metronome: tempoSchema.omit({ downbeatFrame: true }).extend({ isEnabled: z.boolean() }).nullable().catch(null)
}).catch(DEFAULT_PREFERENCES)

const slice = createSlice({
  name: 'projectPreferences',
  initialState: {},
  reducers: {
    projectPreferencesChanged (state, { payload: { projectId, fields } }) {
      state[projectId] = { ...DEFAULT_PREFERENCES, ...state[projectId], ...fields }
    }
  }
})

export const { projectPreferencesChanged } = slice.actions
export const projectPreferencesReducer = slice.reducer

export const selectProjectPreferences = (state, projectId) => state.projectPreferences[projectId] ?? DEFAULT_PREFERENCES
