// Keeps the player and the store in step: status flows into the store, and commits flow into the timeline.

import isEqual from 'fast-deep-equal'

import { describePosition } from '#src/player/playbackStatus.js'
import { showNotice } from '#src/store/notices.js'
import { IDLE_STATUS, markAudioUnavailable, playbackStatusChanged } from '#src/store/playback.js'
import { selectSourceTimeline } from '#src/store/playbackTimelines.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'

function getPlayerStatus (player) {
  const timeline = player.getTimeline()
  if (timeline === null) return IDLE_STATUS
  return {
    status: player.getStatus(),
    frameCount: timeline.frameCount,
    isLooping: player.getIsLooping(),
    ...describePosition({ timeline, positionFrame: player.getPositionFrame() })
  }
}

export function publishPlaybackStatus ({ store, player }) {
  let publishedStatus = IDLE_STATUS
  player.subscribe('change', () => {
    const status = getPlayerStatus(player)
    if (isEqual(status, publishedStatus)) return
    publishedStatus = status
    store.dispatch(playbackStatusChanged(status))
  })
}

// Any change that affects the source reaches the player here: a commit, Loop, solo, the crossfade setting, a bad file.
export function followPlaybackSource ({ store, player }) {
  let followed = {}
  store.subscribe(() => {
    const state = store.getState()
    const { source } = state.playback
    const previous = followed
    followed = source?.projectId
      ? {
          source,
          timeline: selectSourceTimeline(state, source),
          isLooping: source.isLooping ?? selectProjectPreferences(state, source.projectId).isLoopEnabled
        }
      : {}
    // A new source is started by the action that set it.
    if (followed.source !== previous.source) return
    const { timeline, isLooping } = followed
    if (timeline !== previous.timeline || isLooping !== previous.isLooping) player.updateTimeline({ timeline, isLooping })
  })
}

export function showSkippedClips ({ store }, { projectId, clipIds }) {
  if (clipIds.length === 0) return
  const { name } = selectProjectState(store.getState(), projectId).clips[clipIds[0]]
  store.dispatch(showNotice({ messageKey: 'player.skippedClips', values: { name, count: clipIds.length } }))
}

export function reportPlaybackFailures (services) {
  const { store, player } = services
  const showFailure = () => store.dispatch(showNotice({ messageKey: 'player.errors.playbackFailed' }))

  player.subscribe('unavailableAudio', (filePath) => {
    const { source } = store.getState().playback
    if (source.type === 'timeline') {
      player.stop()
      store.dispatch(showNotice({ messageKey: 'player.errors.nothingToPlay' }))
      return
    }
    const clips = Object.values(selectProjectState(store.getState(), source.projectId).clips)
    showSkippedClips(services, { projectId: source.projectId, clipIds: clips.filter((clip) => clip.filePath === filePath).map(({ id }) => id) })
    store.dispatch(markAudioUnavailable({ filePaths: [filePath] }))
  })
  player.subscribe('error', showFailure)
}
