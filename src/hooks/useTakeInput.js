// The values of the open take that change with every buffer or beat. They bypass the store, and
// only the small components that display them render again.

import { useEffect, useState } from 'react'

import { useServices } from './useServices.js'

const NO_INPUT = { frameCount: 0, amplitudes: [], firstBinIndex: 0, level: 0, heldLevel: 0, isClipping: false }

export function useTakeInput () {
  const { recorder } = useServices()
  const [input, setInput] = useState(() => recorder.getSession()?.getInput() ?? NO_INPUT)
  useEffect(() => recorder.subscribeToInput(setInput), [recorder])
  return input
}

/** `{ barNumber, beatNumber, remainingCountInBeatCount }` of the last click, or null while the metronome is stopped. */
export function useMetronomeBeat () {
  const { recorder } = useServices()
  const [beat, setBeat] = useState(null)
  useEffect(() => recorder.subscribeToBeats(setBeat), [recorder])
  return beat
}
