import * as fc from 'fast-check'

import { convertToInt16 } from '#src/audio/samples.js'
import { decodeThumbnail, encodeThumbnail } from '#src/audio/thumbnail.js'
import { createWavHeader, parseWavHeader } from '#src/audio/wav.js'

const format = fc.record({ frameCount: fc.integer({ min: 0, max: 4 * 3600 * 48000 }), channels: fc.constantFrom(1, 2) })

test('writes the canonical header of one stereo second', () => {
  expect(Buffer.from(createWavHeader({ frameCount: 48000, channels: 2 })).toString('hex'))
    .toBe('5249464624ee020057415645666d7420100000000100020080bb000000ee0200040010006461746100ee0200')
})

test('parses every header that it writes', () => {
  fc.assert(fc.property(format, (expected) => {
    expect(parseWavHeader(createWavHeader(expected))).toEqual(expected)
  }), { seed: 1 })
})

test('refuses a header with any one byte changed', () => {
  fc.assert(fc.property(format, fc.nat(43), fc.integer({ min: 1, max: 255 }), (fields, index, mask) => {
    const header = createWavHeader(fields)
    header[index] ^= mask
    expect(parseWavHeader(header)).toBeNull()
  }), { seed: 2 })
})

test('refuses a truncated header', () => {
  expect(parseWavHeader(createWavHeader({ frameCount: 1, channels: 1 }).subarray(0, 43))).toBeNull()
})

test('rounds and clamps samples when it converts them to 16 bits', () => {
  expect([...convertToInt16(Float32Array.of(0, 0.5, -0.5, 1, -1, 2, -2, NaN))]).toEqual([0, 16384, -16384, 32767, -32767, 32767, -32768, 0])
})

test('scales a thumbnail so that its loudest bin is 255', () => {
  expect(encodeThumbnail([0, 0.1, 0.5])).toBe('0033ff')
})

test('decodes the thumbnail of silence as zeros', () => {
  expect(decodeThumbnail(encodeThumbnail([0, 0]))).toEqual([0, 0])
})
