// The playback position as shared values. The UI thread animates them between the player's reports,
// which arrive at least once a second, so a moving playhead renders nothing in React.

import { useEffect } from 'react'
import { Easing, ReduceMotion, cancelAnimation, useSharedValue, withTiming } from 'react-native-reanimated'

import { SAMPLE_RATE, framesToMs } from '#src/audio/constants.js'
import { getRegionEndFrame } from '#src/audio/timeline.js'
import { useServices } from './useServices.js'

const MAX_EXTRAPOLATION_FRAME_COUNT = 2 * SAMPLE_RATE

// getRange returns { startFrame, endFrame, scale } or null. The value is (position - startFrame) * scale, within the range.
function usePosition (getRange, trackId) {
  const { player } = useServices()
  const position = useSharedValue(0)

  useEffect(() => {
    function synchronize () {
      const timeline = player.getTimeline()
      const positionFrame = player.getPositionFrame()
      const range = timeline && getRange({ timeline, positionFrame, trackId })
      cancelAnimation(position)
      if (!range) return position.set(0)

      const toValue = (frame) => (frame - range.startFrame) * range.scale
      position.set(toValue(positionFrame))
      if (player.getStatus() !== 'playing') return
      const targetFrame = Math.min(positionFrame + MAX_EXTRAPOLATION_FRAME_COUNT, range.endFrame)
      const timing = { duration: framesToMs(targetFrame - positionFrame), easing: Easing.linear, reduceMotion: ReduceMotion.Never }
      position.set(withTiming(toValue(targetFrame), timing))
    }

    synchronize()
    const unsubscribe = player.subscribe('change', synchronize)
    return () => {
      unsubscribe()
      cancelAnimation(position)
    }
  }, [player, position, getRange, trackId])

  return position
}

const getTimelineRange = ({ timeline }) => ({ startFrame: 0, endFrame: timeline.frameCount, scale: 1 })

function getClipRange ({ timeline, positionFrame, trackId }) {
  const region = timeline.regions
    .filter((region) => region.trackId === trackId && region.startFrame <= positionFrame && positionFrame <= getRegionEndFrame(region))
    .pop()
  return region ? { startFrame: region.startFrame, endFrame: getRegionEndFrame(region), scale: 1 / region.frameCount } : null
}

/** Returns a shared value with the timeline position in frames; 0 when idle. */
export const usePlayhead = () => usePosition(getTimelineRange)

/** Returns a shared value with the progress through the clip, from 0 to 1; 0 when the clip is not sounding. */
export const useClipProgress = (clipId) => usePosition(getClipRange, clipId)
