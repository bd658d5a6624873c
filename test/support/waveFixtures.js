// Builds WAVE files byte by byte, for the forms that ffmpeg does not write.

export const createUint32 = (value) => Buffer.from(Uint32Array.of(value).buffer)
const createUint16 = (value) => Buffer.from(Uint16Array.of(value).buffer)

const SUBFORMAT_GUID_SUFFIX = Buffer.from('000000001000800000aa00389b71', 'hex')

export function createChunk (id, content, declaredByteCount = content.length) {
  return Buffer.concat([Buffer.from(id), createUint32(declaredByteCount), content, Buffer.alloc(content.length % 2)])
}

// With validBitCount the format is WAVE_FORMAT_EXTENSIBLE.
export function createFormatChunk ({ formatTag = 1, channels = 1, sampleRate = 44100, bitsPerSample = 16, blockByteCount = channels * Math.ceil(bitsPerSample / 8), validBitCount } = {}) {
  const extension = validBitCount ? [createUint16(22), createUint16(validBitCount), createUint32(0), createUint16(formatTag), SUBFORMAT_GUID_SUFFIX] : []
  return createChunk('fmt ', Buffer.concat([
    createUint16(validBitCount ? 0xFFFE : formatTag), createUint16(channels), createUint32(sampleRate),
    createUint32(sampleRate * blockByteCount), createUint16(blockByteCount), createUint16(bitsPerSample), ...extension
  ]))
}

export function createWave (chunks, signature = 'RIFF') {
  const content = Buffer.concat([Buffer.from('WAVE'), ...chunks])
  return Buffer.concat([Buffer.from(signature), createUint32(content.length), content])
}

// A mono sine wave of 440 Hz at half of full scale.
export function createToneSamples ({ sampleRate = 44100, durationMs = 500, SampleArray = Int16Array } = {}) {
  const amplitude = 2 ** (8 * SampleArray.BYTES_PER_ELEMENT - 2)
  return Buffer.from(SampleArray.from({ length: sampleRate * durationMs / 1000 }, (_, frame) => amplitude * Math.sin(2 * Math.PI * 440 * frame / sampleRate)).buffer)
}

export const createToneWave = (options = {}) => createWave([createFormatChunk(options), createChunk('data', createToneSamples(options))])
