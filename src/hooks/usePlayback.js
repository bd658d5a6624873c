// Playback as screens see it.

import { useEffect, useState } from 'react'

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { useServices } from './useServices.js'

const CLOCK_INTERVAL_MS = 100

/** Stops whatever is playing when the calling page closes, except an overdub's backing, which the recorder owns. */
export function useStopPlaybackOnUnmount () {
  const { player, store } = useServices()
  useEffect(() => () => {
    if (store.getState().playback.source?.owner !== 'recorder') player.stop()
  }, [player, store])
}

/** Returns the position in frames, rounded down to a whole second, so that a clock renders once a second. */
export function usePositionClock () {
  const { player } = useServices()
  const [positionFrame, setPositionFrame] = useState(0)

  useEffect(() => {
    let timerId
    function update () {
      clearTimeout(timerId)
      setPositionFrame(Math.floor(player.getPositionFrame() / SAMPLE_RATE) * SAMPLE_RATE)
      if (player.getStatus() === 'playing') timerId = setTimeout(update, CLOCK_INTERVAL_MS)
    }
    update()
    const unsubscribe = player.subscribe('change', update)
    return () => {
      unsubscribe()
      clearTimeout(timerId)
    }
  }, [player])

  return positionFrame
}
