// A clip's thumbnail: 48 linear amplitudes as hexadecimal bytes, scaled so
// that the loudest is 255.

export const THUMBNAIL_BIN_COUNT = 48

export function encodeThumbnail (amplitudes) {
  const maxAmplitude = Math.max(...amplitudes) || 1
  return Array.from(amplitudes, (amplitude) => (
    Math.round(amplitude / maxAmplitude * 255).toString(16).padStart(2, '0')
  )).join('')
}

export function decodeThumbnail (thumbnailPeaks) {
  return thumbnailPeaks.match(/../g).map((digits) => parseInt(digits, 16) / 255)
}
