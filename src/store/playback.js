// What is playing. watchPlayback writes the player's status here; it changes at most once per clip.
// The position is not here: read it with usePlayhead or player.getPositionFrame.

import { createSlice } from '@reduxjs/toolkit'

import { isAudioAvailable } from '#src/audio/projectTimelines.js'

export const IDLE_STATUS = {
  status: 'idle',
  frameCount: 0,
  isLooping: false,
  currentClipId: null,
  previousClipId: null,
  segmentFrame: 0,
  soundingClipIds: []
}

const slice = createSlice({
  name: 'playback',
  initialState: { ...IDLE_STATUS, source: null, soloClipIds: [], bypassedClipId: null, unavailableFilePaths: {} },
  reducers: {
    playbackSourceChanged (state, { payload: source }) {
      state.source = source
    },
    playbackStatusChanged (state, { payload: status }) {
      Object.assign(state, status)
      if (status.status === 'idle') state.source = null
    },
    soloClipIdsChanged (state, { payload: clipIds }) {
      state.soloClipIds = clipIds
    },
    bypassedClipChanged (state, { payload: clipId }) {
      state.bypassedClipId = clipId
    },
    markAudioUnavailable (state, { payload: { filePaths } }) {
      for (const filePath of filePaths) state.unavailableFilePaths[filePath] = true
    },
    markAudioAvailable (state, { payload: { filePaths } }) {
      for (const filePath of filePaths) delete state.unavailableFilePaths[filePath]
    }
  }
})

export const {
  playbackSourceChanged, playbackStatusChanged, soloClipIdsChanged, bypassedClipChanged, markAudioUnavailable, markAudioAvailable
} = slice.actions
export const playbackReducer = slice.reducer

export const selectIsClipSounding = (state, clipId) => state.playback.soundingClipIds.includes(clipId)

export const selectIsAudioUnavailable = (state, clip) =>
  !isAudioAvailable({ clip, unavailableFilePaths: state.playback.unavailableFilePaths })
