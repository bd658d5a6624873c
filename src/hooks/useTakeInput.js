// The values of the open take that change with every buffer or beat. They bypass the store, and
// only the small components that display them render again.

import { useEffect, useState } from 'react'

import { useServices } from './useServices.js'

const NO_INPUT = { frameCount: 0, amplitudes: [], firstBinIndex: 0, level: 0, heldLevel: 0, isClipping: false }

// Nothing renders in the background, where Android would queue every view update of a long take in memory.
function useForegroundValue (subscribe, getInitialValue) {
  const { appState } = useServices().platform
  const [value, setValue] = useState(getInitialValue)

  useEffect(() => {
    let publishDeferredValue = null
    let isInBackground = false
    const unsubscribeFromValues = subscribe((nextValue) => {
      if (isInBackground) publishDeferredValue = () => setValue(nextValue)
      else setValue(nextValue)
    })
    const unsubscribeFromAppState = appState.subscribe((state) => {
      isInBackground = state === 'background'
      publishDeferredValue?.()
      publishDeferredValue = null
    })
    return () => {
      unsubscribeFromValues()
      unsubscribeFromAppState()
    }
  }, [appState, subscribe])

  return value
}

export function useTakeInput () {
  const { recorder } = useServices()
  return useForegroundValue(recorder.subscribeToInput, () => recorder.getSession()?.getInput() ?? NO_INPUT)
}

/** `{ barNumber, beatNumber, remainingCountInBeatCount }` of the last click, or null while the metronome is stopped. */
export function useMetronomeBeat () {
  return useForegroundValue(useServices().recorder.subscribeToBeats, null)
}
