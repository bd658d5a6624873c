import { getRoomImpulse } from '#src/audio/roomImpulse.js'

const getDotProduct = (samples, otherSamples) => samples.reduce((sum, sample, index) => sum + sample * otherSamples[index], 0)

// The energy of the first difference relative to the signal's, which grows with the share of high frequencies.
function getHighFrequencyRatio (samples) {
  const differences = samples.subarray(1).map((sample, index) => sample - samples[index])
  return getDotProduct(differences, differences) / getDotProduct(samples, samples)
}

test('each channel of the room has unit energy', () => {
  expect(getRoomImpulse().map((samples) => getDotProduct(samples, samples))).toEqual([expect.closeTo(1, 4), expect.closeTo(1, 4)])
})

test('the room\'s channels are decorrelated', () => {
  expect(Math.abs(getDotProduct(...getRoomImpulse()))).toBeLessThan(0.1)
})

test('the room\'s high frequencies decay first', () => {
  const [left] = getRoomImpulse()

  expect(getHighFrequencyRatio(left.subarray(24000, 28800))).toBeLessThan(getHighFrequencyRatio(left.subarray(0, 4800)) / 3)
})
