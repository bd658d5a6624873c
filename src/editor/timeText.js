// Positions as the Editor shows them and as people type them.

import { SAMPLE_RATE } from '#src/audio/constants.js'
import { formatPosition } from '#src/formatting/durations.js'

// "0:06", "0:06.5", "0:06.46" or "0:06.463", rounded to `fractionDigitCount` digits.
export function formatTime (frame, fractionDigitCount) {
  const unitsPerSecond = 10 ** fractionDigitCount
  const unitCount = Math.round(frame * unitsPerSecond / SAMPLE_RATE)
  const wholeText = formatPosition(Math.floor(unitCount / unitsPerSecond) * SAMPLE_RATE)
  return fractionDigitCount === 0 ? wholeText : `${wholeText}.${String(unitCount % unitsPerSecond).padStart(fractionDigitCount, '0')}`
}

// The digits needed to tell apart positions that are `stepFrameCount` apart.
export const getFractionDigitCount = (stepFrameCount) => Math.max(0, Math.ceil(Math.log10(SAMPLE_RATE / stepFrameCount)))

// Accepts seconds, m:ss or h:mm:ss, with a decimal point or comma, in either width. Returns a frame, or null.
export function parseTime (text) {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').replace(/[,、。]/, '.')
  if (!/^(\d{1,3}:){0,2}(\d{1,6}\.?\d*|\.\d+)$/.test(normalizedText)) return null
  return Math.round(normalizedText.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0) * SAMPLE_RATE)
}
