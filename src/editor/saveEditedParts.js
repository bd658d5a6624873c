// The command that the Editor's Save commits. `parts` are `{ name, audio, fields }` in order, and
// `savedVersion` is the `{ filePath, markerFrames }` that the clip had when the Editor opened it.

import { pickFields } from '@riffatlas/functions/shared/syncProtocol.js'
import isEqual from 'fast-deep-equal'

import { replaceClipAudio } from '#src/project/commands/clips.js'
import { defineCommand } from '#src/project/defineCommand.js'
import { connectClips, insertClip, recordChainStart } from '#src/project/draftEdits.js'

export const isClipAtVersion = (clip, { filePath, markerFrames }) => clip?.filePath === filePath && isEqual(clip.markerFrames, markerFrames)

const addChainedClips = defineCommand((draft, { clipId, parts }) => {
  // The record of a deleted clip is gone once it has been removed from Recently Deleted.
  const originalClip = draft.find('clip', clipId)
  const inheritedFields = originalClip && pickFields(originalClip, ['color', 'gainDb', 'effects', 'lyricsText'])
  const clipIds = []
  for (const part of parts) {
    const fields = { ...inheritedFields, ...part.fields }
    clipIds.push(insertClip(draft, { ...part, fields, besideClipId: clipIds.at(-1) ?? clipId }).id)
  }
  connectClips(draft, clipIds)
  recordChainStart(draft)
})

// If a collaborator has changed or deleted the clip in the meantime, their change stands and the edit becomes new clips.
export function saveEditedParts (projectState, parameters) {
  if (!isClipAtVersion(projectState.clips[parameters.clipId], parameters.savedVersion)) return addChainedClips(projectState, parameters)
  const [{ audio, fields }, ...followingParts] = parameters.parts
  return replaceClipAudio(projectState, { ...parameters, audio, fields, followingParts })
}
