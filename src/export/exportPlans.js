// Decides what each kind of export contains. The sheet describes a plan, and the export writes the same plan.
//
// A plan is `{ name, isArchive, entries, skippedClipIds }`. An entry is `{ path, timeline }`, with
// a path that has no extension. Entries with `isInMix` are rendered with one common gain.

import { createChainTimeline, createClipTimeline, createLayerTimeline, isAudioAvailable } from '#src/audio/projectTimelines.js'
import { isolateTrack } from '#src/audio/timeline.js'
import { getChainClipIds, isClipChained } from '#src/project/chain.js'
import { getProjectName } from '#src/project/names.js'
import { appendTempo, makeNamesUnique, prependOrder, toSafeName } from './fileNames.js'
import { getAudioByteCount } from './formats.js'

export const EXPORT_PRODUCT_ID = 'chain_export'
export const PAID_SCOPES = ['chain', 'layers', 'project']

// AAC's encoder delay would shift stems against each other.
export const getPlanFormat = ({ scope, format }) => scope === 'project' ? 'wav' : format

export const getPlanByteCount = ({ entries }, format) => entries.reduce((total, { timeline }) => total + getAudioByteCount({ timeline, format }), 0)

const getFileName = (name, t) => toSafeName(name, t('transfer.fileNames.untitled'))
const getProjectFileName = ({ projectState, t }) => getFileName(getProjectName(projectState.project, t), t)

export const listAudibleClipIds = ({ tracks }) => Object.keys(tracks).filter((clipId) => tracks[clipId].gain > 0)

// The recording itself, without gain and effects.
const createOriginalTimeline = (clip) => createClipTimeline({ clip: { ...clip, gainDb: 0, effects: null } })

// A mix has a tempo only if all of its clips that have one agree.
function getCommonTempo ({ clips }, timeline) {
  const tempos = listAudibleClipIds(timeline).map((clipId) => clips[clipId].tempo).filter(Boolean)
  return tempos.every(({ bpm }) => bpm === tempos[0].bpm) ? tempos[0] : null
}

function createFilePlan ({ name, timeline }) {
  const entries = listAudibleClipIds(timeline).length > 0 ? [{ path: name, timeline }] : []
  return { name, isArchive: false, entries, skippedClipIds: timeline.skippedClipIds }
}

function getMixName (context, { suffixKey, timeline }) {
  return appendTempo(`${getProjectFileName(context)} - ${context.t(suffixKey)}`, getCommonTempo(context.projectState, timeline))
}

// The clips of `leadingClipIds` in that order, and then the others from the oldest.
function listClips ({ projectState: { clips }, unavailableFilePaths }, leadingClipIds) {
  const clipIdsByAge = Object.values(clips).sort((first, second) => first.createdAt - second.createdAt).map(({ id }) => id)
  const orderedClips = [...new Set([...leadingClipIds, ...clipIdsByAge])].map((clipId) => clips[clipId])
  const isAvailable = (clip) => isAudioAvailable({ clip, unavailableFilePaths })
  return { clips: orderedClips.filter(isAvailable), skippedClipIds: orderedClips.filter((clip) => !isAvailable(clip)).map(({ id }) => id) }
}

function planClip ({ projectState, clipId, unavailableFilePaths, t }) {
  const clip = projectState.clips[clipId]
  return clip && createFilePlan({ name: getFileName(clip.name, t), timeline: createClipTimeline({ clip, unavailableFilePaths }) })
}

// The chain that holds the clip, and otherwise the main chain.
function planChain (context) {
  const { projectState, clipId } = context
  const timeline = createChainTimeline({ ...context, containedClipId: isClipChained(projectState.edges, clipId) ? clipId : null })
  return createFilePlan({ name: getMixName(context, { suffixKey: 'transfer.fileNames.chain', timeline }), timeline })
}

function planLayers (context) {
  if (!context.projectState.layerGroups[context.layerGroupId]) return null
  const timeline = createLayerTimeline({ ...context, groupId: context.layerGroupId })
  return createFilePlan({ name: getMixName(context, { suffixKey: 'transfer.fileNames.layers', timeline }), timeline })
}

function planProject (context) {
  const { projectState, t } = context
  const timeline = createChainTimeline(context)
  const stemClipIds = new Set(listAudibleClipIds(timeline))
  const { clips, skippedClipIds } = listClips(context, [...getChainClipIds(projectState), ...stemClipIds])
  const namedClips = clips.map((clip, index) =>
    ({ clip, name: prependOrder(appendTempo(getFileName(clip.name, t), clip.tempo), { index, count: clips.length }) }))

  const mixEntry = { role: 'mix', path: getMixName(context, { suffixKey: 'transfer.fileNames.mix', timeline }), timeline, isInMix: true }
  const stemEntries = namedClips
    .filter(({ clip }) => stemClipIds.has(clip.id))
    .map(({ clip, name }) => ({ role: 'stem', clipId: clip.id, path: `Stems/${name}`, timeline: isolateTrack(timeline, clip.id), isInMix: true }))
  const clipEntries = namedClips.map(({ clip, name }) => ({ role: 'clip', clipId: clip.id, path: `Clips/${name}`, timeline: createOriginalTimeline(clip) }))
  const entries = [...(stemEntries.length > 0 ? [mixEntry] : []), ...stemEntries, ...clipEntries]
  return { name: getProjectFileName(context), isArchive: true, entries, skippedClipIds }
}

function planZip (context) {
  const { clips, skippedClipIds } = listClips(context, [])
  const names = makeNamesUnique(clips.map((clip) => getFileName(clip.name, context.t)))
  const entries = clips.map((clip, index) => ({ path: names[index], timeline: createOriginalTimeline(clip) }))
  return { name: `${getProjectFileName(context)} - ${context.t('transfer.fileNames.audio')}`, isArchive: true, entries, skippedClipIds }
}

const PLANNER_BY_SCOPE = { clip: planClip, chain: planChain, layers: planLayers, project: planProject, zip: planZip }

export const EXPORT_SCOPES = Object.keys(PLANNER_BY_SCOPE)

/** Returns null if the scope's clip or group does not exist, and a plan without entries if nothing in it is audible. */
export function planExport ({ scope, projectState, clipId, layerGroupId, crossfadeMs, unavailableFilePaths = {}, t }) {
  if (!EXPORT_SCOPES.includes(scope)) throw new RangeError(`scope must be one of ${EXPORT_SCOPES.join(', ')}, got ${scope}`)
  return PLANNER_BY_SCOPE[scope]({ projectState, clipId, layerGroupId, crossfadeMs, unavailableFilePaths, t }) ?? null
}
