// Creates projects and clips with synthesised audio through the app's own services.
import { createProject } from '#src/actions/projects.js'
import { msToFrames, SAMPLE_RATE } from '#src/audio/constants.js'
import { convertToInt16 } from '#src/audio/samples.js'
import { chainClipsInOrder } from '#src/project/commands/chain.js'
import { addClip } from '#src/project/commands/clips.js'
import { layerClips } from '#src/project/commands/layers.js'

const CHUNK_FRAME_COUNT = 5 * SAMPLE_RATE

export async function seedProject (services, { name = 'Project' } = {}) {
  const projectId = await createProject(services, { name })
  await services.library.loadProject(projectId)
  return projectId
}

// Writes a temporary file and resolves with its descriptor. getSample(frame, channel) returns -1 to 1; the default is a sine wave.
export async function seedAudio ({ audioFiles }, {
  durationMs = 1000,
  frameCount = msToFrames(durationMs),
  channels = 1,
  frequencyHz = 440,
  amplitude = 0.5,
  getSample = (frame) => amplitude * Math.sin(2 * Math.PI * frequencyHz * frame / SAMPLE_RATE)
} = {}) {
  const writer = await audioFiles.createWriter({ channels })
  for (let startFrame = 0; startFrame < frameCount; startFrame += CHUNK_FRAME_COUNT) {
    const samples = new Float32Array(Math.min(CHUNK_FRAME_COUNT, frameCount - startFrame) * channels)
    for (let index = 0; index < samples.length; index++) samples[index] = getSample(startFrame + Math.floor(index / channels), index % channels)
    await writer.appendSamples(convertToInt16(samples))
  }
  return writer.finish()
}

// Resolves with the clip. `fields` are other clip fields; the remaining parameters are those of seedAudio.
export async function seedClip (services, { projectId, name = 'Clip', x, y, fields, ...audioOptions }) {
  const { audioFiles, library, generateId } = services
  await library.loadProject(projectId)
  const audio = await audioFiles.moveIntoProject({ audio: await seedAudio(services, audioOptions), projectId })
  const clipId = generateId()
  const position = x === undefined ? {} : { x, y: y ?? 0 }
  await library.commitChanges({ projectId, command: addClip, parameters: { clipId, name, audio, fields: { ...position, ...fields } }, isUndoable: false })
  return (await library.loadProject(projectId)).clips[clipId]
}

export function seedChain ({ library }, { projectId, clipIds }) {
  return library.commitChanges({ projectId, command: chainClipsInOrder, parameters: { clipIds }, isUndoable: false })
}

export function seedLayerGroup ({ library }, { projectId, clipIds: [targetClipId, ...clipIds] }) {
  return library.commitChanges({ projectId, command: layerClips, parameters: { targetClipId, clipIds }, isUndoable: false })
}
