import { readFileSync } from 'node:fs'

import { getRms, measureFrequencyHz, readChannels } from '#test/integration/player/support.js'
import { createChunk, createFormatChunk, createToneSamples, createToneWave, createWave } from '#test/support/waveFixtures.js'
import { createImportApp, createToneInput, encodeFixture, importPaths, listStrayFiles, VIDEO_INPUT, writeFixture } from './support.js'

// Of a sine wave at half of full scale.
const TONE_LEVEL_DB = -9.03
const TONE = createToneSamples({ durationMs: 1000 })
const ID3_TAG = Buffer.concat([Buffer.from('ID3\x04\0\0\0\0\x01\x48', 'latin1'), Buffer.alloc(200)])

const encode = (name, options, inputs) => (app) => encodeFixture(app, { name, options, inputs })
const build = (bytes) => (app) => writeFixture(app, 'built.wav', bytes)
const alter = (createFile, alterBytes) => (app) => writeFixture(app, 'altered', alterBytes(readFileSync(createFile(app))))
const keepFirstHalf = (bytes) => bytes.subarray(0, bytes.length / 2)

// The first edit's duration is in milliseconds.
function trimToOneSecond (bytes) {
  bytes.writeUInt32BE(1000, bytes.indexOf('elst') + 12)
  return bytes
}

async function importTone (createFile, state) {
  const app = await createImportApp(state)
  const { clips: [clip], failures } = await importPaths(app, [createFile(app)])
  expect(failures).toEqual([])
  const [samples] = await readChannels(app, clip)
  const steadySamples = Float64Array.from(samples.subarray(9600, 33600))
  return { clip, levelDb: 20 * Math.log10(getRms(steadySamples) / 32768), frequencyHz: measureFrequencyHz(steadySamples) }
}

test.each([
  ['8-bit WAV', 'wav', encode('a.wav', '-c:a pcm_u8 -ar 8000')],
  ['24-bit extensible WAV at 96 kHz', 'wav', encode('a.wav', '-c:a pcm_s24le -ar 96000')],
  ['32-bit RF64', 'wav', encode('a.wav', '-c:a pcm_s32le -rf64 always')],
  ['32-bit float broadcast WAV', 'wav', encode('a.wav', '-c:a pcm_f32le -write_bext 1')],
  ['64-bit float WAV', 'wav', encode('a.wav', '-c:a pcm_f64le')],
  ['mu-law WAV', 'wav', encode('a.wav', '-c:a pcm_mulaw')],
  ['IMA ADPCM WAV', 'wav', encode('a.wav', '-c:a adpcm_ima_wav')],
  ['24 valid bits in 32-bit samples', 'wav', build(createToneWave({ durationMs: 1000, bitsPerSample: 32, validBitCount: 24, SampleArray: Int32Array }))],
  ['12-bit WAV', 'wav', build(createToneWave({ durationMs: 1000, bitsPerSample: 12 }))],
  ['WAV with odd-sized chunks around its data', 'wav', build(createWave([createChunk('JUNK', Buffer.alloc(7)), createFormatChunk(), createChunk('data', TONE), createChunk('iXML', Buffer.alloc(30001, 'x'))]))],
  ['WAV with a streaming header', 'wav', build(createWave([createFormatChunk(), createChunk('data', TONE, 0xFFFFFFFF)]))],
  ['WAV whose recorder never wrote the size', 'wav', build(createWave([createFormatChunk(), createChunk('data', TONE, 0)]))],
  ['RF64 whose recorder never wrote the size', 'wav', build(createWave([createChunk('ds64', Buffer.alloc(28)), createFormatChunk(), createChunk('data', TONE, 0xFFFFFFFF)], 'RF64'))],
  ['AAC in ADTS', 'aac', encode('a.aac')],
  ['ADTS between ID3 tags', 'aac', alter(encode('a.aac'), (bytes) => Buffer.concat([ID3_TAG, bytes, Buffer.from('TAG'), Buffer.alloc(125)]))],
  ['M4A', 'mp4', encode('a.m4a')],
  ['M4A whose edit list trims its end', 'mp4', alter(encode('a.m4a', '', createToneInput(3)), trimToOneSecond)],
  ['ALAC', 'mp4', encode('a.m4a', '-c:a alac -movflags faststart')],
  ['fragmented M4A', 'mp4', encode('a.m4a', '-movflags empty_moov -frag_duration 200000')],
  ['MP4 whose video outlasts its audio', 'mp4', encode('a.mp4', '-c:v mpeg4', [...VIDEO_INPUT, ...createToneInput()])],
  ['MP4 whose audio starts late', 'mp4', encode('a.mp4', '-c:v mpeg4', [...VIDEO_INPUT, '-itsoffset', '1', ...createToneInput()])],
  ['QuickTime with PCM audio', 'mp4', encode('a.mov', '-c:v mpeg4 -c:a pcm_s16be', [...VIDEO_INPUT, ...createToneInput()])],
  ['M4A named as an MP3', 'mp4', encode('SONG.MP3', '-f ipod')]
])('%s is imported at its length, level and pitch', async (_, format, createFile) => {
  const { clip, levelDb, frequencyHz } = await importTone(createFile)

  expect({ format: clip.format, channels: clip.channels, frequencyHz }).toEqual({ format, channels: 1, frequencyHz: 440 })
  expect(Math.abs(clip.durationMs - 1000)).toBeLessThan(100)
  expect(Math.abs(levelDb - TONE_LEVEL_DB)).toBeLessThan(1)
})

test.each(['pcm_f32le', 'pcm_f64le'])('%s above full scale is lowered instead of clipped', async (codec) => {
  const { clip, levelDb } = await importTone(encode('a.wav', `-af volume=8 -c:a ${codec}`))

  expect([clip.peakAmplitude.toFixed(2), levelDb.toFixed(1)]).toEqual(['0.95', '-3.5'])
})

test('one corrupt float sample does not lower the rest', async () => {
  const samples = Float32Array.from({ length: 44100 }, (_, frame) => frame === 0 ? 1e30 : TONE.readInt16LE(2 * frame) / 32768)
  const wave = createWave([createFormatChunk({ formatTag: 3, bitsPerSample: 32 }), createChunk('data', Buffer.from(samples.buffer))])

  const { levelDb } = await importTone(build(wave))

  expect(levelDb).toBeCloseTo(TONE_LEVEL_DB, 1)
})

test.each([2, 3, 6, 8])('%i channels become stereo', async (channels) => {
  const samples = Int16Array.from({ length: 44100 * channels }, (_, index) => TONE.readInt16LE(2 * Math.floor(index / channels)))

  const { clip, levelDb } = await importTone(build(createWave([createFormatChunk({ channels }), createChunk('data', Buffer.from(samples.buffer))])), { os: 'android' })

  expect([clip.channels, clip.durationMs, Math.round(levelDb)]).toEqual([2, 1000, -9])
})

test('48 kHz 16-bit samples are imported bit for bit, without FFmpeg', async () => {
  const app = await createImportApp()
  const bytes = createToneSamples({ sampleRate: 48000, durationMs: 5000 })
  const wave = createWave([createFormatChunk({ sampleRate: 48000 }), createChunk('LIST', Buffer.alloc(26)), createChunk('data', bytes)])

  const { clips: [clip] } = await importPaths(app, [writeFixture(app, 'a.wav', wave)])

  expect(Buffer.from((await readChannels(app, clip))[0].buffer).equals(bytes)).toBe(true)
  expect(app.device.calls.filter(({ moduleName }) => moduleName === 'videoTrim')).toEqual([])
})

test('a recorded ADTS stream with a tag before each segment is imported whole', async () => {
  const app = await createImportApp()

  const { clips } = await importPaths(app, [alter(encode('a.aac'), (bytes) => Buffer.concat([ID3_TAG, bytes, ID3_TAG, bytes, ID3_TAG, bytes]))(app)])

  expect(clips.map(({ durationMs }) => Math.floor(durationMs / 1000))).toEqual([3])
})

const createLongAdts = (bytes) => Buffer.concat(Array(61).fill(bytes))
const SILENT_MINUTE_INPUT = ['-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono:d=60']
const encodeLongMp4 = (app) => encodeFixture(app, { name: 'a.m4a', inputs: ['-i', alter(encode('a.aac', '', SILENT_MINUTE_INPUT), createLongAdts)(app)], options: '-c copy' })

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a file of 0 bytes is refused as empty', async () => {
    const app = await createImportApp({ os })

    expect((await importPaths(app, [writeFixture(app, 'a.wav', '')])).failures).toEqual([['a.wav', 'empty']])
    expect(listStrayFiles(app, app.getProjectState())).toEqual([])
  })
})

test.each([
  ['FLAC named as a WAV', 'unsupportedFormat', encode('a.wav', '-f flac')],
  ['AIFF', 'unsupportedFormat', encode('a.aiff')],
  ['MPEG audio after an ID3 tag', 'unsupportedFormat', alter(encode('a.mp2'), (bytes) => Buffer.concat([ID3_TAG, bytes]))],
  ['text', 'unsupportedFormat', build('Am F C G')],
  ['big-endian RIFX', 'unsupportedFormat', build(createWave([createFormatChunk(), createChunk('data', TONE)], 'RIFX'))],
  ['MP3 in a WAV container', 'unsupportedFormat', build(createToneWave({ formatTag: 0x55 }))],
  ['an empty data chunk before metadata', 'empty', build(createWave([createFormatChunk(), createChunk('data', Buffer.alloc(0)), createChunk('umid', TONE)]))],
  ['a video without audio', 'noAudioTrack', encode('a.mp4', '-c:v mpeg4', VIDEO_INPUT)],
  ['half of a WAV', 'damaged', build(keepFirstHalf(createToneWave()))],
  ['a WAV without a format', 'damaged', build(createWave([createChunk('data', TONE)]))],
  ['a WAV whose block size contradicts its format', 'damaged', build(createToneWave({ bitsPerSample: 24, blockByteCount: 4 }))],
  ['a WAV with a sample rate of 0', 'damaged', build(createWave([createFormatChunk({ sampleRate: 0 }), createChunk('data', TONE)]))],
  ['an M4A cut before its index', 'damaged', alter(encode('a.m4a'), keepFirstHalf)],
  ['an M4A cut after its index', 'damaged', alter(encode('a.m4a', '-movflags faststart'), keepFirstHalf)],
  ['ten channels', 'tooManyChannels', build(createToneWave({ channels: 10 }))],
  ['61 minutes of WAV', 'tooLong', build(createWave([createFormatChunk({ sampleRate: 1000, bitsPerSample: 8 }), createChunk('data', Buffer.alloc(3660000))]))],
  ['61 minutes of ADTS', 'tooLong', alter(encode('a.aac', '', SILENT_MINUTE_INPUT), createLongAdts)],
  ['61 minutes of M4A', 'tooLong', encodeLongMp4]
])('%s is refused as %s before any decoding, and leaves no file', async (_, errorName, createFile) => {
  const app = await createImportApp()

  const { failures } = await importPaths(app, [createFile(app)])

  expect(failures).toEqual([[expect.any(String), errorName]])
  expect(app.device.calls.filter(({ moduleName }) => moduleName === 'videoTrim')).toEqual([])
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})

test('an M4A whose packets were overwritten is refused as damaged, and leaves no file', async () => {
  const app = await createImportApp()
  const path = alter(encode('a.m4a', '-movflags faststart', createToneInput(3)), (bytes) => bytes.fill(0, bytes.length >> 1))(app)

  expect((await importPaths(app, [path])).failures).toEqual([['altered', 'damaged']])
  expect(listStrayFiles(app, app.getProjectState())).toEqual([])
})
