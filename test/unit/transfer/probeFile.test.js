import * as fc from 'fast-check'

import { openByteSource } from '#src/import/byteSource.js'
import { probeFile } from '#src/import/probeFile.js'
import { createChunk, createFormatChunk, createToneWave, createUint32, createWave } from '#test/support/waveFixtures.js'

// The file is `bytes` followed by zeros up to `fileByteCount`.
async function probeBytes (bytes, { fileByteCount = bytes.length, os = 'ios' } = {}) {
  const files = {
    getByteCount: async () => fileByteCount,
    readBytes: async ({ position, byteCount }) => Uint8Array.from({ length: byteCount }, (_, index) => bytes[position + index] ?? 0)
  }
  return probeFile(await openByteSource({ os, files }, { path: 'file' }))
}

const createHeader = ({ dataByteCount, ...format }) => createWave([createFormatChunk(format), createChunk('data', Buffer.alloc(0), dataByteCount)])

test('exactly 60 minutes are accepted', async () => {
  const header = createHeader({ sampleRate: 48000, channels: 2, dataByteCount: 691200000 })

  expect(await probeBytes(header, { fileByteCount: 691200044 })).toMatchObject({ durationMs: 3600000, pcmRange: { position: 44, frameCount: 172800000 } })
})

test('60 minutes and one second are refused', async () => {
  const header = createHeader({ sampleRate: 48000, dataByteCount: 345696000 })

  await expect(probeBytes(header, { fileByteCount: 345696044 })).rejects.toMatchObject({ code: 'transfer.tooLong' })
})

test('an RF64 file above 4 GiB is measured by its ds64 chunk, on Android too', async () => {
  const dataByteCount = 3000 * 192000 * 8
  const ds64Chunk = createChunk('ds64', Buffer.concat([Buffer.alloc(8), createUint32(dataByteCount % 2 ** 32), createUint32(1), Buffer.alloc(12)]))
  const header = createWave([ds64Chunk, createFormatChunk({ sampleRate: 192000, channels: 2, bitsPerSample: 32 }), createChunk('data', Buffer.alloc(0), 0xFFFFFFFF)], 'RF64')

  expect(await probeBytes(header, { fileByteCount: dataByteCount + 100000, os: 'android' })).toMatchObject({ durationMs: 3000000 })
})

test('on Android, an MP4 whose index lies beyond 2 GiB is refused as too large', async () => {
  const header = Buffer.from('000000106674797069736f6d00000000' + '900000006d646174', 'hex')

  await expect(probeBytes(header, { fileByteCount: 0x90100000, os: 'android' })).rejects.toMatchObject({ code: 'transfer.fileTooLarge' })
})

test('a corrupted or truncated header gives a duration or a refusal with a message', async () => {
  const files = [createToneWave({ durationMs: 10, validBitCount: 16 }), Buffer.from('fff15080017ffc0102030405fff15080017ffc01020304', 'hex')]
  const corruptions = fc.array(fc.record({ index: fc.nat(70), value: fc.nat(255) }), { maxLength: 4 })

  await fc.assert(fc.asyncProperty(fc.constantFrom(...files), corruptions, fc.nat(1000), async (file, changes, byteCount) => {
    const bytes = Uint8Array.from(file)
    for (const { index, value } of changes) bytes[index] = value
    return probeBytes(bytes.subarray(0, byteCount)).then(({ durationMs }) => durationMs > 0, (error) => error.name === 'AppError')
  }), { seed: 1, numRuns: 1000 })
})
