import { act, fireEvent, screen } from '@testing-library/react-native'

import { paths } from '#src/paths.js'
import { createProjectApp } from '#test/integration/player/support.js'
import { renderApp } from '#test/support/renderApp.jsx'
import { waitUntil } from '#test/support/waitUntil.js'
import { createToneWave } from '#test/support/waveFixtures.js'
import { buyExportAddOn, writeFixture } from './support.js'

async function pressControl (role, name) {
  fireEvent.press(await screen.findByRole(role, { name }))
}

async function openMap (state) {
  const app = await createProjectApp({ clipOptions: [{ durationMs: 4000 }, { durationMs: 3000 }], isChained: true, state })
  return { ...app, ...await renderApp({ device: app.device, path: paths.map(app) }) }
}

async function openExportSheet (state) {
  const app = await openMap(state)
  await pressControl('button', 'Menu for A')
  await pressControl('button', 'Export')
  await screen.findByRole('button', { name: 'Export and share' })
  return app
}

test('the sheet exports the clip in the chosen format, and closes once it is shared', async () => {
  const { device } = await openExportSheet()

  await pressControl('radio', 'AAC · 96 KB')
  await pressControl('button', 'Export and share')

  await screen.findByRole('button', { name: 'Menu for A' })
  expect(device.sharedFiles.map(({ name }) => name)).toEqual(['A.m4a'])
})

test('a locked row opens the Store', async () => {
  await openExportSheet()

  await pressControl('radio', /^Chain as one file.*locked/)

  expect(await screen.findByText('Unlocks what you tapped')).toBeOnTheScreen()
})

test('with the add-on, the chain shows its length and can be exported', async () => {
  const { device, services } = await openExportSheet()
  await act(() => buyExportAddOn(services))

  await pressControl('radio', /^Chain as one file/)
  expect(screen.getByRole('radio', { name: /^Chain as one file/, checked: true })).toHaveTextContent('Chain as one file2 clips · 0:07')
  await pressControl('button', 'Export and share')

  await screen.findByRole('button', { name: 'Menu for A' })
  expect(device.sharedFiles.map(({ name }) => name)).toEqual(['Song - Chain.wav'])
})

test('a failed export says why in the sheet', async () => {
  const { device } = await openExportSheet()
  device.state.set({ freeByteCount: 10e6 })

  await pressControl('button', 'Export and share')

  expect(await screen.findByText('Not enough space. Free up 10.4 MB on this phone, then try again.')).toBeOnTheScreen()
})

test('Cancel ends an export without sharing, and the sheet stays open', async () => {
  const { device, services } = await openExportSheet()
  let finishCheck
  services.audioFiles.checkAudio = () => new Promise((resolve) => { finishCheck = resolve })

  await pressControl('button', 'Export and share')
  await pressControl('button', 'Cancel')
  await waitUntil(() => finishCheck)
  finishCheck('ok')

  expect(await screen.findByRole('button', { name: 'Export and share' })).toBeEnabled()
  expect(device.sharedFiles).toEqual([])
})

test('an import names the refused file and puts the other on the map', async () => {
  const app = await openMap()
  app.device.pickedFilePaths = [writeFixture(app, 'Demo.mp3', 'ID3'), writeFixture(app, 'Bass line.wav', createToneWave({ sampleRate: 48000 }))]

  await pressControl('button', 'Import file')

  expect(await screen.findByText('Demo.mp3')).toBeOnTheScreen()
  expect(screen.getByText(/^Unsupported format/)).toBeOnTheScreen()
  await pressControl('button', 'OK')
  expect(await screen.findByRole('button', { name: 'Menu for Bass line' })).toBeOnTheScreen()
})
