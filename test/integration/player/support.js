// Fixtures and sample measurements for the player's tests.

import { seedChain, seedClip, seedLayerGroup, seedProject } from '#dev/seed.js'
import { SAMPLE_RATE } from '#src/audio/constants.js'
import { NEUTRAL_EFFECTS } from '#src/audio/effects.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

// Each entry of clipOptions holds the parameters of seedClip. Clips are named A, B, C and so on.
export async function createProjectApp ({ clipOptions, isChained = false, isLayered = false, state }) {
  const device = await createTestDevice({ state })
  const services = await device.launch()
  const projectId = await seedProject(services, { name: 'Song' })
  const clips = []
  for (const [index, options] of clipOptions.entries()) {
    clips.push(await seedClip(services, { projectId, name: String.fromCharCode(65 + index), ...options }))
  }
  const clipIds = clips.map(({ id }) => id)
  if (isChained) await seedChain(services, { projectId, clipIds })
  if (isLayered) await seedLayerGroup(services, { projectId, clipIds })

  const getProjectState = () => services.store.getState().projects.byId[projectId]
  return {
    device,
    services,
    projectId,
    clips,
    clipIds,
    groupId: Object.keys(getProjectState().layerGroups)[0],
    controls: device.modules.loadAudioApi().controls,
    getProjectState,
    getPlayback: () => services.store.getState().playback,
    getNotice: () => services.store.getState().notices.current,
    commit: (command, parameters) => services.library.commitChanges({ projectId, command, parameters })
  }
}

export const createEffects = (fields) => ({ ...NEUTRAL_EFFECTS, ...fields })

export const createConstant = (value) => () => value

export const createImpulse = (impulseFrame, value = 0.25) => (frame) => frame === impulseFrame ? value : 0

// Deterministic white noise: the same frame and channel always give the same value.
export const createNoise = (amplitude) => (frame, channel) =>
  amplitude * (2 * (Math.abs(Math.sin(frame * 12.9898 + channel * 78.233) * 43758.5453) % 1) - 1)

export const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

export const getLargestStep = (samples) => getPeak(samples.subarray(1).map((sample, index) => sample - samples[index]))

export const getLargestDifference = (samples, otherSamples) => getPeak(Float64Array.from(samples, (sample, index) => sample - otherSamples[index]))

export const getRms = (samples) => Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)

// A sample is audible if it is not zero in 16 bits.
export const isAudible = (sample) => Math.abs(sample) >= 0.5 / 32767

export const getLastAudibleFrame = (samples) => samples.findLastIndex(isAudible)

export const listAudibleFrames = (samples) => [...samples.keys()].filter((frame) => isAudible(samples[frame]))

export const sliceSeconds = (samples, startSeconds, endSeconds) =>
  samples.subarray(Math.round(startSeconds * SAMPLE_RATE), Math.round(endSeconds * SAMPLE_RATE))

export function measureFrequencyHz (samples) {
  const crossingCount = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length
  return Math.round(crossingCount * SAMPLE_RATE / samples.length / 10) * 10
}

// The amplitude of one frequency component.
export function measureAmplitude (samples, frequencyHz) {
  const omega = 2 * Math.PI * frequencyHz / SAMPLE_RATE
  const correlate = (wave) => samples.reduce((sum, sample, frame) => sum + sample * wave(omega * frame), 0)
  return 2 * Math.hypot(correlate(Math.sin), correlate(Math.cos)) / samples.length
}

export const quantize = (samples) => Int16Array.from(samples, (sample) => Math.sign(sample) * Math.round(Math.abs(sample) * 32767))

// Resolves with one Int16Array per channel.
export async function readChannels ({ services }, audio) {
  const samples = await services.audioFiles.readSamples({ audio, startFrame: 0, frameCount: audio.frameCount })
  return Array.from({ length: audio.channels }, (_, channel) =>
    Int16Array.from({ length: audio.frameCount }, (_, frame) => samples[frame * audio.channels + channel]))
}
