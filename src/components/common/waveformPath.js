// Converts amplitudes to the SVG path of a bar waveform.

const MIN_BAR_HEIGHT = 1.5

export function parseThumbnailPeaks (hex) {
  return Array.from({ length: hex.length / 2 }, (_, index) => parseInt(hex.slice(index * 2, index * 2 + 2), 16) / 255)
}

// With more amplitudes than bars a bar shows the loudest of its range; with fewer it is interpolated.
function getBarAmplitude ({ amplitudes, barIndex, barCount }) {
  if (amplitudes.length < barCount) {
    const position = barIndex * (amplitudes.length - 1) / (barCount - 1)
    const lower = amplitudes[Math.floor(position)]
    return lower + (amplitudes[Math.ceil(position)] - lower) * (position % 1)
  }
  const endIndex = Math.floor((barIndex + 1) * amplitudes.length / barCount)
  let peak = 0
  for (let index = Math.floor(barIndex * amplitudes.length / barCount); index < endIndex; index++) {
    peak = Math.max(peak, amplitudes[index])
  }
  return peak
}

function roundToTenth (value) {
  return Math.round(value * 10) / 10
}

export function createBarsPath ({ amplitudes, width, height, barWidth = 2, gap = 1 }) {
  if (amplitudes.length === 0) return ''
  const pitch = barWidth + gap
  const barCount = Math.floor((width + gap) / pitch)
  let path = ''
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const amplitude = Math.min(1, getBarAmplitude({ amplitudes, barIndex, barCount }))
    const barHeight = roundToTenth(Math.max(MIN_BAR_HEIGHT, amplitude * height))
    path += `M${roundToTenth(barIndex * pitch)} ${roundToTenth((height - barHeight) / 2)}h${barWidth}v${barHeight}h-${barWidth}z`
  }
  return path
}
