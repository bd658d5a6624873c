// Connects playback to the system: audio focus, interruptions, unplugged earphones and the lock screen.
// On Android, the notification is also what keeps playback running while the screen is locked.

import isEqual from 'fast-deep-equal'

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { formatPlaybackTitle, listTitleClips } from '#src/player/playbackStatus.js'
import { getProjectName } from '#src/project/names.js'
import { selectProjectState } from '#src/store/projects.js'

// The lock screen extrapolates the position, so it is told again only after a seek or a loop.
const MAX_POSITION_DRIFT_SECONDS = 1

// Playback goes on without its notification or its route check; the next status change repeats the call.
const ignoreFailure = () => {}

function getNotificationContent ({ store, i18n }) {
  const state = store.getState()
  const { status, source, currentClipId, frameCount } = state.playback
  const projectState = source?.projectId && selectProjectState(state, source.projectId)
  if (!projectState) return null
  return {
    title: formatPlaybackTitle(listTitleClips({ projectState, source, currentClipId })),
    artist: getProjectName(projectState.project, i18n.t.bind(i18n)),
    isPlaying: status === 'playing',
    durationSeconds: frameCount / SAMPLE_RATE
  }
}

function createNotificationUpdater (services) {
  const { platform: { audioSession }, player, clock } = services
  let shown = { content: null }

  return function updateNotification () {
    const content = getNotificationContent(services)
    if (content === null) {
      if (shown.content !== null) audioSession.hidePlaybackNotification().catch(ignoreFailure)
      shown = { content }
      return
    }
    const elapsedSeconds = player.getPositionFrame() / SAMPLE_RATE
    const expectedSeconds = shown.elapsedSeconds + (content.isPlaying ? (clock.now() - shown.shownAt) / 1000 : 0)
    if (isEqual(content, shown.content) && Math.abs(elapsedSeconds - expectedSeconds) < MAX_POSITION_DRIFT_SECONDS) return
    shown = { content, elapsedSeconds, shownAt: clock.now() }
    audioSession.showPlaybackNotification({ ...content, elapsedSeconds }).catch(ignoreFailure)
  }
}

export function followAudioSession (services) {
  const { platform: { audioSession }, player, store } = services
  const updateNotification = createNotificationUpdater(services)
  const refreshRoute = () => audioSession.refreshRoute().catch(ignoreFailure)
  let hasSession = false

  // The recorder handles the session of an overdub's backing, together with its take.
  const isPlayingAlone = () => player.getStatus() === 'playing' && store.getState().playback.source?.owner !== 'recorder'

  player.subscribe('change', () => {
    const needsSession = isPlayingAlone()
    if (needsSession && !hasSession) {
      audioSession.beginPlayback()
      refreshRoute()
    }
    if (!needsSession && hasSession) audioSession.endPlayback()
    hasSession = needsSession
    updateNotification()
  })
  // Android emits no route event, so the route is polled.
  player.subscribe('progress', () => {
    if (hasSession) refreshRoute()
  })

  audioSession.subscribeToInterruptions(() => {
    if (isPlayingAlone()) player.pause()
  })
  audioSession.subscribeToRouteChanges(({ route, previousRoute }) => {
    if (isPlayingAlone() && previousRoute.hasEarphones && !route.hasEarphones) player.pause()
  })
  const handlersByControl = { play: player.resume, pause: player.pause, stop: player.stop }
  audioSession.subscribeToPlaybackControls((control) => handlersByControl[control]())
}
