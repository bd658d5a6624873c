// The metronome of one take: holds the live audio context, and mutes the click whenever it is
// set to earphones only and none are connected.

import { startMetronome } from './metronome.js'

export const isClickMuted = ({ metronomeOutput, hasEarphones }) => metronomeOutput === 'earphones' && !hasEarphones

export function createClickTrack ({ services: { platform: { audioOutput, audioSession }, store }, onBeat }) {
  let lease = null
  let metronome = null
  let unsubscribeFromRoute = null

  const isMutedOn = ({ hasEarphones }) => isClickMuted({ metronomeOutput: store.getState().settings.metronomeOutput, hasEarphones })
  const applyRoute = (route) => metronome?.setMuted(isMutedOn(route))

  function stop () {
    if (!metronome) return
    metronome.stop()
    metronome = null
    onBeat(null)
  }

  function handleBeat (beat) {
    onBeat(beat)
    // Covers Android, which has no route event, and a change of the output setting.
    audioSession.refreshRoute().then(applyRoute)
  }

  return {
    async acquire () {
      if (lease) return
      audioSession.beginMetronome()
      lease = await audioOutput.acquireContext()
      unsubscribeFromRoute = audioSession.subscribeToRouteChanges(({ route }) => applyRoute(route))
    },

    /** Null while the context is not held. */
    getContextFrame: () => lease && audioOutput.getCurrentFrame(lease.context),

    start ({ route, ...schedule }) {
      stop()
      metronome = startMetronome({ audioOutput, context: lease.context, ...schedule, isMuted: isMutedOn(route), onBeat: handleBeat })
    },

    stop,

    release () {
      stop()
      unsubscribeFromRoute?.()
      lease?.release()
      lease = null
      unsubscribeFromRoute = null
      audioSession.endMetronome()
    }
  }
}
