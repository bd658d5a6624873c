// Fake of the patched `extractAudio` of react-native-video-trim, on the system's ffmpeg. Like the
// library, it names its output by the second and leaves a partial output after a failure.

import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'

import { getDeviceDirectories, resolveDevicePath } from './devicePaths.js'

const MAX_LOG_BYTE_COUNT = 64 * 1024 * 1024

export const getFfmpegArguments = ({ inputPath, outputPath }) =>
  ['-i', inputPath, '-vn', '-af', 'aformat=sample_rates=48000:channel_layouts=mono|stereo', '-b:a', '192k', '-y', outputPath]

export function createVideoTrimHost ({ deviceDirectory, deviceState }) {
  const { caches } = getDeviceDirectories(deviceDirectory)

  async function extractAudio (url, { outputExt = 'm4a' } = {}) {
    const inputPath = resolveDevicePath({ deviceDirectory, path: url })
    const outputPath = resolveDevicePath({ deviceDirectory, path: join(caches, `trimmedVideo_${Math.floor(Date.now() / 1000)}.${outputExt}`) })
    try {
      await promisify(execFile)('ffmpeg', ['-nostdin', ...getFfmpegArguments({ inputPath, outputPath })], { maxBuffer: MAX_LOG_BYTE_COUNT })
    } catch (error) {
      throw new Error(`Extract audio failed: rc ${error.code}\n${error.stderr}`)
    }
    return { outputPath: deviceState.get().os === 'ios' ? pathToFileURL(outputPath).href : outputPath }
  }

  return { extractAudio }
}
