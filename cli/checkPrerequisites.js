// The first step of `npm test`: names each missing program before any suite starts.
import { spawnSync } from 'node:child_process'

import { findChromium, findProgram } from './findProgram.js'

const canLoadWebAudio = () => import('node-web-audio-api').then(() => true, () => false)
// macOS has a `java` that only reports the absence of a runtime.
const canRunJava = () => spawnSync('java', ['-version']).status === 0

const PREREQUISITES = [
  { name: 'FFmpeg (ffmpeg, ffprobe)', suites: 'integration, e2e', isPresent: () => findProgram('ffmpeg') && findProgram('ffprobe') },
  { name: 'ALSA\'s library (libasound.so.2), for node-web-audio-api', suites: 'integration', isPresent: canLoadWebAudio },
  { name: 'Chromium (chromium, or the path in CHROMIUM_PATH)', suites: 'e2e', isPresent: findChromium },
  { name: 'The Firebase CLI (firebase)', suites: 'backend, e2e', isPresent: () => findProgram('firebase') },
  { name: 'Java (java), for the Firestore emulator', suites: 'backend, e2e', isPresent: canRunJava },
  { name: 'rclone (rclone), as the S3-compatible server', suites: 'backend', isPresent: () => findProgram('rclone') }
]

for (const { name, suites, isPresent } of PREREQUISITES) {
  if (await isPresent()) continue
  console.error(`Missing prerequisite: ${name}. Needed by: ${suites}.`)
  process.exitCode = 1
}
