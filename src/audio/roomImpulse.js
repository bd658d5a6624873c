// Synthesises the reverb's impulse response: independent noise in each channel, whose high frequencies decay first.
// The noise is seeded, so playback and export use identical samples. Each channel has unit energy.

import { SAMPLE_RATE } from './constants.js'
import { REVERB_FRAME_COUNT } from './effects.js'

const CHANNEL_SEEDS = [48271, 1597334677]
const PRE_DELAY_FRAME_COUNT = 0.012 * SAMPLE_RATE
const BUILD_UP_FRAME_COUNT = 0.03 * SAMPLE_RATE
const EARLY_REFLECTION_PROBABILITY = 0.02
const LOW_BAND = { cutoffHz: 900, decaySeconds: 0.95, gain: 1 }
const MIDDLE_BAND = { cutoffHz: 4000, decaySeconds: 0.7, gain: 0.9 }
const HIGH_BAND = { decaySeconds: 0.35, gain: 0.6 }

// Park-Miller generator. Returns values in (0, 1).
function createRandom (seed) {
  let state = seed
  return () => {
    state = state * 16807 % 2147483647
    return state / 2147483647
  }
}

const getLowPassCoefficient = ({ cutoffHz }) => 1 - Math.exp(-2 * Math.PI * cutoffHz / SAMPLE_RATE)

// The gain per frame that amounts to -60 dB after decaySeconds.
const getDecayFactor = ({ decaySeconds }) => 10 ** (-3 / (decaySeconds * SAMPLE_RATE))

function createChannel (seed) {
  const getRandom = createRandom(seed)
  const [lowCoefficient, middleCoefficient] = [LOW_BAND, MIDDLE_BAND].map(getLowPassCoefficient)
  const [lowDecay, middleDecay, highDecay] = [LOW_BAND, MIDDLE_BAND, HIGH_BAND].map(getDecayFactor)
  let [lowGain, middleGain, highGain] = [LOW_BAND.gain, MIDDLE_BAND.gain, HIGH_BAND.gain]
  let low = 0
  let lowAndMiddle = 0
  let energy = 0

  const samples = new Float32Array(REVERB_FRAME_COUNT)
  for (let frame = PRE_DELAY_FRAME_COUNT; frame < samples.length; frame++) {
    // Sparse early reflections become dense noise over the build-up.
    const density = EARLY_REFLECTION_PROBABILITY + (frame - PRE_DELAY_FRAME_COUNT) / BUILD_UP_FRAME_COUNT
    const noise = getRandom() < density ? 2 * getRandom() - 1 : 0
    low += lowCoefficient * (noise - low)
    lowAndMiddle += middleCoefficient * (noise - lowAndMiddle)
    const sample = low * lowGain + (lowAndMiddle - low) * middleGain + (noise - lowAndMiddle) * highGain
    samples[frame] = sample
    energy += sample * sample
    lowGain *= lowDecay
    middleGain *= middleDecay
    highGain *= highDecay
  }

  const scale = 1 / Math.sqrt(energy)
  return samples.map((sample) => sample * scale)
}

let cachedChannelData = null

export function getRoomImpulse () {
  cachedChannelData ??= CHANNEL_SEEDS.map(createChannel)
  return cachedChannelData
}
