// The magnitude response of a clip's filters, from the biquad formulas of the Web Audio specification.

import { SAMPLE_RATE } from './constants.js'
import { HIGH_PASS_Q_DB, hasHighPass } from './effects.js'

const toAngularFrequency = (frequencyHz) => 2 * Math.PI * frequencyHz / SAMPLE_RATE

function getHighPassCoefficients (cutoffHz) {
  const omega = toAngularFrequency(cutoffHz)
  const cosine = Math.cos(omega)
  const alpha = Math.sin(omega) / (2 * 10 ** (HIGH_PASS_Q_DB / 20))
  return {
    numerator: [(1 + cosine) / 2, -(1 + cosine), (1 + cosine) / 2],
    denominator: [1 + alpha, -2 * cosine, 1 - alpha]
  }
}

function getPeakingCoefficients ({ freqHz, gainDb, q }) {
  const omega = toAngularFrequency(freqHz)
  const cosine = Math.cos(omega)
  const alpha = Math.sin(omega) / (2 * q)
  const amplitude = 10 ** (gainDb / 40)
  return {
    numerator: [1 + alpha * amplitude, -2 * cosine, 1 - alpha * amplitude],
    denominator: [1 + alpha / amplitude, -2 * cosine, 1 - alpha / amplitude]
  }
}

function getSquaredMagnitude ([first, second, third], omega) {
  const real = (first + third) * Math.cos(omega) + second
  const imaginary = (first - third) * Math.sin(omega)
  return real * real + imaginary * imaginary
}

// Returns the gain in decibels at each of frequenciesHz.
export function getResponseDb ({ effects, frequenciesHz }) {
  const filters = effects.eq.map(getPeakingCoefficients)
  if (hasHighPass(effects)) filters.push(getHighPassCoefficients(effects.hpfHz))

  return frequenciesHz.map((frequencyHz) => {
    const omega = toAngularFrequency(frequencyHz)
    let power = 1
    for (const { numerator, denominator } of filters) {
      power *= getSquaredMagnitude(numerator, omega) / getSquaredMagnitude(denominator, omega)
    }
    return 10 * Math.log10(power)
  })
}
