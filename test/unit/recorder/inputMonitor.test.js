import { createInputMonitor } from '#src/recorder/inputMonitor.js'

function summarize (amplitudes) {
  const monitor = createInputMonitor()
  amplitudes.forEach((amplitude, index) => monitor.addTakeSamples({ samples: new Float32Array(4608).fill(amplitude), startFrame: index * 4608 }))
  return monitor.getSummary()
}

test('the live waveform has the absolute peak of each bin', () => {
  expect(summarize([0.25, -0.5]).amplitudes).toEqual([0.25, 0.25, 0.5, 0.5])
})

test('the live waveform keeps only its most recent 256 bins', () => {
  const { amplitudes, firstBinIndex } = summarize(new Array(500).fill(0.5))

  expect([amplitudes.length, firstBinIndex]).toEqual([256, 744])
})

test('clipping is reported for two seconds', () => {
  expect(summarize([1, ...new Array(20).fill(0.5)]).isClipping).toBe(true)
  expect(summarize([1, ...new Array(21).fill(0.5)]).isClipping).toBe(false)
})
