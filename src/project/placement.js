// Where nodes go on the map. A position is a node's top left corner, in points at zoom 1.

export const NODE_WIDTH = 140
export const NODE_HEIGHT = 80
export const COLUMN_PITCH = NODE_WIDTH + 56
export const ROW_PITCH = NODE_HEIGHT + 48
export const STACK_PITCH = NODE_HEIGHT + 10

const NODE_CLEARANCE = 8

export function isPositionFree (clips, { x, y }) {
  return !clips.some((clip) => Math.abs(clip.x - x) < NODE_WIDTH + NODE_CLEARANCE && Math.abs(clip.y - y) < NODE_HEIGHT + NODE_CLEARANCE)
}

/**
 * Returns a position next to `anchor` that covers none of `clips`. It tries the
 * other side of a two-column layout first, because a phone is narrow, and then
 * each row below. `stackCount` nodes must fit there, one under the other.
 */
export function findFreePosition ({ clips, anchor, stackCount = 1 }) {
  if (!anchor) return { x: 0, y: 0 }
  const hasLeftNeighbor = !isPositionFree(clips, { x: anchor.x - COLUMN_PITCH, y: anchor.y })
  const leftX = hasLeftNeighbor ? anchor.x - COLUMN_PITCH : anchor.x
  const nearbyClips = clips.filter((clip) => Math.abs(clip.x - anchor.x) < 2 * COLUMN_PITCH && clip.y > anchor.y - ROW_PITCH)
  const canHoldStack = ({ x, y }) =>
    Array.from({ length: stackCount }, (_, index) => ({ x, y: y + index * STACK_PITCH })).every((position) => isPositionFree(nearbyClips, position))

  for (let y = anchor.y; ; y += ROW_PITCH) {
    const position = [{ x: leftX, y }, { x: leftX + COLUMN_PITCH, y }].find(canHoldStack)
    if (position) return position
  }
}

/** Returns the first free position under `anchor`, in its column. */
export function findStackPosition ({ clips, anchor }) {
  const columnClips = clips.filter((clip) => Math.abs(clip.x - anchor.x) < COLUMN_PITCH && clip.y >= anchor.y)
  const position = { x: anchor.x, y: anchor.y + STACK_PITCH }
  while (!isPositionFree(columnClips, position)) position.y += STACK_PITCH
  return position
}
