// Identifies a file by its content, and refuses it before any decoding if it cannot be imported.

import { createEmptyError, createUnsupportedError, requireImportableAudio } from './importErrors.js'
import { findAdtsFrame, probeAdts } from './probeAdts.js'
import { isMp4File, probeMp4 } from './probeMp4.js'
import { probeWav } from './probeWav.js'
import { isWaveFile } from './riffChunks.js'

const SIGNATURE_BYTE_COUNT = 12

async function describeFile (source) {
  if (source.byteCount === 0) throw createEmptyError('The file has 0 bytes')
  const signature = await source.read(0, SIGNATURE_BYTE_COUNT)
  if (isWaveFile(signature)) return probeWav(source)
  if (isMp4File(signature)) return probeMp4(source)
  const adtsPosition = await findAdtsFrame(source, 0)
  if (adtsPosition === null) throw createUnsupportedError('The file is not WAVE, ADTS or ISO base media')
  return probeAdts(source, adtsPosition)
}

/** Resolves with `{ format, channels, durationMs }`, and for a WAVE file also with the fields of `probeWav`. */
export async function probeFile (source) {
  const description = await describeFile(source)
  requireImportableAudio(description)
  return description
}
