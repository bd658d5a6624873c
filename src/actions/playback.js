// Use cases of playback. A clip, a chain or a layer group plays as a source, whose timeline follows the store.

import { getWavByteCount } from '#src/audio/wav.js'
import { AppError } from '#src/errors.js'
import { getChainClipIds } from '#src/project/chain.js'
import { applyChanges } from '#src/project/projectState.js'
import { markAudioAvailable, markAudioUnavailable, playbackSourceChanged, selectIsAudioUnavailable } from '#src/store/playback.js'
import { createPreviewTimeline, selectSourceTimeline } from '#src/store/playbackTimelines.js'
import { selectProjectPreferences } from '#src/store/projectPreferences.js'
import { selectProjectState } from '#src/store/projects.js'
import { followPlaybackSource, publishPlaybackStatus, reportPlaybackFailures, showSkippedClips } from './playbackStore.js'
import { followAudioSession } from './playbackSession.js'
import { updateProjectPreferences } from './projects.js'

/** Connects the player to the store and to the system's audio session. Call it once, after launch. */
export function watchPlayback (services) {
  publishPlaybackStatus(services)
  followPlaybackSource(services)
  reportPlaybackFailures(services)
  followAudioSession(services)
}

function startSource (services, { source, startFrame = 0, fromClipId }) {
  const { store, player } = services
  const state = store.getState()
  const timeline = selectSourceTimeline(state, source)
  if (timeline.regions.length === 0) {
    const code = source.type === 'chain' && timeline.skippedClipIds.length === 0 ? 'player.noChain' : 'player.nothingToPlay'
    throw new AppError(code, `The ${source.type} source in project ${source.projectId} has no playable audio`)
  }
  showSkippedClips(services, { projectId: source.projectId, clipIds: timeline.skippedClipIds })
  store.dispatch(playbackSourceChanged(source))
  return player.play({
    timeline,
    startFrame: timeline.segments.find(({ clipId }) => clipId === fromClipId)?.startFrame ?? startFrame,
    isLooping: source.isLooping ?? selectProjectPreferences(state, source.projectId).isLoopEnabled
  })
}

// A loaded project is read from the store, because the library's queue may be busy with a commit.
const getProjectState = ({ store, library }, projectId) => selectProjectState(store.getState(), projectId) ?? library.loadProject(projectId)

/** isLooping overrides the project's Loop preference, here and in the other play actions. */
export async function playClip (services, { projectId, clipId, startFrame, isLooping }) {
  const { store, audioFiles, sync } = services
  const clip = (await getProjectState(services, projectId)).clips[clipId]
  sync.assertAudioAvailable({ projectId, clipIds: [clipId] })
  // The file may have been restored since it was flagged.
  if (clip && selectIsAudioUnavailable(store.getState(), clip)) {
    await audioFiles.assertAudioIsIntact(clip)
    store.dispatch(markAudioAvailable({ filePaths: [clip.filePath] }))
  }
  return startSource(services, { source: { type: 'clip', projectId, clipId, isLooping }, startFrame })
}

export async function playChain (services, { projectId, fromClipId, startFrame, isLooping }) {
  const projectState = await getProjectState(services, projectId)
  const isMainChain = !fromClipId || getChainClipIds(projectState).includes(fromClipId)
  return startSource(services, { source: { type: 'chain', projectId, clipId: isMainChain ? null : fromClipId, isLooping }, startFrame, fromClipId })
}

export async function playLayerGroup (services, { projectId, groupId, startFrame, isLooping }) {
  await getProjectState(services, projectId)
  return startSource(services, { source: { type: 'layers', projectId, groupId, isLooping }, startFrame })
}

export const pausePlayback = ({ player }) => player.pause()

export const stopPlayback = ({ player }) => player.stop()

export const seekPlayback = ({ player }, { positionFrame }) => player.seek(positionFrame)

export const togglePause = ({ player }) => player.getStatus() === 'playing' ? player.pause() : player.resume()

/** Pauses or resumes the clip if it is playing on its own, and otherwise starts it. */
export function toggleClip (services, parameters) {
  const { source } = services.store.getState().playback
  return source?.type === 'clip' && source.clipId === parameters.clipId ? togglePause(services) : playClip(services, parameters)
}

export const setLoop = (services, { projectId, isLooping }) =>
  updateProjectPreferences(services, { projectId, fields: { isLoopEnabled: isLooping } })

/** Plays a timeline that belongs to no project state. owner is 'editor' or 'recorder'. */
export function playTimeline ({ store, player }, { owner, ...options }) {
  store.dispatch(playbackSourceChanged({ type: 'timeline', owner }))
  return player.play(options)
}

export function updateTimeline ({ store, player }, { timeline, isLooping }) {
  if (store.getState().playback.source?.type === 'timeline') player.updateTimeline({ timeline, isLooping })
}

/**
 * Makes the playing source sound as if command had been committed, while a control is dragged.
 * Without a command, it returns to the stored state.
 */
export function previewCommand ({ store, player, clock, generateId }, { projectId, command, parameters }) {
  const state = store.getState()
  const { source } = state.playback
  if (source?.projectId !== projectId) return
  const projectState = selectProjectState(state, projectId)
  const changes = command?.(projectState, { ...parameters, now: clock.now(), generateId, purchases: state.purchases.byProductId })
  player.updateTimeline({ timeline: createPreviewTimeline({ state, source, projectState: changes ? applyChanges(projectState, changes) : projectState }) })
}

/** Flags the project's clips whose files are missing or truncated, from one directory listing. */
export async function checkProjectAudio ({ store, audioFiles }, { projectId }) {
  const projectState = selectProjectState(store.getState(), projectId)
  // In a shared project, synchronisation downloads the file of a clip that has a remoteKey.
  const clips = Object.values(projectState.clips).filter(({ remoteKey }) => !remoteKey || projectState.project.remoteId === null)
  const files = await audioFiles.listProjectAudio(projectId)
  const byteCountByFilePath = new Map(files.map(({ filePath, byteCount }) => [filePath, byteCount]))
  const filePaths = clips.filter((clip) => (byteCountByFilePath.get(clip.filePath) ?? 0) < getWavByteCount(clip)).map(({ filePath }) => filePath)
  if (filePaths.length > 0) store.dispatch(markAudioUnavailable({ filePaths }))
}
