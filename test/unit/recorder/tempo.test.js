import { createTempo, getBeatPosition } from '#src/recorder/beatGrid.js'
import { addTap } from '#src/recorder/tapTempo.js'

const tapAt = (timesMs) => timesMs.reduce(({ tapTimesMs }, nowMs) => addTap({ tapTimesMs, nowMs }), { tapTimesMs: [] }).bpm

test.each([
  ['gives no tempo after one tap', [1000], null],
  ['averages uneven taps', [0, 490, 1010, 1500], 120],
  ['starts again after a long interval', [0, 500, 5000, 6000], 60],
  ['is limited to 300 BPM', [0, 50], 300],
  ['is limited to 30 BPM', [0, 2300], 30]
])('tap tempo %s', (_, timesMs, expectedBpm) => {
  expect(tapAt(timesMs)).toBe(expectedBpm)
})

test('beat 26 in 4/4 is the third beat of bar 7', () => {
  expect(getBeatPosition({ beatsPerBar: 4 }, 26)).toEqual({ barNumber: 7, beatNumber: 3 })
})

test('a downbeat before the start of the file moves to the next bar', () => {
  expect(createTempo({ bpm: 120, beatsPerBar: 4, originFrame: -1000 })).toEqual({ bpm: 120, beatsPerBar: 4, downbeatFrame: 95000 })
})
