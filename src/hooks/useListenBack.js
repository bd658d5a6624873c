// Playback of the paused take: its position, and the commands that start, pause and move it.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { stopPlayback } from '#src/actions/playback.js'
import { LISTEN_BACK_OWNER, playTake } from '#src/actions/recording.js'

import { useRunAction } from './useRunAction.js'
import { useServices } from './useServices.js'

const POSITION_INTERVAL_MS = 70

const selectStatus = ({ playback }) => playback.source?.owner === LISTEN_BACK_OWNER ? playback.status : 'idle'

/** `positionFrame` is null until the user plays or seeks, and again after the take has played to its end. */
export function useListenBack ({ frameCount }) {
  const { player } = useServices()
  const runAction = useRunAction()
  const status = useSelector(selectStatus)
  const [positionFrame, setPositionFrame] = useState(null)
  const isPlaying = status === 'playing'

  useEffect(() => {
    if (!isPlaying) return
    const timer = setInterval(() => setPositionFrame(player.getPositionFrame()), POSITION_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [player, isPlaying])

  useEffect(() => {
    if (status === 'idle') setPositionFrame(null)
  }, [status])

  useEffect(() => () => {
    runAction((services) => selectStatus(services.store.getState()) === 'idle' || stopPlayback(services))
  }, [runAction])

  const play = (startFrame) => runAction(playTake, { startFrame: startFrame < frameCount ? Math.round(startFrame) : 0 })

  function seek (frame) {
    setPositionFrame(frame)
    if (isPlaying) return play(frame)
  }

  return { isPlaying, positionFrame, play: () => play(positionFrame ?? 0), seek }
}
