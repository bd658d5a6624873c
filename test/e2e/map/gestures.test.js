import { watchReactCommits } from '#dev/browser/reactCommits.js'
import { getPreferencesKey } from '#src/library/recordKeys.js'
import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'
import { waitUntil } from '#test/support/waitUntil.js'

const SCALE = 0.75

/** Opens a map at SCALE with clip A at (0, 0) and clip B at (240, 200). */
async function openMap (phone) {
  const { projectId, clipIds } = await phone.evaluate(async ({ seed, services }, scale) => {
    const projectId = await seed.seedProject(services)
    const first = await seed.seedClip(services, { projectId, name: 'A', x: 0, y: 0, durationMs: 5000 })
    const second = await seed.seedClip(services, { projectId, name: 'B', x: 240, y: 200 })
    services.store.dispatch({ type: 'projectPreferences/projectPreferencesChanged', payload: { projectId, fields: { viewport: { x: 50, y: 100, scale } } } })
    return { projectId, clipIds: [first.id, second.id] }
  }, SCALE)
  await phone.navigate(paths.map({ projectId }))
  const nodes = clipIds.map((clipId) => phone.page.getByTestId(`node-${clipId}`))
  await nodes[0].waitFor()
  const getProjectState = () => phone.evaluate(({ services }, projectId) => services.library.loadProject(projectId), projectId)
  return { projectId, clipIds, nodes, getProjectState, getFirstClip: async () => (await getProjectState()).clips[clipIds[0]] }
}

function waitForPreferences (phone, { projectId }) {
  return waitUntil(() => phone.evaluate(({ services }, key) => services.database.getRecord(key), getPreferencesKey(projectId)))
}

test('dragging a node moves it by the distance in map coordinates', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  const { x, y } = await phone.getCenter(map.nodes[0])
  await phone.drag({ x, y }, { x: x + 30, y: y + 150 })
  await waitUntil(async () => (await map.getFirstClip()).y !== 0)
  expect(await map.getFirstClip()).toMatchObject({ x: 40, y: 200 })
})

test('dragging a node renders React at its start, not for each frame', async () => {
  const phone = await openTestPhone()
  const getCommitCount = await watchReactCommits(phone)
  const map = await openMap(phone)
  const { x, y } = await phone.getCenter(map.nodes[0])
  const initialCommitCount = await getCommitCount()
  await phone.drag({ x, y }, { x, y: y + 240 }, { stepCount: 60, isReleased: false })
  const commitCount = await getCommitCount() - initialCommitCount
  expect(commitCount).toBeGreaterThan(0)
  expect(commitCount).toBeLessThan(8)
})

test('a collaborator’s move leaves the dragged node under the finger', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  const { x, y } = await phone.getCenter(map.nodes[0])
  await phone.drag({ x, y }, { x, y: y + 150 }, { isReleased: false })
  await phone.evaluate(({ services }, { projectId, clipId }) => services.library.commitChanges({
    projectId,
    command: () => [{ entityType: 'clip', entityId: clipId, previousValue: { x: 0 }, nextValue: { x: 300 } }],
    isUndoable: false
  }), { projectId: map.projectId, clipId: map.clipIds[0] })
  const center = await phone.getCenter(phone.page.getByTestId(`moving-node-${map.clipIds[0]}`))
  expect(center).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y + 150, 0) })
})

test('a node can be dragged after Zoom to fit interrupts a flick', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  await phone.getCenter(map.nodes[0])
  await phone.flick({ x: 100, y: 560 }, { x: 300, y: 560 })
  await map.nodes[0].waitFor({ state: 'detached' })
  await phone.page.getByRole('button', { name: 'Zoom to fit' }).dispatchEvent('click')
  const { x, y } = await phone.getCenter(map.nodes[0])
  await phone.drag({ x, y }, { x, y: y + 100 })
  await waitUntil(async () => (await map.getFirstClip()).y !== 0)
  expect((await map.getFirstClip()).x).toBe(0)
})

test('dragging from a handle to another node chains them', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  await phone.drag(phone.page.getByTestId(`handle-${map.clipIds[0]}`), map.nodes[1])
  const edge = await waitUntil(async () => Object.values((await map.getProjectState()).edges)[0])
  expect([edge.fromClipId, edge.toClipId]).toEqual(map.clipIds)
})

test('tapping the middle of an edge removes it', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  await phone.evaluate(({ seed, services }, chain) => seed.seedChain(services, chain), { projectId: map.projectId, clipIds: map.clipIds })
  await phone.page.getByLabel('A, 0:05, chain start, then B').waitFor()
  const [source, target] = await Promise.all(map.nodes.map(phone.getCenter))
  await phone.tap({ x: (source.x + target.x) / 2, y: (source.y + target.y) / 2 })
  await phone.page.getByText('“B” no longer follows “A”.').waitFor()
  expect((await map.getProjectState()).edges).toEqual({})
})

test('holding a node at the edge of the canvas scrolls the map', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  const { y } = await phone.getCenter(map.nodes[0])
  await phone.drag(map.nodes[0], { x: 385, y }, { isReleased: false })
  await map.nodes[1].waitFor({ state: 'detached' })
  await phone.release()
  await waitUntil(async () => (await map.getFirstClip()).x !== 0)
  expect((await map.getFirstClip()).x).toBeGreaterThan(800)
})

test('a pinch zooms about its centre', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  const center = await phone.getCenter(map.nodes[0])
  await phone.pinch({ center, startDistance: 60, endDistance: 160, stepCount: 25 })
  await waitUntil(async () => (await map.nodes[0].boundingBox()).width > 150)
  const zoomedCenter = await phone.getCenter(map.nodes[0])
  expect(Math.hypot(zoomedCenter.x - center.x, zoomedCenter.y - center.y)).toBeLessThan(8)
})

test('a pinch that starts on a node continues into the overview', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  const { x, y } = await phone.getCenter(map.nodes[0])
  await phone.pinch({ center: { x: x + 130, y }, startDistance: 260, endDistance: 30, stepCount: 40 })
  const { viewport } = await waitForPreferences(phone, map)
  expect([viewport.scale, await map.getFirstClip()]).toMatchObject([0.25, { x: 0, y: 0 }])
})

test('the viewport is the same after a restart', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  await phone.page.getByRole('button', { name: 'Map tools' }).tap()
  await phone.page.getByRole('button', { name: 'Zoom out' }).tap()
  await waitForPreferences(phone, map)
  await phone.reload()
  await phone.navigate(paths.map(map))
  expect((await map.nodes[0].boundingBox()).width).toBeCloseTo(70)
})

test('a long press opens the node menu', async () => {
  const phone = await openTestPhone()
  const map = await openMap(phone)
  await phone.longPress(map.nodes[1])
  expect(await phone.page.getByRole('dialog').getByRole('heading').textContent()).toBe('B')
})

test('tapping the overview of 1,000 clips zooms in and mounts only nearby nodes', async () => {
  const phone = await openTestPhone()
  await phone.navigate(paths.map(await phone.evaluate(({ seed, services }) => seed.seedLargeProject(services, { clipCount: 1000 }))))
  await phone.tap(await phone.getCenter(phone.page.getByTestId('map-canvas')))
  await phone.page.getByRole('button', { name: /^Menu for/ }).first().waitFor()
  expect(await phone.page.getByTestId(/^node-/).count()).toBeLessThan(100)
})
