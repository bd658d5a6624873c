// The user's settings. A stored value that is missing or invalid reads as its default.

import { createSlice } from '@reduxjs/toolkit'
import { tempoSchema } from '@riffatlas/functions/shared/entities.js'
import { z } from 'zod'

export const SETTINGS_KEY = 'settings'
export const MAX_CROSSFADE_MS = 500

export const settingsSchema = z.object({
  language: z.enum(['system', 'ja', 'en']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  metronomeOutput: z.enum(['speaker', 'earphones']).catch('earphones'),
  defaultBpm: tempoSchema.shape.bpm.catch(120),
  countInBarCount: z.int().min(0).max(2).catch(0),
  crossfadeMs: z.int().min(0).max(MAX_CROSSFADE_MS).catch(30),
  recordOnLaunch: z.boolean().catch(false),
  toolLayout: z.array(z.string()).nullable().catch(null),
  roundTripLatencyMsByRoute: z.record(z.string(), z.number()).catch({})
})

const slice = createSlice({
  name: 'settings',
  initialState: () => settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload: settings }) => settings
  }
})

export const { settingsChanged } = slice.actions
export const settingsReducer = slice.reducer
