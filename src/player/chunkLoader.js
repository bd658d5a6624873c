// Reads a chunk (a slice of a region) by range, decodes it natively and applies its ramps.
// Ramps are applied to the samples, not automated: that is exact at any slice boundary, and the engine
// limits and reorders parameter events.

import { applyRamps, getRampRange } from '#src/audio/ramps.js'

export const getChunkAudio = ({ filePath, channels, sourceStartFrame, frameCount }) =>
  ({ filePath, channels, frameCount: sourceStartFrame + frameCount })

export const isUnavailableAudioError = (error) => error.code === 'editor.audioMissing' || error.code === 'editor.audioDamaged'

export function createChunkLoader ({ audioOutput, audioFiles }) {
  const headerChecksByFilePath = new Map()

  // A file with a damaged header can still be read by range, and would play as noise.
  function checkHeader (chunk) {
    if (!headerChecksByFilePath.has(chunk.filePath)) {
      headerChecksByFilePath.set(chunk.filePath, audioFiles.assertHeaderIsValid(getChunkAudio(chunk)))
    }
    return headerChecksByFilePath.get(chunk.filePath)
  }

  async function loadChunk (chunk) {
    const [base64] = await Promise.all([
      audioFiles.readBase64({ audio: getChunkAudio(chunk), startFrame: chunk.sourceStartFrame, frameCount: chunk.frameCount }),
      checkHeader(chunk)
    ])
    const buffer = await audioOutput.decodePcm({ base64, channels: chunk.channels })
    if (chunk.ramps.some((ramp) => getRampRange({ ramp, region: chunk }))) {
      applyRamps({ region: chunk, channelData: Array.from({ length: chunk.channels }, (_, channel) => buffer.getChannelData(channel)) })
    }
    return buffer
  }

  return { checkHeader, loadChunk }
}
