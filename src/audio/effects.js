// Effect settings: their ranges, their neutral values and the gains derived from them.

import { SAMPLE_RATE } from './constants.js'

export const EFFECT_RANGES = {
  volumeDb: { minimum: -24, maximum: 12 },
  hpfHz: { minimum: 20, maximum: 1000 },
  freqHz: { minimum: 20, maximum: 20000 },
  gainDb: { minimum: -12, maximum: 12 },
  q: { minimum: 0.3, maximum: 8 },
  reverbMix: { minimum: 0, maximum: 1 },
  pan: { minimum: -1, maximum: 1 }
}

export const NEUTRAL_EFFECTS = {
  hpfHz: EFFECT_RANGES.hpfHz.minimum,
  eq: [120, 1000, 6000].map((freqHz) => ({ freqHz, gainDb: 0, q: 1 })),
  reverbMix: 0,
  pan: 0
}

// Web Audio takes a high-pass filter's Q in decibels. This value gives a Butterworth response.
export const HIGH_PASS_Q_DB = 20 * Math.log10(Math.SQRT1_2)

export const REVERB_FRAME_COUNT = SAMPLE_RATE

// The lowest cutoff means "off", so that neutral settings leave the bass untouched.
export const hasHighPass = (effects) => effects.hpfHz > EFFECT_RANGES.hpfHz.minimum

export const isNeutral = (effects) =>
  !hasHighPass(effects) && effects.reverbMix === 0 && effects.pan === 0 && effects.eq.every(({ gainDb }) => gainDb === 0)

// Equal-power mix. The impulse response has unit energy, so the mix control keeps the loudness.
export const getReverbGains = ({ reverbMix }) => ({
  dryGain: Math.cos(reverbMix * Math.PI / 2),
  wetGain: Math.sin(reverbMix * Math.PI / 2)
})

// The stereo panner folds one channel into the other. This is the resulting amplitude gain for identical channels.
export const getPanBoost = ({ pan }) => Math.sqrt(1 + Math.sin(Math.abs(pan) * Math.PI / 2))
