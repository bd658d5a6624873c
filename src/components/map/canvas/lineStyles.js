// Stroke attributes shared by the tiles and by the lines that follow a drag.

/** Lines scale with the map, but never below one point. */
export function getLineStyles ({ colors, scale }) {
  const dashLength = Math.max(2, 3 * scale)
  return {
    edge: { fill: 'none', stroke: colors.outline, strokeWidth: Math.max(1, 1.5 * scale) },
    frame: { fill: 'none', stroke: colors.outline, strokeWidth: Math.max(1, scale), strokeDasharray: [dashLength, dashLength] }
  }
}
