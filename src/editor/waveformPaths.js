// SVG paths of the Editor's waveform, rebuilt on the UI thread for each frame
// of a gesture. They draw from a tile: peaks that reach past the viewport on
// both sides, so that files are read only when the tile changes.

import { getBeatsPerGridLine, getFrameForX, getFramesPerPoint, getXForFrame } from './viewport.js'

const BAR_PITCH = 3
const BAR_WIDTH = 2
const TILE_PAGE_COUNT = 5
const FLAG_SIZE = 9
const EMPTY_PATH = 'M0 0'

// Slightly compresses the amplitude axis, so that a quiet recording is still readable.
const AMPLITUDE_EXPONENT = 0.75

// A page has one bin for each bar on screen, and the viewport spans one or two pages.
export function getTileRange (viewport, width) {
  'worklet'
  const framesPerBin = 2 ** Math.max(0, Math.floor(Math.log2(getFramesPerPoint(viewport, width) * BAR_PITCH)))
  const pageBinCount = Math.ceil(width / BAR_PITCH)
  const pageIndex = Math.max(0, Math.floor(viewport.startFrame / (pageBinCount * framesPerBin)) - 1)
  return { startFrame: pageIndex * pageBinCount * framesPerBin, framesPerBin, binCount: TILE_PAGE_COUNT * pageBinCount }
}

function createRectangle (x, y, width, height) {
  'worklet'
  return `M${x.toFixed(1)} ${y.toFixed(1)}h${width.toFixed(1)}v${height.toFixed(1)}h${(-width).toFixed(1)}z`
}

// Bars are anchored to the audio, not to the screen, so that they keep their heights while it scrolls.
export function createBarPaths ({ tile, viewport, selection, totalFrameCount, width, height }) {
  'worklet'
  const paths = { selected: EMPTY_PATH, unselected: EMPTY_PATH }
  if (!tile) return paths
  const framesPerBar = getFramesPerPoint(viewport, width) * BAR_PITCH
  const endFrame = Math.min(totalFrameCount - framesPerBar / 2, getFrameForX(viewport, width, width))
  const centerY = height / 2

  for (let barIndex = Math.max(0, Math.floor(getFrameForX(viewport, width, 0) / framesPerBar)); barIndex * framesPerBar < endFrame; barIndex++) {
    const frame = barIndex * framesPerBar
    const firstBinIndex = Math.floor((frame - tile.startFrame) / tile.framesPerBin)
    if (firstBinIndex < 0 || firstBinIndex >= tile.binCount) continue
    const endBinIndex = Math.min(tile.binCount, Math.floor((frame + framesPerBar - tile.startFrame) / tile.framesPerBin))
    let minimum = tile.peaks[2 * firstBinIndex]
    let maximum = tile.peaks[2 * firstBinIndex + 1]
    for (let binIndex = firstBinIndex + 1; binIndex < endBinIndex; binIndex++) {
      minimum = Math.min(minimum, tile.peaks[2 * binIndex])
      maximum = Math.max(maximum, tile.peaks[2 * binIndex + 1])
    }
    const upperHeight = Math.max(0.5, maximum ** AMPLITUDE_EXPONENT * centerY)
    const lowerHeight = Math.max(0.5, (-minimum) ** AMPLITUDE_EXPONENT * centerY)
    const centerFrame = frame + framesPerBar / 2
    const pathName = centerFrame >= selection.startFrame && centerFrame < selection.endFrame ? 'selected' : 'unselected'
    paths[pathName] += createRectangle(getXForFrame(viewport, width, frame), centerY - upperHeight, BAR_WIDTH, upperHeight + lowerHeight)
  }
  return paths
}

// Its sides stop just off screen, because a zoomed selection can be millions of points wide.
export function createSelectionPath ({ viewport, selection, width, height }) {
  'worklet'
  const left = Math.min(width + 2, Math.max(-2, getXForFrame(viewport, width, selection.startFrame)))
  const right = Math.min(width + 2, Math.max(-2, getXForFrame(viewport, width, selection.endFrame)))
  return createRectangle(left, -1, right - left, height + 2)
}

// Vertical lines, each with a flag at the top if `hasFlags`.
export function createLinesPath ({ frames, hasFlags, viewport, width, height }) {
  'worklet'
  return frames.reduce((path, frame) => {
    const x = getXForFrame(viewport, width, frame)
    if (x < -FLAG_SIZE || x > width) return path
    const flag = hasFlags ? `M${x.toFixed(1)} 0l${FLAG_SIZE} ${FLAG_SIZE / 2}l${-FLAG_SIZE} ${FLAG_SIZE / 2}z` : ''
    return `${path}M${x.toFixed(1)} 0V${height}${flag}`
  }, EMPTY_PATH)
}

export function createGridPaths ({ grid, viewport, totalFrameCount, width, height }) {
  'worklet'
  const paths = { bars: EMPTY_PATH, beats: EMPTY_PATH }
  if (!grid) return paths
  const beatsPerLine = getBeatsPerGridLine(grid, getFramesPerPoint(viewport, width))
  const startFrame = Math.max(0, getFrameForX(viewport, width, 0))
  const endFrame = Math.min(totalFrameCount, getFrameForX(viewport, width, width))
  let beatIndex = Math.ceil((startFrame - grid.downbeatFrame) / (grid.beatFrameCount * beatsPerLine)) * beatsPerLine
  for (; grid.downbeatFrame + beatIndex * grid.beatFrameCount <= endFrame; beatIndex += beatsPerLine) {
    const x = getXForFrame(viewport, width, grid.downbeatFrame + beatIndex * grid.beatFrameCount)
    paths[beatIndex % grid.beatsPerBar === 0 ? 'bars' : 'beats'] += `M${x.toFixed(1)} 0V${height}`
  }
  return paths
}
