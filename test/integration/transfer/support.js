// Fixtures for import and export, and independent readers of what they produce.

import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, relative } from 'node:path'

import { unzipSync } from 'fflate'

import { exportAudio } from '#src/actions/exporting.js'
import { importFiles } from '#src/actions/importing.js'
import { buyProduct } from '#src/actions/purchases.js'
import { createProjectApp } from '#test/integration/player/support.js'

const runProgram = (name, args) => execFileSync(name, ['-v', 'error', ...args], { maxBuffer: 256 * 1024 * 1024 })

export const createImportApp = (state) => createProjectApp({ clipOptions: [], state })

export function getFixturePath ({ device }, name) {
  mkdirSync(join(device.directory, 'Picked'), { recursive: true })
  return join(device.directory, 'Picked', name)
}

export function writeFixture (app, name, bytes) {
  writeFileSync(getFixturePath(app, name), bytes)
  return getFixturePath(app, name)
}

export const createToneInput = (durationSeconds = 1) => ['-f', 'lavfi', '-i', `aevalsrc=0.5*sin(2*PI*440*t):s=44100:d=${durationSeconds}`]
export const VIDEO_INPUT = ['-f', 'lavfi', '-i', 'color=s=32x32:r=5:d=2']

// `options` are ffmpeg's output options, separated by spaces.
export function encodeFixture (app, { name, inputs = createToneInput(), options = '' }) {
  runProgram('ffmpeg', [...inputs, ...options.split(' ').filter(Boolean), '-y', getFixturePath(app, name)])
  return getFixturePath(app, name)
}

// Resolves with the new clips, and the failures as [fileName, error name].
export async function importPaths (app, paths) {
  app.device.pickedFilePaths = paths
  const { clipIds, failures } = await importFiles(app.services, { projectId: app.projectId })
  return {
    clips: clipIds.map((clipId) => app.getProjectState().clips[clipId]),
    failures: failures.map(({ fileName, messageKey }) => [fileName, messageKey.split('.').at(-1)])
  }
}

// Every file in the documents, caches and temporary directories that is not a clip's audio or peaks.
export function listStrayFiles ({ device }, projectState) {
  const clipPaths = Object.values(projectState.clips).flatMap(({ filePath }) => [`Documents/${filePath}`, `Documents/${filePath.replace('.wav', '.peaks')}`])
  return ['Documents', 'Caches', 'tmp']
    .flatMap((name) => readdirSync(join(device.directory, name), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => relative(device.directory, join(entry.parentPath, entry.name)))
    .filter((path) => !clipPaths.includes(path))
}

export const buyExportAddOn = (services) => buyProduct(services, { productId: 'chain_export' })

export async function createExportApp (options) {
  const app = await createProjectApp(options)
  await buyExportAddOn(app.services)
  return app
}

export const runExport = (app, parameters) => exportAudio(app.services, { projectId: app.projectId, ...parameters })

export function probeAudio (path) {
  const { streams: [stream] } = JSON.parse(runProgram('ffprobe', ['-show_streams', '-of', 'json', path]))
  return { codec: stream.codec_name, sampleRate: Number(stream.sample_rate), channels: stream.channels, frameCount: stream.duration_ts }
}

// Interleaved samples as ffmpeg decodes them, in 16-bit steps and without clamping.
export function decodeSamples (path) {
  return new Float32Array(new Uint8Array(runProgram('ffmpeg', ['-i', path, '-f', 'f32le', '-'])).buffer).map((sample) => sample * 32768)
}

export const readArchive = (path) => unzipSync(readFileSync(path))

export const getWavSamples = (bytes) => new Int16Array(bytes.slice(44).buffer)
