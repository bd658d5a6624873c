// The response graph's axes: logarithmic frequency across, decibels upwards.

import { EFFECT_RANGES } from '#src/audio/effects.js'
import { getResponseDb } from '#src/audio/frequencyResponse.js'
import { createSliderScale } from '#src/components/common/sliderScale.js'

export const GAIN_STEP_DB = 0.5
// The edges of the graph, which leave room for a handle at the largest gain.
const EDGE_DB = 17
const POINT_SPACING = 3

const frequencyScale = createSliderScale({ ...EFFECT_RANGES.freqHz, step: 1, scale: 'log' })
const gainScale = createSliderScale({ ...EFFECT_RANGES.gainDb, step: GAIN_STEP_DB })

export function createCurveScale ({ width, height }) {
  const getX = (frequencyHz) => frequencyScale.getFraction(frequencyHz) * width
  const getY = (gainDb) => height / 2 * (1 - gainDb / EDGE_DB)

  function getBandAt ({ x, y }) {
    const gainDb = (1 - 2 * y / height) * EDGE_DB
    return { freqHz: frequencyScale.getValue(x / width), gainDb: gainScale.getValue(gainScale.getFraction(gainDb)) }
  }

  // Each band's own frequency is a point of the curve, so that a narrow peak is drawn at its full height.
  function createCurvePath (effects) {
    const { minimum, maximum } = EFFECT_RANGES.freqHz
    const intervalCount = Math.ceil(width / POINT_SPACING)
    const frequenciesHz = Array.from({ length: intervalCount + 1 }, (_, index) => minimum * (maximum / minimum) ** (index / intervalCount))
      .concat(effects.eq.map(({ freqHz }) => freqHz))
      .sort((first, second) => first - second)
    const points = getResponseDb({ effects, frequenciesHz }).map((gainDb, index) => `${getX(frequenciesHz[index]).toFixed(1)} ${getY(gainDb).toFixed(1)}`)
    return `M${points.join('L')}`
  }

  return { getX, getY, getBandAt, createCurvePath }
}
