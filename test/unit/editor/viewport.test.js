import { formatTime, parseTime } from '#src/editor/timeText.js'
import { getVisibleToolIds, moveTool } from '#src/editor/toolLayout.js'
import { getNudgeFrameCount, snapToGrid, zoomViewport } from '#src/editor/viewport.js'
import { createGridPaths, getTileRange } from '#src/editor/waveformPaths.js'

const HOUR_FRAME_COUNT = 172800000
const grid = { downbeatFrame: 1000, beatFrameCount: 24000, beatsPerBar: 4 }

test('zooms around the anchor frame', () => {
  expect(zoomViewport({ startFrame: 0, frameCount: 48000 }, { factor: 2, anchorFrame: 12000, totalFrameCount: 48000 }))
    .toEqual({ startFrame: 6000, frameCount: 24000 })
})

test.each([[1e9, 240], [1e-9, HOUR_FRAME_COUNT]])('limits a zoom by %d to %d frames', (factor, frameCount) => {
  expect(zoomViewport({ startFrame: 0, frameCount: 48000 }, { factor, anchorFrame: 0, totalFrameCount: HOUR_FRAME_COUNT }).frameCount).toBe(frameCount)
})

test.each([240, 48000, HOUR_FRAME_COUNT])('loads the same number of bins for %d visible frames', (frameCount) => {
  expect(getTileRange({ startFrame: 0, frameCount }, 390).binCount).toBe(650)
})

test('snaps to a nearby beat', () => {
  expect(snapToGrid(25900, { grid, framesPerPoint: 100 })).toBe(25000)
})

test('does not snap from further than 12 points', () => {
  expect(snapToGrid(26300, { grid, framesPerPoint: 100 })).toBe(26300)
})

test('snaps to bars when the beats are too close to draw', () => {
  expect(snapToGrid(73000, { grid, framesPerPoint: 4000 })).toBe(97000)
})

test('thins the grid of an hour to a few lines', () => {
  const { bars } = createGridPaths({ grid, viewport: { startFrame: 0, frameCount: HOUR_FRAME_COUNT }, totalFrameCount: HOUR_FRAME_COUNT, width: 390, height: 100 })
  expect(bars.match(/V/g)).toHaveLength(15)
})

test.each([[240, 48], [288000, 480], [HOUR_FRAME_COUNT, 480000]])('nudges a view of %d frames by %d', (frameCount, expected) => {
  expect(getNudgeFrameCount({ startFrame: 0, frameCount })).toBe(expected)
})

test.each([['1.5', 72000], [' １：０６．５ ', 3192000], ['1,5', 72000], ['.25', 12000], ['1:00:00', HOUR_FRAME_COUNT]])('reads the time "%s"', (text, frame) => {
  expect(parseTime(text)).toBe(frame)
})

test.each(['', '-1', '1e3', '1:', '1.2.3', 'abc'])('refuses the time "%s"', (text) => {
  expect(parseTime(text)).toBeNull()
})

test('carries a rounded fraction into the minutes', () => {
  expect(formatTime(2879990, 2)).toBe('1:00.00')
})

test('ignores unknown and repeated tools in a stored layout', () => {
  expect(getVisibleToolIds(['gain', 'unknown', 'trim', 'gain'])).toEqual(['gain', 'trim'])
})

test('moves a tool to an index', () => {
  expect(moveTool(['trim', 'cut', 'split'], { toolId: 'trim', toIndex: 2 })).toEqual(['cut', 'split', 'trim'])
})
