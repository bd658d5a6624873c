// The peaks of a range of an edit list, as `{ startFrame, framesPerBin, binCount, peaks }`.
// The previous result stays until the next arrives. One read runs at a time, and
// only the latest request waits behind it, so a fast gesture builds no backlog.

import { useEffect, useRef, useState } from 'react'

import { readEditListPeaks } from '#src/audio/editListPeaks.js'

import { useServices } from './useServices.js'

export function useEditListPeaks ({ segments, startFrame, framesPerBin, binCount }) {
  const { audioFiles } = useServices()
  const [result, setResult] = useState({ tile: null, error: null })
  const readingRef = useRef(Promise.resolve())

  useEffect(() => {
    let isLatest = true
    readingRef.current = readingRef.current.then(async () => {
      if (!isLatest) return
      const range = { startFrame, framesPerBin, binCount }
      try {
        setResult({ tile: { ...range, peaks: await readEditListPeaks({ audioFiles, segments, ...range }) }, error: null })
      } catch (error) {
        setResult({ tile: null, error })
      }
    })
    return () => { isLatest = false }
  }, [audioFiles, segments, startFrame, framesPerBin, binCount])

  return result
}
