// Home's search, which is still there when the user returns from a result.

import { createSlice } from '@reduxjs/toolkit'

const EMPTY_SEARCH = { query: '', isFavoritesOnly: false }

const slice = createSlice({
  name: 'search',
  initialState: EMPTY_SEARCH,
  reducers: {
    searchChanged: (state, { payload: search }) => search,
    searchCleared: () => EMPTY_SEARCH
  }
})

export const { searchChanged, searchCleared } = slice.actions
export const searchReducer = slice.reducer
