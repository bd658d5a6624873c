import { formatDate, formatDateTime, formatRelativeDate } from '#src/formatting/dates.js'
import { formatDuration, formatPosition, formatPreciseDuration } from '#src/formatting/durations.js'
import { parseNumber } from '#src/formatting/numbers.js'
import { formatByteCount, formatDecibels, formatFrequency } from '#src/formatting/quantities.js'
import { createI18n } from '#src/i18n/createI18n.js'

const nowMs = new Date(2027, 0, 11, 9, 41).getTime()

test.each([[0, '0:00'], [4800, '0:01'], [1027200, '0:21'], [2870400, '1:00'], [178704000, '1:02:03']])('%i frames last %s', (frameCount, expectedText) => {
  expect(formatDuration(frameCount)).toBe(expectedText)
})

test('a position is rounded down', () => {
  expect(formatPosition(95999)).toBe('0:01')
})

test.each([[1027200, '0:21.40'], [2879999, '1:00.00'], [-480, '0:00.00']])('%i frames last precisely %s', (frameCount, expectedText) => {
  expect(formatPreciseDuration(frameCount)).toBe(expectedText)
})

test.each([[0, '0 B'], [48200, '48 KB'], [999999, '1 MB'], [9230000, '9.2 MB'], [345600044, '346 MB'], [1250000000, '1.3 GB']])('%i bytes read %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText)
})

test.each([[5.5, '+5.5 dB'], [-6, '−6 dB'], [-0.01, '0 dB'], [-Infinity, '−∞ dB']])('a gain of %d reads %s', (gainDb, expectedText) => {
  expect(formatDecibels(gainDb)).toBe(expectedText)
})

test.each([[45, '45 Hz'], [999.6, '1 kHz'], [4420, '4.4 kHz']])('a frequency of %d reads %s', (frequencyHz, expectedText) => {
  expect(formatFrequency(frequencyHz)).toBe(expectedText)
})

test.each([[' 120 ', 120], ['１２０　', 120], ['－６．５', -6.5], ['ー３', -3], ['0,5', 0.5], ['1,000', 1000]])('"%s" is parsed as %d', (text, expectedNumber) => {
  expect(parseNumber(text)).toBe(expectedNumber)
})

test.each(['', '12a', '1e3', '0x10', '1.2.3', '-'])('"%s" is not a number', (text) => {
  expect(parseNumber(text)).toBeNull()
})

test.each([
  ['en', new Date(2027, 0, 11, 9, 40, 30), 'Just now'],
  ['en', new Date(2027, 0, 11, 9, 40), '1 minute ago'],
  ['en', new Date(2027, 0, 11, 7, 30), '2 hours ago'],
  ['en', new Date(2027, 0, 10, 23, 0), 'Yesterday'],
  ['en', new Date(2027, 0, 6), 'Jan 6'],
  ['en', new Date(2026, 11, 28), 'Dec 28, 2026'],
  ['ja', new Date(2027, 0, 11, 7, 30), '2時間前'],
  ['ja', new Date(2026, 11, 28), '2026年12月28日']
])('in %s, %p is shown as %s', (language, date, expectedText) => {
  const t = createI18n({ store: { subscribe: () => () => {} } }).getFixedT(language)

  expect(formatRelativeDate({ timeMs: date.getTime(), nowMs, language, t })).toBe(expectedText)
})

test('a date in the current year omits the year', () => {
  expect(formatDate({ timeMs: new Date(2027, 0, 18).getTime(), nowMs, language: 'ja' })).toBe('1月18日')
})

test('a date with a time uses the 24-hour clock', () => {
  expect(formatDateTime({ timeMs: new Date(2027, 0, 10, 21, 5).getTime(), nowMs, language: 'en' })).toBe('Jan 10, 21:05')
})
