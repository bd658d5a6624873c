// Quantities with their units, which are the same in both languages.

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

function roundToTenth (value) {
  return Math.round(value * 10) / 10
}

/** Uses decimal units, as the storage screens of iOS and Android do. */
export function formatByteCount (byteCount) {
  let value = byteCount
  let unitIndex = 0
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000
    unitIndex++
  }
  const hasDecimal = unitIndex >= BYTE_UNITS.indexOf('MB') && value < 100
  return `${hasDecimal ? roundToTenth(value) : Math.round(value)} ${BYTE_UNITS[unitIndex]}`
}

export function formatDecibels (gainDb) {
  if (gainDb === -Infinity) return '−∞ dB'
  const magnitude = roundToTenth(Math.abs(gainDb))
  if (magnitude === 0) return '0 dB'
  return `${gainDb > 0 ? '+' : '−'}${magnitude} dB`
}

export function formatFrequency (frequencyHz) {
  const roundedHz = Math.round(frequencyHz)
  return roundedHz < 1000 ? `${roundedHz} Hz` : `${roundToTenth(frequencyHz / 1000)} kHz`
}

export function formatPercent (fraction) {
  return `${Math.round(fraction * 100)}%`
}
