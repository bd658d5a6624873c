import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'
import { waitUntil } from '#test/support/waitUntil.js'

// Opens a page on a project whose clips A and B, of 10 s each, are both chained and layered.
async function openPage (getPath) {
  const phone = await openTestPhone()
  const parameters = await phone.evaluate(async ({ seed, services }) => {
    const projectId = await seed.seedProject(services)
    const clipIds = []
    for (const name of ['A', 'B']) clipIds.push((await seed.seedClip(services, { projectId, name, durationMs: 10000 })).id)
    await seed.seedChain(services, { projectId, clipIds })
    await seed.seedLayerGroup(services, { projectId, clipIds })
    return { projectId, clipId: clipIds[0], layerGroupId: Object.keys((await services.library.loadProject(projectId)).layerGroups)[0] }
  })
  await phone.navigate(getPath(parameters))
  const getProjectState = () => phone.evaluate(({ services }, projectId) => services.library.loadProject(projectId), parameters.projectId)
  return { phone, ...parameters, getProjectState }
}

async function getPoint (locator, widthRatio = 0.5) {
  await locator.tap({ trial: true })
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width * widthRatio, y: y + height / 2 }
}

test('dragging a lane changes its layer\'s offset by the distance in time', async () => {
  const { phone, layerGroupId, getProjectState } = await openPage(paths.layers)
  const lane = phone.page.getByRole('slider', { name: 'Start of B' })
  const [from, to] = [await getPoint(lane, 0.3), await getPoint(lane, 0.5)]

  await phone.drag(from, to)

  const offsetMs = await waitUntil(async () => (await getProjectState()).layerGroups[layerGroupId].offsetsMs[1])
  // A fifth of the clip, less the distance that activates the gesture.
  expect(offsetMs).toBeGreaterThan(1600)
  expect(offsetMs).toBeLessThanOrEqual(2000)
})

test('dragging a band\'s handle up and to the right raises its gain and frequency, as one undo step', async () => {
  const { phone, projectId, clipId, getProjectState } = await openPage(paths.effects)
  await phone.dispatch({ type: 'purchases/purchasesChanged', payload: { effects: { productId: 'effects', status: 'owned' } } })
  const { x, y } = await getPoint(phone.page.getByTestId('band-handle-1'))

  await phone.drag({ x, y }, { x: x + 45, y: y - 75 })

  const { eq } = await waitUntil(async () => (await getProjectState()).clips[clipId].effects)
  await phone.evaluate(({ services }, projectId) => services.library.undo(projectId), projectId)
  expect(eq[1]).toEqual({ freqHz: expect.closeTo(2000, -3), gainDb: 12, q: 1 })
  expect((await getProjectState()).clips[clipId].effects).toBeNull()
})

test('a tap on the seek bar plays the chain from there, and playback refills until its end', async () => {
  const { phone } = await openPage(paths.map)

  await phone.tap(await getPoint(phone.page.getByRole('slider', { name: 'Playback position' }), 0.8))

  await phone.page.getByText('Chain 2 of 2 · 0:19 / 0:20').waitFor()
  await phone.page.getByRole('button', { name: 'Play chain' }).waitFor()
  expect(await phone.evaluate(({ services }) => services.store.getState().playback.status)).toBe('idle')
})
