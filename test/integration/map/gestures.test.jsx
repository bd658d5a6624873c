import { screen, waitFor } from '@testing-library/react-native'

import { updateProjectPreferences } from '#src/actions/projects.js'
import { deleteClips, moveClips } from '#src/project/commands/clips.js'

import { drag, openMap, startDrag, tapGround } from './mapFixture.jsx'

test('a dragged node stays under the finger through a remote move', async () => {
  const map = await openMap()
  const gesture = await startDrag({ from: [90, 80], to: [120, 280] })
  await map.commitRemotely(moveClips, { positions: [{ clipId: map.clipIds.A, x: 500, y: 500 }] })
  expect(screen.getByTestId(`moving-node-${map.clipIds.A}`, { includeHiddenElements: true })).toHaveStyle({ left: 20, top: 40 })
  await gesture.release()
  await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 50, y: 240 }))
})

test('a drag moves the rest of a group when a collaborator deletes one member', async () => {
  const map = await openMap({ positions: { A: [100, 100], B: [400, 100] }, layers: ['A', 'B'] })
  const gesture = await startDrag({ from: [140, 84], to: [190, 184] })
  await map.commitRemotely(deleteClips, { clipIds: [map.clipIds.B] })
  await gesture.release()
  await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 150, y: 200 }))
})

test('a cancelled drag moves nothing', async () => {
  const map = await openMap()
  await (await startDrag({ from: [90, 80], to: [120, 280] })).cancel()
  await waitFor(() => expect(screen.queryByTestId(`moving-node-${map.clipIds.A}`, { includeHiddenElements: true })).toBeNull())
  expect(map.getClip('A')).toMatchObject({ x: 20, y: 40 })
})

test('dragging a frame label moves the whole layer group', async () => {
  const map = await openMap({ positions: { A: [100, 100], B: [400, 100] }, layers: ['A', 'B'] })
  await drag({ from: [140, 84], to: [190, 184] })
  await waitFor(() => expect([map.getClip('A'), map.getClip('B')]).toMatchObject([{ x: 150, y: 200 }, { x: 150, y: 290 }]))
})

test('an edge that closes a cycle is refused with its reason and a haptic', async () => {
  const map = await openMap({ chain: ['A', 'B'] })
  await drag({ from: [360, 80], to: [90, 80] })
  expect(await screen.findByText(/Turn on Loop/)).toBeOnTheScreen()
  expect([map.listEdges(), map.device.state.get().hapticTypes]).toEqual([['A>B'], ['notificationError']])
})

test('an edge may close a cycle while Loop is on', async () => {
  const prepare = ({ services, projectId }) => updateProjectPreferences(services, { projectId, fields: { isLoopEnabled: true } })
  const map = await openMap({ chain: ['A', 'B'], prepare })
  await drag({ from: [360, 80], to: [90, 80] })
  await waitFor(() => expect(map.listEdges()).toEqual(['A>B', 'B>A']))
})

test('tapping an edge removes it', async () => {
  const map = await openMap({ chain: ['A', 'B'] })
  await tapGround([190, 86])
  await screen.findByText('“B” no longer follows “A”.')
  expect(map.listEdges()).toEqual([])
})

test('a tap on a node does not remove the edge under it', async () => {
  const map = await openMap({ positions: { A: [0, 40], B: [600, 40], C: [300, 40] }, chain: ['A', 'B'] })
  await tapGround([370, 80])
  await drag({ from: [370, 80], to: [370, 280] })
  await waitFor(() => expect(map.getClip('C').y).toBe(240))
  expect(map.listEdges()).toEqual(['A>B'])
})

test('a flick keeps the map moving after the release', async () => {
  const map = await openMap()
  await (await startDrag({ from: [300, 400], to: [310, 400] })).release({ velocityX: 300 })
  await waitFor(() => expect(map.getViewport().x).toBeGreaterThan(20))
})

test('a tap just outside a menu button opens the menu when zoomed out', async () => {
  await openMap({ scale: 0.6 })
  await tapGround([110, 86])
  expect(await screen.findByRole('heading', { name: 'A' })).toBeOnTheScreen()
})

test('panning the ground stores the viewport', async () => {
  const map = await openMap()
  await drag({ from: [300, 400], to: [250, 430] })
  await waitFor(() => expect(map.getViewport()).toEqual({ x: -50, y: 30, scale: 1 }))
})
