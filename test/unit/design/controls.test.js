import { createSliderScale } from '#src/components/common/sliderScale.js'
import { createBarsPath, parseThumbnailPeaks } from '#src/components/common/waveformPath.js'

test('a linear slider snaps to its step without rounding error', () => {
  expect(createSliderScale({ minimum: -1, maximum: 1, step: 0.1 }).getValue(0.66)).toBe(0.3)
})

test('the middle of a logarithmic slider is the geometric mean', () => {
  expect(createSliderScale({ minimum: 20, maximum: 2000, step: 1, scale: 'log' }).getValue(0.5)).toBe(200)
})

test('a position beyond the track gives the limit', () => {
  const scale = createSliderScale({ minimum: 30, maximum: 300, step: 1 })

  expect([scale.getValue(-0.2), scale.getValue(1.2)]).toEqual([30, 300])
})

test('a screen reader moves a linear slider by one step', () => {
  expect(createSliderScale({ minimum: 30, maximum: 300, step: 1 }).getAdjacentValue(120, 1)).toBe(121)
})

test('a screen reader moves a logarithmic slider by at least one step', () => {
  expect(createSliderScale({ minimum: 1, maximum: 8, step: 1, scale: 'log' }).getAdjacentValue(1, 1)).toBe(2)
})

test('thumbnail peaks are read as amplitudes from 0 to 1', () => {
  expect(parseThumbnailPeaks('0033ff')).toEqual([0, 0.2, 1])
})

test('a bar shows the loudest amplitude of its range', () => {
  expect(createBarsPath({ amplitudes: [0.1, 1, 0.5, 0.2], width: 5, height: 10 })).toBe('M0 0h2v10h-2zM3 2.5h2v5h-2z')
})

test('bars between two amplitudes are interpolated', () => {
  expect(createBarsPath({ amplitudes: [0.2, 1], width: 8, height: 10 })).toBe('M0 4h2v2h-2zM3 2h2v6h-2zM6 0h2v10h-2z')
})

test('silence is drawn as a thin line', () => {
  expect(createBarsPath({ amplitudes: [0], width: 2, height: 9.5 })).toBe('M0 4h2v1.5h-2z')
})
