import { interleaveToInt16 } from '#src/audio/interleave.js'

function convertChannels (...channels) {
  const { samples, overloadPeak } = interleaveToInt16({ channelData: channels.map((values) => Float32Array.from(values)), scale: 2 })
  return { samples: [...samples], overloadPeak }
}

test('stereo values are scaled, rounded to the nearest sample and interleaved', () => {
  expect(convertChannels([0.2, -0.3, 16383.5], [0.3, -0.2, -16384]))
    .toEqual({ samples: [0, 1, -1, 0, 32767, -32768], overloadPeak: 0 })
})

test('mono values are rounded like stereo values', () => {
  expect(convertChannels([0.2, 0.3, -0.3, -0.2, 16383.5, -16384]))
    .toEqual({ samples: [0, 1, -1, 0, 32767, -32768], overloadPeak: 0 })
})

test.each([
  ['left', [[16384, 1], [2, 3]], { samples: [32767, 4, 2, 6], overloadPeak: 32768 }],
  ['right', [[0, 1], [2, -20000]], { samples: [0, 4, 2, -32768], overloadPeak: 40000 }]
])('a value out of range in the %s channel is clamped and reported', (_, channels, expected) => {
  expect(convertChannels(...channels)).toEqual(expected)
})
