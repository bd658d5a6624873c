// The user's settings. A stored value that is missing or invalid reads as its default.

import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

export const SETTINGS_KEY = 'settings'

export const settingsSchema = z.object({
  language: z.enum(['system', 'ja', 'en']).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  metronomeOutput: z.enum(['speaker', 'earphones']).catch('earphones'),
  defaultBpm: z.int().min(30).max(300).catch(120),
  countInBarCount: z.int().min(0).max(2).catch(0),
  crossfadeMs: z.int().min(0).max(500).catch(30),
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
