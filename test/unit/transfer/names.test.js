import * as fc from 'fast-check'

import { makeNamesUnique, prependOrder, toSafeName } from '#src/export/fileNames.js'
import { getClipName } from '#src/import/clipName.js'

test.each([
  ['Verse hum.WAV', 'Verse hum'],
  ['　サビ　.m4a ', 'サビ'],
  ['ガイド.aac'.normalize('NFD'), 'ガイド'],
  ['\ufeffIntro\u00a0.wav', 'Intro'],
  ['Bounce.wav.wav', 'Bounce'],
  ['Demo v1.2', 'Demo v1.2'],
  ['Line\r\nbreak.mov', 'Line break'],
  ['.wav', 'Imported clip'],
  ['', 'Imported clip'],
  [`${'🎸'.repeat(61)}.wav`, '🎸'.repeat(60)]
])('the file %j gives the clip %j', (fileName, expectedName) => {
  expect(getClipName({ fileName, fallbackName: 'Imported clip' })).toBe(expectedName)
})

test.each([
  ['夜明けのワルツ（仮）？', '夜明けのワルツ（仮）？'],
  ['あ'.repeat(60), 'あ'.repeat(60)],
  ['🎸'.repeat(60), '🎸'.repeat(45)],
  ['a<b>c:d"e/f\\g|h?i*j', 'a_b_c_d_e_f_g_h_i_j'],
  ['.hidden. ', 'hidden'],
  ['..', 'Untitled'],
  ['Aux', '_Aux'],
  ['com1.take', '_com1.take'],
  ['Concert', 'Concert'],
  ['a\u202evaw\ud800', 'avaw_']
])('the name %j gives the file name %j', (name, expectedName) => {
  expect(toSafeName(name, 'Untitled')).toBe(expectedName)
})

test('a numbered name does not collide with a name that has that number already', () => {
  expect(makeNamesUnique(['Take (2)', 'Take', 'TAKE', 'Take (3)'])).toEqual(['Take (2)', 'Take', 'TAKE (3)', 'Take (3) (2)'])
})

test('order numbers widen with the count', () => {
  expect([prependOrder('A', { index: 0, count: 3 }), prependOrder('A', { index: 8, count: 100 })]).toEqual(['01 A', '009 A'])
})

test('any text gives one visible path segment of at most 181 bytes', () => {
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary', maxLength: 80, size: 'max' }), fc.string({ unit: 'binary-ascii' })), (name) => {
    const safeName = toSafeName(name, 'Untitled')
    expect(safeName).toMatch(/^(?![. ])[^<>:"/\\|?*\p{Cc}]+(?<![. ])$/u)
    expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(181)
  }), { seed: 1, numRuns: 500 })
})
