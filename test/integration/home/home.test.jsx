import { fireEvent, screen } from '@testing-library/react-native'

import { seedClip, seedProject } from '#dev/seed.js'
import { paths } from '#src/paths.js'
import { deleteClips } from '#src/project/commands/clips.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { renderApp } from '#test/support/renderApp.jsx'
import { waitUntil } from '#test/support/waitUntil.js'

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }))

async function createDeviceWithSong () {
  const device = await createTestDevice()
  const services = await device.launch()
  const projectId = await seedProject(services, { name: 'Harbour Lights' })
  const verse = await seedClip(services, { projectId, name: 'Verse', fields: { lyricsText: 'Am\nCafé by the water' } })
  await seedClip(services, { projectId, name: 'Chorus', fields: { isFavorite: true } })
  return { device, projectId, verse }
}

async function renderHomeWithSong () {
  const song = await createDeviceWithSong()
  return { ...song, ...await renderApp({ device: song.device }) }
}

test('New Project on an empty Home opens the new project’s map', async () => {
  await renderApp()
  await screen.findByText('No projects yet')
  await pressButton('New Project')
  fireEvent.changeText(await screen.findByLabelText('Name'), ' 夜明け 🎸 ')
  await pressButton('Create')
  expect(await screen.findByText('Record or import a clip to start')).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: '夜明け 🎸' })).toBeOnTheScreen()
})

test('a project’s row shows its clip count, length and date', async () => {
  await renderHomeWithSong()
  expect(await screen.findByRole('button', { name: 'Harbour Lights' })).toHaveTextContent('Harbour Lights2 clips · 0:02Just now')
})

test('a long press offers Rename, and the list shows the new name', async () => {
  await renderHomeWithSong()
  fireEvent(await screen.findByRole('button', { name: 'Harbour Lights' }), 'longPress')
  await pressButton('Rename')
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Low Tide')
  await pressButton('Save')
  expect(await screen.findByRole('button', { name: 'Low Tide' })).toBeOnTheScreen()
})

test('Duplicate adds a copy to the list', async () => {
  await renderHomeWithSong()
  await pressButton('Menu for Harbour Lights')
  await pressButton('Duplicate')
  expect(await screen.findByRole('button', { name: 'Harbour Lights copy' })).toBeOnTheScreen()
})

test('Delete removes a project only after confirmation', async () => {
  const { device } = await renderHomeWithSong()
  await pressButton('Menu for Harbour Lights')
  await pressButton('Delete')
  await screen.findByText('Delete “Harbour Lights”?')
  expect(device.listFiles()).not.toEqual([])
  await pressButton('Delete')
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen()
})

test('search finds a clip by its lyrics and plays it in place', async () => {
  const { services, verse } = await renderHomeWithSong()
  fireEvent.changeText(await screen.findByLabelText('Search projects and clips'), 'CAFE')
  await pressButton('Play Verse')
  await screen.findByRole('button', { name: 'Pause Verse' })
  expect(services.store.getState().playback.source.clipId).toBe(verse.id)
})

test('the favourites filter lists only favourite clips', async () => {
  await renderHomeWithSong()
  await pressButton('Favourites only')
  expect(await screen.findByRole('button', { name: 'Chorus' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Verse' })).toBeNull()
})

test('Restore in Recently Deleted puts the clip back', async () => {
  const { device, projectId, verse } = await createDeviceWithSong()
  await device.services.library.commitChanges({ projectId, command: deleteClips, parameters: { clipIds: [verse.id] } })
  const { services } = await renderApp({ device, path: paths.recentlyDeleted() })
  await pressButton('Restore Verse')
  await screen.findByText('Nothing deleted')
  expect(services.store.getState().projects.byId[projectId].clips[verse.id].name).toBe('Verse')
})

test('with Record on launch, the next launch starts recording', async () => {
  const { device, services } = await renderApp({ path: paths.settings() })
  fireEvent.press(await screen.findByRole('switch', { name: 'Record on launch' }))
  await waitUntil(async () => (await services.database.getRecord('settings'))?.recordOnLaunch)
  await renderApp({ device })
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('launching from riffatlas://record starts recording', async () => {
  await renderApp({ device: await createTestDevice({ state: { initialUrl: 'riffatlas://record' } }) })
  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('the search is still there after a visit to a result', async () => {
  await renderHomeWithSong()
  fireEvent.changeText(await screen.findByLabelText('Search projects and clips'), 'verse')
  await pressButton('Verse')
  await pressButton('Back')
  expect(await screen.findByLabelText('Search projects and clips')).toHaveDisplayValue('verse')
})

test('a clip in Recently Deleted plays and stops', async () => {
  const { device, projectId, verse } = await createDeviceWithSong()
  await device.services.library.commitChanges({ projectId, command: deleteClips, parameters: { clipIds: [verse.id] } })
  const { services } = await renderApp({ device, path: paths.recentlyDeleted() })
  await pressButton('Play Verse')
  await screen.findByRole('button', { name: 'Stop Verse' })
  expect(services.player.getTimeline().regions[0].filePath).toBe(verse.filePath)
  await pressButton('Stop Verse')
  expect(await screen.findByRole('button', { name: 'Play Verse' })).toBeOnTheScreen()
})

test('Try again opens the library after a launch that failed', async () => {
  const device = await createTestDevice()
  device.failAtCall({ matches: ({ methodName }) => methodName === 'getMany' })
  await renderApp({ device })
  await screen.findByText('Can\'t open your library')
  await pressButton('Try again')
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen()
})

test('a default BPM typed in full-width digits is stored', async () => {
  const { services } = await renderApp({ path: paths.settings() })
  const field = await screen.findByLabelText('Default BPM')
  fireEvent.changeText(field, '９７')
  fireEvent(field, 'submitEditing')
  expect(await waitUntil(() => services.database.getRecord('settings'))).toMatchObject({ defaultBpm: 97 })
})

test('a Japanese row separates its details with the Japanese middle dot', async () => {
  const { device } = await createDeviceWithSong()
  device.state.set({ locale: 'ja-JP' })
  await renderApp({ device })
  expect(await screen.findByText('2クリップ・0:02')).toBeOnTheScreen()
})
