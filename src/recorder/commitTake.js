// Turns a take into a clip: a new one, the new audio of an existing one, or a layer. When the clip
// that it was recorded for has been deleted, the take becomes a new clip.

import { addClip, replaceClipAudio } from '#src/project/commands/clips.js'
import { addLayer } from '#src/project/commands/layers.js'
import { getNextTakeNumber } from '#src/project/names.js'

export const getTakeName = ({ projectState, i18n }) => i18n.t('recorder.takeName', { number: getNextTakeNumber(projectState) })

function getClipFields ({ record: { tempo, markerFrames }, audio }) {
  return {
    tempo: tempo?.downbeatFrame < audio.frameCount ? tempo : null,
    markerFrames: markerFrames.filter((frame) => frame <= audio.frameCount)
  }
}

/** The project must be loaded. Resolves with `{ projectId, clipId }`. */
export async function commitTake ({ library, i18n, generateId }, { storage, projectId }) {
  let clipId

  function addTake (projectState, { record, audio, ...context }) {
    const { replaceClipId, layerClipId, layerOffsetFrame } = record
    const isReplacing = Boolean(projectState.clips[replaceClipId])
    clipId = isReplacing ? replaceClipId : generateId()
    const parameters = { ...context, generateId, clipId, audio, fields: getClipFields({ record, audio }) }
    if (isReplacing) return replaceClipAudio(projectState, parameters)

    const name = getTakeName({ projectState, i18n })
    if (!projectState.clips[layerClipId]) return addClip(projectState, { ...parameters, name })
    return addLayer(projectState, { ...parameters, name, targetClipId: layerClipId, offsetFrame: layerOffsetFrame })
  }

  await storage.save({
    projectId,
    commitAudio: ({ audio, record, records }) => library.commitChanges({ projectId, command: addTake, parameters: { audio, record }, records })
  })
  return { projectId, clipId }
}
