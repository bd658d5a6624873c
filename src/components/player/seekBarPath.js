// The seek bar's shape: one block per segment of a chain.

const GAP_WIDTH = 2
// A segment narrower than this joins the next one, which bounds the path's size for a chain of any length.
const MIN_BLOCK_WIDTH = 6

export function createSeekBarPath ({ timeline: { segments, frameCount }, width, height }) {
  const createBlock = (startX, endX) => `M${startX} 0H${endX}V${height}H${startX}z`
  let path = ''
  let startX = 0
  for (const { startFrame } of segments) {
    const x = Math.round(startFrame / frameCount * width)
    if (x - startX < MIN_BLOCK_WIDTH || width - x < MIN_BLOCK_WIDTH) continue
    path += createBlock(startX, x - GAP_WIDTH)
    startX = x
  }
  return path + createBlock(startX, width)
}
