// Derives colours from the palette's #rrggbb values.

export function withOpacity (hexColor, opacity) {
  const alphaHex = Math.round(opacity * 255).toString(16).padStart(2, '0')
  return `${hexColor.slice(0, 7)}${alphaHex}`
}
