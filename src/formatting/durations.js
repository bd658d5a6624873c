// Clock-style durations. They are worklets, so an animated timer can call them on the UI thread.

import { SAMPLE_RATE } from '#src/audio/constants.js'

function padTwoDigits (value) {
  'worklet'
  return String(value).padStart(2, '0')
}

function formatSeconds (secondCount) {
  'worklet'
  const hours = Math.floor(secondCount / 3600)
  const minutes = Math.floor(secondCount / 60) % 60
  const seconds = padTwoDigits(secondCount % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Rounds to the nearest second. Audio that is not empty never reads 0:00. */
export function formatDuration (frameCount) {
  'worklet'
  return formatSeconds(frameCount > 0 ? Math.max(1, Math.round(frameCount / SAMPLE_RATE)) : 0)
}

/** Rounds down, as a running clock does. */
export function formatPosition (frameCount) {
  'worklet'
  return formatSeconds(Math.max(0, Math.floor(frameCount / SAMPLE_RATE)))
}

export function formatPreciseDuration (frameCount) {
  'worklet'
  const centisecondCount = Math.max(0, Math.round(frameCount * 100 / SAMPLE_RATE))
  return `${formatSeconds(Math.floor(centisecondCount / 100))}.${padTwoDigits(centisecondCount % 100)}`
}
