// The command that the Editor's Save commits. `parts` are `{ name, audio, fields }` in order.

import { replaceClipAudio } from '#src/project/commands/clips.js'
import { defineCommand } from '#src/project/defineCommand.js'
import { connectClips, insertClip, recordChainStart } from '#src/project/draftEdits.js'

const addChainedClips = defineCommand((draft, { parts }) => {
  connectClips(draft, parts.map((part) => insertClip(draft, part).id))
  recordChainStart(draft)
})

// If a collaborator has deleted the clip in the meantime, the edit is kept as new clips.
export function saveEditedParts (projectState, parameters) {
  if (!projectState.clips[parameters.clipId]) return addChainedClips(projectState, parameters)
  const [{ audio, fields }, ...followingParts] = parameters.parts
  return replaceClipAudio(projectState, { ...parameters, audio, fields, followingParts })
}
