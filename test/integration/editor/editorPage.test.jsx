import { rmSync } from 'node:fs'
import { join } from 'node:path'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { seedClip, seedProject } from '#dev/seed.js'
import { updateSettings } from '#src/actions/settings.js'
import { paths } from '#src/paths.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { renderApp } from '#test/support/renderApp.jsx'

import { getProjectState } from './support/editing.js'

const getButton = (name) => screen.getByRole('button', { name })

async function press (name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

async function typeTime (buttonName, text) {
  await press(buttonName)
  fireEvent.changeText(await screen.findByLabelText('Time'), text)
  await press('Set')
}

async function renderEditor ({ prepare } = {}) {
  const device = await createTestDevice()
  const seedServices = await device.launch()
  const projectId = await seedProject(seedServices, { name: 'Song' })
  const clip = await seedClip(seedServices, { projectId, name: 'Riff', durationMs: 4000 })
  await prepare?.({ device, services: seedServices, clip })
  const { services } = await renderApp({ device, path: paths.editor({ projectId, clipId: clip.id }) })
  return { device, services, clip, getClip: () => getProjectState(services, projectId).clips[clip.id] }
}

test('acceptance check 7: trimming to 1-2 s makes the duration 1 s, and Undo restores it', async () => {
  await renderEditor()
  await typeTime(/^Start 0:00.00/, '1')
  await typeTime(/^End 0:04.00/, '２')
  await press('Trim')
  expect(screen.getByText('0:01.00 · Edited')).toBeOnTheScreen()

  await press('Undo')
  expect(screen.getByText('0:04.00')).toBeOnTheScreen()
})

test('Save replaces the audio and returns to the map', async () => {
  const { getClip } = await renderEditor()
  await press('Move start later')
  await press('Trim')
  await press('Save')
  await screen.findByRole('button', { name: 'Menu for Riff' })
  expect(getClip().durationMs).toBe(3990)
})

test('a failed Save says so and keeps the edits', async () => {
  const { device } = await renderEditor()
  await press('Fade in')
  device.failAtCall({ matches: ({ methodName }) => methodName === 'write' })
  await press('Save')
  await screen.findByText(/^Couldn’t save/)
  expect(getButton('Undo')).toBeEnabled()
})

test('Cancel asks before it discards edits', async () => {
  const { clip, getClip } = await renderEditor()
  await press('Fade in')
  await press('Cancel')
  await press('Discard')
  await screen.findByRole('button', { name: 'Menu for Riff' })
  expect(getClip()).toEqual(clip)
})

test('the locked Effects tool opens the Store, and the edits are still there afterwards', async () => {
  const { device } = await renderEditor()
  await press('Fade in')
  await press('Effects, locked')
  await waitFor(() => expect(screen.queryByText('0:04.00 · Edited')).toBeNull())
  await act(async () => device.state.emit('backPress'))
  expect(await screen.findByText('0:04.00 · Edited')).toBeOnTheScreen()
})

test('disables the tools that cannot apply to a whole clip without a tempo', async () => {
  await renderEditor()
  await screen.findByRole('button', { name: 'Trim' })
  for (const name of ['Trim', 'Cut', 'Split', 'Paste', 'Trim to whole bars']) expect(getButton(name)).toBeDisabled()
})

test('shows only the tools of the layout, in its order', async () => {
  await renderEditor({ prepare: ({ services }) => updateSettings(services, { toolLayout: ['gain', 'copy'] }) })
  const buttons = await screen.findAllByRole('button', { name: /^(Gain|Copy|Cut)$/ })
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(['Gain', 'Copy'])
})

test('a screen reader can move a selection handle', async () => {
  await renderEditor()
  const handle = await screen.findByRole('adjustable', { name: 'Selection end' })
  await act(async () => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }))
  expect(handle).toHaveAccessibilityValue({ text: '0:03.990' })
})

test('explains that the audio is missing', async () => {
  await renderEditor({ prepare: ({ device, clip }) => rmSync(join(device.documentsDirectory, clip.filePath)) })
  expect(await screen.findByText('This clip’s audio is not on this device.')).toBeOnTheScreen()
})

test('Settings reorders and hides tools without a gesture', async () => {
  const { services } = await renderApp({ path: paths.settings() })
  await press('Move Cut up')
  await waitFor(() => expect(getButton('Move Cut up')).toBeDisabled())
  await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Show Split' })))
  await waitFor(() => expect(services.store.getState().settings.toolLayout.slice(0, 3)).toEqual(['cut', 'trim', 'copy']))
})
