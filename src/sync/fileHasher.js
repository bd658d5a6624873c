// MD5 of a file. The file library hashes in the same serial queue that playback reads through and
// recording appends through, so a long file waits until neither is running.

import { createAbortError, throwIfAborted } from '#src/audio/abort.js'
import { isCapturing, selectTake } from '#src/store/recorder.js'

// Hashing this much takes a small part of the seconds that playback has buffered.
const MAX_IMMEDIATE_BYTE_COUNT = 16 * 1024 * 1024

function isAudioRunning (state) {
  const take = selectTake(state)
  return state.playback.status === 'playing' || (take !== null && isCapturing(take))
}

export function createFileHasher ({ files, store }) {
  function waitUntilAudioStops (signal) {
    return new Promise((resolve, reject) => {
      throwIfAborted(signal)
      const unsubscribe = store.subscribe(() => {
        if (isAudioRunning(store.getState())) return
        unsubscribe()
        resolve()
      })
      signal?.addEventListener('abort', () => {
        unsubscribe()
        reject(createAbortError())
      })
    })
  }

  return async function hashFile ({ path, byteCount, signal }) {
    if (byteCount > MAX_IMMEDIATE_BYTE_COUNT && isAudioRunning(store.getState())) await waitUntilAudioStops(signal)
    return files.hashMd5(path)
  }
}
