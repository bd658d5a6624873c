// Starts the system's Chromium, headless, with its fake capture device as the microphone.
import { chromium } from 'playwright-core'

import { findChromium } from '#cli/findProgram.js'

// captureFilePath is a WAV file that the capture device plays in a loop, instead of its default beep.
export function launchBrowser ({ captureFilePath, args = [] } = {}) {
  const executablePath = findChromium()
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return chromium.launch({
    executablePath,
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      ...(captureFilePath ? [`--use-file-for-fake-audio-capture=${captureFilePath}`] : []),
      ...args
    ]
  })
}
