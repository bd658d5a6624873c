// Renders a plan's entries as audio files in one directory. No file clips.

import { dbToGain } from '#src/audio/constants.js'
import { splitProgress } from '#src/audio/progress.js'
import { transcodeAudio } from '#src/audio/transcodeAudio.js'
import { renderTimeline } from '#src/player/renderTimeline.js'
import { AUDIO_FORMATS, getAudioByteCount } from './formats.js'

// A lossy decoder overshoots the peaks that its encoder was given.
const MAX_AAC_PEAK_AMPLITUDE = dbToGain(-1)

async function renderWav (services, { timeline, gain, toPath, onProgress, signal }) {
  const rendering = await renderTimeline(services, { timeline, gain, hasPeaks: false, onProgress, signal })
  try {
    await services.platform.files.move({ fromPath: rendering.audio.filePath, toPath })
  } finally {
    await services.audioFiles.removeAudio(rendering.audio.filePath)
  }
  return rendering.gain
}

async function renderWithAacHeadroom (services, options) {
  const { audio, gain } = await renderTimeline(services, options)
  if (audio.peakAmplitude <= MAX_AAC_PEAK_AMPLITUDE) return audio
  await services.audioFiles.removeAudio(audio.filePath)
  return (await renderTimeline(services, { ...options, gain: gain * MAX_AAC_PEAK_AMPLITUDE / audio.peakAmplitude })).audio
}

async function renderAac (services, { timeline, toPath, onProgress, signal }) {
  const { audioFiles, platform: { files } } = services
  const [onRenderProgress, onEncodeProgress] = splitProgress(onProgress, [1, 3])
  const audio = await renderWithAacHeadroom(services, { timeline, onProgress: onRenderProgress, signal })
  let encodedPath
  try {
    const expectedByteCount = getAudioByteCount({ timeline, format: 'aac' })
    encodedPath = await transcodeAudio(services, { path: audio.filePath, extension: 'm4a', expectedByteCount, onProgress: onEncodeProgress, signal })
    await files.move({ fromPath: encodedPath, toPath })
  } finally {
    await Promise.allSettled([audioFiles.removeAudio(audio.filePath), encodedPath && files.remove(encodedPath)])
  }
}

// Stems sum to the mix only under one gain. A stem can exceed full scale where the mix does not,
// so the files that were rendered before the gain was lowered are rendered again.
async function renderWithCommonGain (services, jobs) {
  let gain = 1
  let remainingJobs = jobs
  while (remainingJobs.length > 0) {
    const [job, ...laterJobs] = remainingJobs
    const renderedGain = await renderWav(services, { ...job, gain })
    remainingJobs = renderedGain === gain ? laterJobs : jobs.filter((otherJob) => otherJob !== job)
    gain = renderedGain
  }
}

export const getEntryPath = ({ directory, entry, format }) => `${directory}/${entry.path}.${AUDIO_FORMATS[format].extension}`

export async function renderEntries (services, { entries, format, directory, onProgress, signal }) {
  const progressCallbacks = splitProgress(onProgress, entries.map(({ timeline }) => getAudioByteCount({ timeline, format })))
  const jobs = entries.map((entry, index) => ({ ...entry, toPath: getEntryPath({ directory, entry, format }), onProgress: progressCallbacks[index], signal }))
  await renderWithCommonGain(services, jobs.filter(({ isInMix }) => isInMix))
  for (const job of jobs.filter(({ isInMix }) => !isInMix)) {
    await (format === 'aac' ? renderAac : renderWav)(services, job)
    job.onProgress(1)
  }
}
