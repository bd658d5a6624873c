import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'
import { waitUntil } from '#test/support/waitUntil.js'

// The clip's 10 seconds span x = 32 to 358.
const WAVEFORM_Y = 300
const getX = (seconds) => 32 + seconds * 32.6

async function openEditor (fields) {
  const phone = await openTestPhone()
  const ids = await phone.evaluate(async ({ seed, services }, fields) => {
    const projectId = await seed.seedProject(services)
    return { projectId, clipId: (await seed.seedClip(services, { projectId, durationMs: 10000, fields })).id }
  }, fields)
  await phone.navigate(paths.editor(ids))
  await phone.page.getByTestId('editor-waveform').waitFor()
  await phone.page.getByRole('button', { name: 'Copy' }).tap({ trial: true })
  return phone
}

const readSeconds = (phone) => phone.evaluate(({ services }) => {
  const { selection, cursorFrame } = services.store.getState().editor.session
  return { start: selection.startFrame / 48000, end: selection.endFrame / 48000, cursor: cursorFrame / 48000 }
})

async function dragHandle (phone, name, toX, options) {
  const { x, y, width, height } = await phone.page.getByRole('slider', { name }).boundingBox()
  await phone.drag({ x: x + width / 2, y: y + height / 2 }, { x: toX, y: y + height / 2 }, { stepCount: 30, ...options })
}

test('a drag across the waveform selects, snapped to the beats', async () => {
  const phone = await openEditor({ tempo: { bpm: 60, beatsPerBar: 4, downbeatFrame: 0 } })
  await phone.drag({ x: getX(2.2), y: WAVEFORM_Y }, { x: getX(5.8), y: WAVEFORM_Y })
  await waitUntil(async () => (await readSeconds(phone)).start > 0)
  expect(await readSeconds(phone)).toEqual({ start: 2, end: 6, cursor: 2 })
})

test('a pinch zooms around the fingers', async () => {
  const phone = await openEditor()
  await phone.pinch({ center: { x: getX(5), y: WAVEFORM_Y }, startDistance: 40, endDistance: 320, stepCount: 40 })
  await phone.tap({ x: getX(0), y: WAVEFORM_Y })
  const { cursor } = await waitUntil(async () => (await readSeconds(phone)).cursor > 0 && readSeconds(phone))
  expect(cursor).toBeGreaterThan(3.5)
  expect(cursor).toBeLessThan(5)
})

test('a handle that is held at the edge scrolls the waveform', async () => {
  const phone = await openEditor()
  for (let count = 0; count < 2; count++) await phone.page.getByRole('button', { name: 'Zoom in' }).tap()
  await dragHandle(phone, 'Selection start', 370, { isReleased: false })
  await phone.page.getByRole('button', { name: /^Start 0:(0[5-9]|10)/ }).waitFor()
  await phone.release()
  await waitUntil(async () => (await readSeconds(phone)).start > 0)
  expect((await readSeconds(phone)).start).toBeGreaterThan(5)
})

test('a tool is dragged to a new position in Settings', async () => {
  const phone = await openTestPhone()
  await phone.navigate(paths.settings())
  const [grip, targetGrip] = ['trim', 'split'].map((toolId) => phone.page.getByTestId(`tool-grip-${toolId}`))
  await targetGrip.tap({ trial: true })
  await phone.drag(grip, targetGrip)
  const toolLayout = await waitUntil(() => phone.evaluate(({ services }) => services.store.getState().settings.toolLayout))
  expect(toolLayout.slice(0, 3)).toEqual(['cut', 'split', 'trim'])
})
