import { configureStore } from '@reduxjs/toolkit'

import { accountReducer } from './account.js'
import { clipboardReducer } from './clipboard.js'
import { editorReducer } from './editor.js'
import { historyReducer } from './history.js'
import { noticesReducer } from './notices.js'
import { playbackReducer } from './playback.js'
import { projectPreferencesReducer } from './projectPreferences.js'
import { projectsReducer } from './projects.js'
import { purchasesReducer } from './purchases.js'
import { recorderReducer } from './recorder.js'
import { searchReducer } from './search.js'
import { settingsReducer } from './settings.js'
import { syncReducer } from './sync.js'
import { transferReducer } from './transfer.js'

export function createStore () {
  return configureStore({
    reducer: {
      account: accountReducer,
      clipboard: clipboardReducer,
      editor: editorReducer,
      history: historyReducer,
      notices: noticesReducer,
      playback: playbackReducer,
      projectPreferences: projectPreferencesReducer,
      projects: projectsReducer,
      purchases: purchasesReducer,
      recorder: recorderReducer,
      search: searchReducer,
      settings: settingsReducer,
      sync: syncReducer,
      transfer: transferReducer
    },
    // The default development checks walk the whole state on every action, which a 1,000-clip project cannot afford.
    middleware: () => []
  })
}
