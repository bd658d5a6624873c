// The text files of a whole-project export: project.json, and the lyrics in the order of the clips.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { getRenderedFrameCount } from '#src/audio/timeline.js'
import { getChainStartId } from '#src/project/chain.js'
import { getLayers } from '#src/project/layerGroups.js'
import { getProjectName } from '#src/project/names.js'

const DOCUMENT_VERSION = 1

const getWavPath = (entry) => entry ? `${entry.path}.wav` : null

function describeMix (mixEntry) {
  const { timeline } = mixEntry
  return {
    file: getWavPath(mixEntry),
    frameCount: getRenderedFrameCount(timeline),
    sections: timeline.segments.map(({ clipId, startFrame, endFrame }) => ({ clipId, startFrame, endFrame }))
  }
}

// Fields are listed one by one, so that account ids and device paths stay out of a file that is sent to others.
function describeClip (clip, { clipEntry, stemEntry }) {
  const { id, name, frameCount, channels, x, y, color, gainDb, effects, tempo, repeatCount, markerFrames, isFavorite, lyricsText } = clip
  const paths = { file: getWavPath(clipEntry), stemFile: getWavPath(stemEntry) }
  return { id, name, ...paths, frameCount, channels, x, y, color, gainDb, effects, tempo, repeatCount, markerFrames, isFavorite, lyricsText }
}

/** Returns `[{ path, text }]`. A clip whose audio was left out keeps its description and its lyrics. */
export function createProjectDocuments ({ projectState, plan, crossfadeMs, now, t }) {
  const indexEntries = (role) => new Map(plan.entries.filter((entry) => entry.role === role).map((entry) => [entry.clipId, entry]))
  const clipEntries = indexEntries('clip')
  const stemEntries = indexEntries('stem')
  const mixEntry = plan.entries.find(({ role }) => role === 'mix')
  const clips = [...clipEntries.keys(), ...plan.skippedClipIds].map((clipId) => projectState.clips[clipId])

  const description = {
    application: 'Riff Atlas',
    version: DOCUMENT_VERSION,
    name: getProjectName(projectState.project, t),
    exportedAt: new Date(now).toISOString(),
    sampleRate: SAMPLE_RATE,
    crossfadeMs,
    mix: mixEntry ? describeMix(mixEntry) : null,
    clips: clips.map((clip) => describeClip(clip, { clipEntry: clipEntries.get(clip.id), stemEntry: stemEntries.get(clip.id) })),
    chainStartClipId: getChainStartId(projectState),
    edges: Object.values(projectState.edges).map(({ fromClipId, toClipId }) => ({ fromClipId, toClipId })),
    layerGroups: Object.values(projectState.layerGroups).map((group) => ({ playsWithChain: group.playsWithChain, layers: getLayers(group) }))
  }
  const lyricsSections = clips
    .filter(({ lyricsText }) => lyricsText.trim() !== '')
    .map(({ name, repeatCount, lyricsText }) => `[${name}]${repeatCount > 1 ? ` x${repeatCount}` : ''}\n${lyricsText.trimEnd()}\n`)

  return [
    { path: 'project.json', text: `${JSON.stringify(description, null, 2)}\n` },
    ...(lyricsSections.length > 0 ? [{ path: 'Lyrics.txt', text: lyricsSections.join('\n') }] : [])
  ]
}
