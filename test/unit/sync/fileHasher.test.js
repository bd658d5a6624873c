import { configureStore } from '@reduxjs/toolkit'

import { createFileHasher } from '#src/sync/fileHasher.js'

const LONG_FILE = { path: 'long.wav', byteCount: 100e6 }

function createHasher (initialState) {
  const idleState = { playback: { status: 'idle' }, recorder: { take: null } }
  const store = configureStore({ reducer: (state = { ...idleState, ...initialState }, { type }) => type === 'stop' ? idleState : state })
  const hashedPaths = []
  const hashFile = createFileHasher({ store, files: { hashMd5: async (path) => hashedPaths.push(path) } })
  return { hashFile, hashedPaths, stopAudio: () => store.dispatch({ type: 'stop' }) }
}

test.each([
  ['playback', { playback: { status: 'playing' } }],
  ['recording', { recorder: { take: { status: 'recording' } } }]
])('only a short file is hashed before %s stops', async (_, state) => {
  const { hashFile, hashedPaths, stopAudio } = createHasher(state)
  const longDigest = hashFile(LONG_FILE)
  await hashFile({ path: 'short.wav', byteCount: 1e6 })
  stopAudio()
  await longDigest
  expect(hashedPaths).toEqual(['short.wav', 'long.wav'])
})

test('an abort ends the wait', async () => {
  const { hashFile } = createHasher({ playback: { status: 'playing' } })
  const controller = new AbortController()
  const digest = hashFile({ ...LONG_FILE, signal: controller.signal })
  controller.abort()
  await expect(digest).rejects.toMatchObject({ name: 'AbortError' })
})
