import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { seedProject } from '#dev/seed.js'
import { updateProjectPreferences } from '#src/actions/projects.js'
import { paths } from '#src/paths.js'
import { deleteClips } from '#src/project/commands/clips.js'
import { setDownloadingClipIds } from '#src/store/sync.js'

import { drag, openMap, pressControls } from './mapFixture.jsx'

const FOUR_CLIPS = { A: [20, 40], B: [220, 40], C: [420, 40], D: [420, 400] }

test('acceptance check 6: adding a fourth layer without the add-on opens the Store and keeps three clips', async () => {
  const map = await openMap({ positions: FOUR_CLIPS, layers: ['A', 'B', 'C'] })
  await pressControls('Menu for D', 'Add to layer group', 'A +2, locked')
  expect(await screen.findByText('Unlocks what you tapped')).toBeOnTheScreen()
  expect(map.listLayerGroups()).toEqual([['A', 'B', 'C']])
})

test('acceptance check 8: a pasted node has its own file and lies next to the original', async () => {
  const map = await openMap({ positions: { A: [20, 40] } })
  await pressControls('Menu for A', 'Copy', 'Paste')
  await screen.findByLabelText('Menu for A copy')
  const [original, copy] = [map.getClip('A'), map.getClip('A copy')]
  const readAudio = ({ filePath }) => readFile(join(map.device.documentsDirectory, filePath))
  expect(copy).toMatchObject({ x: 216, y: 40 })
  expect(copy.filePath).not.toBe(original.filePath)
  expect((await readAudio(copy)).equals(await readAudio(original))).toBe(true)
})

test('an empty map says how to start', async () => {
  await openMap({ positions: {} })
  expect(screen.getByText('Record or import a clip to start')).toBeOnTheScreen()
})

describe('nodes', () => {
  test('tapping a node plays it', async () => {
    await openMap({ durationMs: 10000 })
    await pressControls('A, 0:10')
    expect(await screen.findByLabelText('A, 0:10, playing')).toBeOnTheScreen()
  })

  test('a screen reader can move a node', async () => {
    const map = await openMap()
    fireEvent(screen.getByLabelText('A, 0:01'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } })
    await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 20, y: 128 }))
  })

  test('a clip without its file says so', async () => {
    const prepare = async ({ device, services, projectId, clipIds }) =>
      rm(join(device.documentsDirectory, (await services.library.loadProject(projectId)).clips[clipIds.A].filePath))
    await openMap({ prepare })
    expect(await screen.findByLabelText('A, 0:01, Audio missing')).toBeOnTheScreen()
  })

  test('a downloading clip cannot be edited', async () => {
    const { services, projectId, clipIds } = await openMap()
    act(() => { services.store.dispatch(setDownloadingClipIds({ projectId, clipIds: [clipIds.A] })) })
    await pressControls('Menu for A')
    expect(await screen.findByLabelText('Edit')).toBeDisabled()
  })

  test('a distant node is mounted only once the clip list brings it into view', async () => {
    await openMap({ positions: { A: [20, 40], Far: [9000, 9000] } })
    expect(screen.queryByLabelText('Far, 0:01')).toBeNull()
    await pressControls('Map tools', 'All clips', 'Far')
    expect(await screen.findByLabelText('Far, 0:01')).toBeOnTheScreen()
  })

  test('the map opens on the clip that focusClipId names', async () => {
    const getPath = ({ projectId, clipIds }) => paths.map({ projectId, focusClipId: clipIds.Far })
    await openMap({ positions: { A: [20, 40], Far: [9000, 9000] }, getPath })
    expect(screen.getByLabelText('Far, 0:01')).toBeOnTheScreen()
  })

  test('an open map moves to the clip that a new focusClipId names', async () => {
    const { router, projectId, clipIds } = await openMap({ positions: { A: [20, 40], Far: [9000, 9000] } })
    await act(() => router.navigate(paths.map({ projectId, focusClipId: clipIds.Far })))
    expect(await screen.findByLabelText('Far, 0:01')).toBeOnTheScreen()
  })
})

describe('node menu', () => {
  test('Chain to… chains without a gesture', async () => {
    await openMap()
    await pressControls('Menu for B', 'Chain to…', 'A')
    expect(await screen.findByLabelText('B, 0:01, chain start, then A')).toBeOnTheScreen()
  })

  test('Play chain from here starts at that clip', async () => {
    const { services, clipIds } = await openMap({ chain: ['A', 'B'], durationMs: 10000 })
    await pressControls('Menu for B', 'Play chain from here')
    await screen.findByLabelText('B, 0:10, playing')
    expect(services.store.getState().playback).toMatchObject({ source: { type: 'chain' }, currentClipId: clipIds.B })
  })

  test('Rename changes the name', async () => {
    await openMap()
    await pressControls('Menu for A', 'Rename')
    fireEvent.changeText(await screen.findByLabelText('Name'), ' サビ 🎸 ')
    await pressControls('Save')
    expect(await screen.findByLabelText('サビ 🎸, 0:01')).toBeOnTheScreen()
  })

  test('colour, favourite and repeat count are stored on the clip', async () => {
    const map = await openMap({ chain: ['A', 'B'] })
    await pressControls('Menu for B', 'Pink', 'Favourite', 'Repeat', 'Play 4 times')
    await waitFor(() => expect(map.getClip('B')).toMatchObject({ color: 'pink', isFavorite: true, repeatCount: 4 }))
  })

  test('the snackbar undoes a deletion with its edge', async () => {
    const map = await openMap({ chain: ['A', 'B'] })
    await pressControls('Menu for B', 'Delete')
    await screen.findByText('Deleted “B”.')
    fireEvent.press(screen.getByText('Undo'))
    await waitFor(() => expect(map.listEdges()).toEqual(['A>B']))
  })

  test('the snackbar withdraws its Undo after a later change', async () => {
    const map = await openMap()
    await pressControls('Menu for B', 'Delete')
    await screen.findByText('Deleted “B”.')
    await drag({ from: [90, 80], to: [90, 180] })
    await waitFor(() => expect(map.getClip('A').y).toBe(140))
    expect(map.services.store.getState().notices.current).toBeNull()
  })

  test('a sheet closes when a collaborator deletes its clip', async () => {
    const map = await openMap()
    await pressControls('Menu for A', 'Move to project')
    await screen.findByLabelText('New Project')
    await map.commitRemotely(deleteClips, { clipIds: [map.clipIds.A] })
    await waitFor(() => expect(screen.queryByLabelText('New Project')).toBeNull())
  })

  test('Unchain removes the edges on both sides', async () => {
    const map = await openMap({ positions: FOUR_CLIPS, chain: ['A', 'B', 'C', 'D'] })
    await pressControls('Menu for B', 'Unchain')
    await waitFor(() => expect(map.listEdges()).toEqual(['C>D']))
  })

  test('Set as chain start marks the node', async () => {
    await openMap({ chain: ['A', 'B'] })
    await pressControls('Menu for B', 'Set as chain start')
    expect(await screen.findByLabelText('B, 0:01, chain start')).toBeOnTheScreen()
  })

  test('Duplicate with layers copies the group', async () => {
    const map = await openMap({ layers: ['A', 'B'] })
    await pressControls('Menu for A', 'Duplicate', 'With layers')
    await waitFor(() => expect(map.listLayerGroups()).toEqual([['A', 'B'], ['A copy', 'B copy']]))
  })
})

test('Undo and Redo in the header revert and repeat a Tidy', async () => {
  const map = await openMap({ positions: { A: [500, 300], B: [20, 40] }, chain: ['A', 'B'] })
  await pressControls('Map tools', 'Tidy')
  await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 0, y: 0 }))
  fireEvent.press(screen.getAllByLabelText('Undo')[0])
  await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 500, y: 300 }))
  await pressControls('Redo')
  await waitFor(() => expect(map.getClip('A')).toMatchObject({ x: 0, y: 0 }))
})

test('a frame toggles Play with chain', async () => {
  await openMap({ layers: ['A', 'B'] })
  await pressControls('Play with chain: layers of A')
  await waitFor(() => expect(screen.getByLabelText('Play with chain: layers of A')).toBeChecked())
})

test('Play layer group plays every layer', async () => {
  await openMap({ layers: ['A', 'B'], durationMs: 10000 })
  await pressControls('Play layer group')
  await waitFor(() => expect(screen.getAllByLabelText(/^[AB], 0:10, playing$/)).toHaveLength(2))
})

describe('selection', () => {
  const selectClips = (...names) => pressControls('Map tools', 'Select clips', ...names.map((name) => `${name}, 0:01`))

  test('chains clips in the order of selection', async () => {
    const map = await openMap({ positions: FOUR_CLIPS })
    await selectClips('C', 'A', 'B')
    await pressControls('Chain in order')
    await waitFor(() => expect(map.listEdges()).toEqual(['A>B', 'C>A']))
  })

  test('Select all takes the clips from the oldest', async () => {
    const map = await openMap({ positions: FOUR_CLIPS })
    await pressControls('Map tools', 'Select clips', 'Select all', 'Chain in order')
    await waitFor(() => expect(map.listEdges()).toEqual(['A>B', 'B>C', 'C>D']))
  })

  test('layers clips', async () => {
    const map = await openMap()
    await selectClips('B', 'A')
    await pressControls('Layer')
    await waitFor(() => expect(map.listLayerGroups()).toEqual([['B', 'A']]))
  })

  test('moves together with the dragged node', async () => {
    const map = await openMap({ positions: FOUR_CLIPS })
    await selectClips('A', 'C')
    await drag({ from: [90, 80], to: [90, 180] })
    await waitFor(() => expect(['A', 'B', 'C'].map((name) => map.getClip(name).y)).toEqual([140, 40, 140]))
  })

  test('deletes all clips', async () => {
    await openMap()
    await pressControls('Map tools', 'Select clips', 'Select all', 'Delete')
    expect(await screen.findByText('Record or import a clip to start')).toBeOnTheScreen()
  })

  test('moves clips to another project', async () => {
    // The target's remembered viewport shows empty ground, so Open has to bring the clips into view.
    async function prepare ({ services }) {
      const projectId = await seedProject(services, { name: 'Album' })
      await updateProjectPreferences(services, { projectId, fields: { viewport: { x: 9000, y: 9000, scale: 1 } } })
    }
    await openMap({ positions: FOUR_CLIPS, prepare })
    await selectClips('A', 'C')
    await pressControls('Move to project', /^Album/)
    fireEvent.press(await screen.findByText('Open'))
    await screen.findByText('Album')
    await waitFor(() => expect(screen.getAllByLabelText(/^Menu for/).map((button) => button.props.accessibilityLabel)).toEqual(['Menu for A', 'Menu for C']))
  })
})

describe('a visit to the Store', () => {
  const BUY_LAYERS_LABEL = /^Buy Unlimited layers/

  test('returns to the layer group picker after a purchase', async () => {
    const map = await openMap({ positions: FOUR_CLIPS, layers: ['A', 'B', 'C'] })
    await pressControls('Menu for D', 'Add to layer group', 'A +2, locked', BUY_LAYERS_LABEL, 'A +2')
    await waitFor(() => expect(map.listLayerGroups()).toEqual([['A', 'B', 'C', 'D']]))
  })

  test('returns to the bare map without a purchase', async () => {
    await openMap()
    await pressControls('Menu for A', 'Effects, locked')
    await screen.findByText('Unlocks what you tapped')
    await pressControls('Back')
    await screen.findByLabelText('Menu for A')
    expect(screen.queryByLabelText('Effects, locked')).toBeNull()
  })

  test('keeps the selection', async () => {
    const map = await openMap({ positions: FOUR_CLIPS })
    await pressControls('Menu for D', 'Select', 'Select all', 'Layer, locked', BUY_LAYERS_LABEL, 'Layer')
    await waitFor(() => expect(map.listLayerGroups()).toEqual([['D', 'A', 'B', 'C']]))
  })
})

describe('lyrics', () => {
  async function typeLyrics (text) {
    const map = await openMap({ getPath: ({ projectId, clipIds }) => paths.lyrics({ projectId, clipId: clipIds.A }) })
    fireEvent.changeText(screen.getByLabelText('Lyrics and chords'), text)
    return map
  }

  test('Save stores the text with its spacing', async () => {
    const map = await typeLyrics('  Am   F\nla la')
    await pressControls('Save')
    await screen.findByLabelText('Menu for A')
    expect(map.getClip('A').lyricsText).toBe('  Am   F\nla la')
  })

  test('a double tap on Save goes back one screen', async () => {
    const { services, projectId } = await openMap()
    await pressControls('Menu for A', 'Lyrics')
    fireEvent.changeText(await screen.findByLabelText('Lyrics and chords'), 'la la')
    fireEvent.press(screen.getByLabelText('Save'))
    fireEvent.press(screen.getByLabelText('Save'))
    await act(() => services.library.commitChanges({ projectId, command: () => [] }))
    expect(await screen.findByLabelText('Menu for A')).toBeOnTheScreen()
  })

  test('leaving with unsaved text offers to save it', async () => {
    const map = await typeLyrics('la la')
    await pressControls('Back', 'Save and leave')
    await screen.findByLabelText('Menu for A')
    expect(map.getClip('A').lyricsText).toBe('la la')
  })

  test('a failed save keeps the text on screen', async () => {
    const { device } = await typeLyrics('la la')
    device.failAtCall({ callNumber: 1, matches: ({ methodName }) => methodName === 'setMany', error: new Error('disk full') })
    await pressControls('Save')
    await screen.findByText(/Couldn’t save/)
    expect(screen.getByLabelText('Lyrics and chords')).toHaveDisplayValue('la la')
  })

  test('text over the limit cannot be saved, and says by how much', async () => {
    await typeLyrics('a'.repeat(10003))
    expect(screen.getByText('3 characters too long to save.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Save')).toBeDisabled()
  })
})
