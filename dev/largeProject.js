// A project with any number of chained clips, for measuring and showing a large map. The clips share one audio file.
import { CLIP_COLORS } from '@riffatlas/functions/shared/entities.js'

import { layoutChains } from '#src/project/commands/layout.js'
import { createClip } from '#src/project/createEntities.js'
import { defineCommand } from '#src/project/defineCommand.js'

import { seedAudio, seedChain, seedProject } from './seed.js'

const addNumberedClips = defineCommand((draft, { clipIds, audio }) => {
  clipIds.forEach((id, index) => {
    const color = CLIP_COLORS[index % CLIP_COLORS.length]
    draft.create('clip', createClip({ id, projectId: draft.projectId, now: draft.now + index, audio, name: `Take ${index + 1}`, x: 0, y: 0, color }))
  })
})

// Resolves with { projectId, clipIds }.
export async function seedLargeProject (services, { clipCount }) {
  const { audioFiles, library, generateId } = services
  const projectId = await seedProject(services, { name: `${clipCount} takes` })
  const getSample = (frame) => 0.5 * Math.sin(frame / 20) * Math.exp(-(frame % 24000) / 9000)
  const audio = await audioFiles.moveIntoProject({ audio: await seedAudio(services, { durationMs: 2000, getSample }), projectId })
  const clipIds = Array.from({ length: clipCount }, () => generateId())
  await library.commitChanges({ projectId, command: addNumberedClips, parameters: { clipIds, audio }, isUndoable: false })
  await seedChain(services, { projectId, clipIds })
  await library.commitChanges({ projectId, command: layoutChains, parameters: {}, isUndoable: false })
  return { projectId, clipIds }
}
