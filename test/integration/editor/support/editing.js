// Opens a clip in the Editor through its actions, and reads audio straight from disk.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { seedClip, seedProject } from '#dev/seed.js'
import { openClipEditor } from '#src/actions/editor.js'
import { selectRange } from '#src/actions/editorPreview.js'
import { applyTool } from '#src/actions/editorTools.js'
import { selectProjectState } from '#src/store/projects.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

// Deterministic noise from -0.4 to 0.4, so that a shift by one frame changes every sample.
export const getNoiseSample = (frame, channel = 0) => 0.4 * Math.sin((frame + 1) ** 2 * 0.37 + channel)

export function readStoredSamples (device, { filePath }) {
  return new Int16Array(new Uint8Array(readFileSync(join(device.documentsDirectory, filePath)).subarray(44)).buffer)
}

// The first index at which two arrays differ, or -1. A failed comparison of whole arrays is too slow to print.
export function findFirstDifference (samples, expectedSamples) {
  const index = expectedSamples.findIndex((sample, index) => sample !== samples[index])
  return index === -1 && samples.length !== expectedSamples.length ? expectedSamples.length : index
}

export function getLargestStep (samples) {
  return samples.reduce((largest, sample, index) => index === 0 ? 0 : Math.max(largest, Math.abs(sample - samples[index - 1])), 0)
}

export const getProjectState = (services, projectId) => selectProjectState(services.store.getState(), projectId)

export async function openSeededClip (clipOptions) {
  const device = await createTestDevice()
  const services = await device.launch()
  const projectId = await seedProject(services)
  const clip = await seedClip(services, { projectId, name: 'Riff', getSample: getNoiseSample, ...clipOptions })
  await openClipEditor(services, { projectId, clipId: clip.id })
  return {
    device,
    services,
    projectId,
    clip,
    getClip: () => getProjectState(services, projectId).clips[clip.id],
    readClipSamples: () => readStoredSamples(device, getProjectState(services, projectId).clips[clip.id])
  }
}

export async function applyToRange (services, toolId, startFrame, endFrame) {
  await selectRange(services, { startFrame, endFrame })
  await applyTool(services, { toolId })
}
