// Each screen that the map opens, there and back by touch.
import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'

async function openMap () {
  const phone = await openTestPhone({ state: { earphones: 'wired', microphoneSource: 'melody' } })
  const { page } = phone
  const projectId = await phone.evaluate(async ({ seed, services }) => {
    const projectId = await seed.seedProject(services, { name: 'Song' })
    const first = await seed.seedClip(services, { projectId, name: 'A', x: 0, y: 0, durationMs: 20000 })
    const second = await seed.seedClip(services, { projectId, name: 'B', x: 196, y: 0, durationMs: 20000 })
    await seed.seedChain(services, { projectId, clipIds: [first.id, second.id] })
    return projectId
  })
  await phone.navigate(paths.map({ projectId }))
  const getButton = (name) => page.getByRole('button', { name, exact: true }).last()

  async function tapButtons (...names) {
    for (const name of names) await getButton(name).tap()
  }

  async function recordAndSave () {
    await page.getByText('Ready', { exact: true }).waitFor()
    await tapButtons('Record')
    await page.getByLabel(/^Elapsed time .*[1-9]/).waitFor()
    await tapButtons('Save')
    await page.getByTestId('map-canvas').waitFor()
  }

  const getProjectState = () => phone.evaluate(({ services }, projectId) => services.library.loadProject(projectId), projectId)
  const getClip = async (name) => Object.values((await getProjectState()).clips).find((clip) => clip.name === name)
  return { page, getButton, tapButtons, recordAndSave, getClip }
}

test('Back from the map goes Home after a recording', async () => {
  const { getButton, tapButtons, recordAndSave } = await openMap()
  await tapButtons('Record')
  await recordAndSave()
  await tapButtons('Back')
  expect(await getButton('Song').textContent()).toContain('3 clips')
})

test('Re-record replaces the audio as one undo step', async () => {
  const { getButton, tapButtons, recordAndSave, getClip } = await openMap()
  await tapButtons('Menu for A', 'Re-record')
  await recordAndSave()
  expect((await getClip('A')).durationMs).toBeLessThan(20000)
  await tapButtons('Undo')
  await getButton('A, 0:20, chain start, then B').waitFor()
})

test('Record a layer makes a group whose frame opens the Layers page', async () => {
  const { page, tapButtons, recordAndSave } = await openMap()
  await tapButtons('Menu for A', 'Record a layer')
  await recordAndSave()
  await tapButtons(/^Layers 2 of 3/)
  expect(await page.getByRole('heading').first().textContent()).toBe('Layers')
})

test('a saved edit returns to the map', async () => {
  const { page, tapButtons, getClip } = await openMap()
  await tapButtons('Menu for B', 'Edit', 'Add marker', 'Save')
  await page.getByTestId('map-canvas').waitFor()
  expect((await getClip('B')).markerFrames).toEqual([0])
})

test('buying Effects returns to the node menu, which then opens them', async () => {
  const { page, tapButtons } = await openMap()
  await tapButtons('Menu for A', 'Effects, locked', /^Buy Effects/, 'Effects')
  await page.getByTestId('map-canvas').waitFor({ state: 'detached' })
  expect(await page.getByRole('heading').first().textContent()).toBe('Effects')
})

test('Move to project can make the project, and its notice opens it', async () => {
  const { page, getButton, tapButtons, getClip } = await openMap()
  await tapButtons('Menu for B', 'Move to project', 'New Project')
  await page.getByRole('textbox').fill('Album')
  await tapButtons('Create', 'Open')
  await page.getByRole('heading', { name: 'Album' }).waitFor()
  await getButton('Menu for B').waitFor()
  expect(await getClip('B')).toBeUndefined()
})

test('the Share button exports the chain after a purchase', async () => {
  const { page, tapButtons } = await openMap()
  await tapButtons('Share', 'Export')
  await page.getByRole('radio', { name: /^Chain as one file/ }).tap()
  await tapButtons(/^Buy Chain export/)
  const [download] = await Promise.all([page.waitForEvent('download'), tapButtons('Export and share')])
  expect(download.suggestedFilename()).toMatch(/^Song.*\.wav$/)
})
