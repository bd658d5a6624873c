// Fake of react-native-audio-api: its playback half and its recording half, with their controls merged.
import { createFakeAudioContexts } from './audioContexts/createFakeAudioContexts.js'
import { createFakeAudioInput } from './audioInput.js'

export function createFakeAudioApi ({ deviceState, host }) {
  const output = createFakeAudioContexts({ webAudio: host, isClockManual: host.isAudioClockManual })
  const input = createFakeAudioInput({ deviceState, host })
  return { ...output.module, ...input, controls: { ...output.controls, ...input.controls } }
}
