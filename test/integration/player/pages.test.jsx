import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { paths } from '#src/paths.js'
import { chainClips } from '#src/project/commands/chain.js'
import { deleteClips, updateClip } from '#src/project/commands/clips.js'
import { setPlaysWithChain } from '#src/project/commands/layers.js'
import { defineCommand } from '#src/project/defineCommand.js'
import { purchasesChanged } from '#src/store/purchases.js'
import { advancePlayback, capturePlayback } from '#test/support/playback.js'
import { renderApp } from '#test/support/renderApp.jsx'
import { createConstant, createEffects, createProjectApp } from './support.js'

const LEVEL_CLIPS = [0.1, 0.2, 0.4].map((level) => ({ durationMs: 3000, getSample: createConstant(level) }))

async function openPage ({ getPath, ownedProductId, prepare, ...projectOptions }) {
  const seeded = await createProjectApp({ clipOptions: LEVEL_CLIPS, ...projectOptions })
  await prepare?.(seeded)
  const { projectId, clipIds, groupId } = seeded
  const { device, services } = await renderApp({ device: seeded.device, path: getPath({ projectId, clipId: clipIds[0], layerGroupId: groupId }) })
  await screen.findByLabelText('Playback position')
  if (ownedProductId) await act(async () => services.store.dispatch(purchasesChanged({ [ownedProductId]: { productId: ownedProductId, status: 'owned' } })))
  const getProjectState = () => services.store.getState().projects.byId[projectId]
  return { device, services, projectId, clipIds, getGroup: () => getProjectState().layerGroups[groupId], getClip: () => getProjectState().clips[clipIds[0]] }
}

// A press that starts playback updates the store after a microtask, so each one has an asynchronous act().
async function pressControls (...names) {
  for (const name of names) {
    const control = await screen.findByLabelText(name)
    await act(async () => fireEvent.press(control))
  }
}

const adjustSlider = (name, actionName) => act(async () => fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } }))

// Resolves with the left channel's value after half a second of playback.
async function listenToLevel (app) {
  await screen.findByLabelText('Pause')
  const [left] = await act(() => capturePlayback(app, { durationMs: 500 }))
  return left[23999]
}

describe('the transport', () => {
  test('shows the current clip, its lyrics and its position in the chain', async () => {
    const prepare = ({ commit, clipIds }) => commit(updateClip, { clipId: clipIds[1], fields: { lyricsText: 'Harbour lights' } })
    const app = await openPage({ getPath: paths.map, isChained: true, prepare })

    await pressControls('Play chain')
    await screen.findByLabelText('Pause')
    await act(() => advancePlayback(app, { durationMs: 3900 }))

    expect(screen.getByText('Chain 2 of 3 · 0:03 / 0:09')).toBeOnTheScreen()
    expect(screen.getByText('Harbour lights')).toBeOnTheScreen()
  })

  test('shows the lyrics of a layer that plays with the chain', async () => {
    async function prepare ({ commit, clipIds, groupId }) {
      await commit(chainClips, { fromClipId: clipIds[0], toClipId: clipIds[1] })
      await commit(setPlaysWithChain, { layerGroupId: groupId, playsWithChain: true })
      await commit(updateClip, { clipId: clipIds[2], fields: { lyricsText: 'Harbour lights' } })
    }
    await openPage({ getPath: paths.map, isLayered: true, prepare })

    await pressControls('Play chain')

    expect(await screen.findByText('Harbour lights')).toBeOnTheScreen()
  })

  test('seeks by an accessibility action', async () => {
    const app = await openPage({ getPath: paths.map, isChained: true })
    await pressControls('Play chain', 'Pause')

    await adjustSlider('Playback position', 'increment')

    expect(app.services.player.getPositionFrame()).toBe(48000)
  })

  test('disables Play chain and says why when there is no chain', async () => {
    await openPage({ getPath: paths.map })

    expect(screen.getByLabelText('Play chain')).toBeDisabled()
    expect(screen.getByText('No chain yet')).toBeOnTheScreen()
  })
})

describe('the Layers page', () => {
  const openLayers = (options) => openPage({ getPath: paths.layers, isLayered: true, ...options })

  test('plays the group without a muted layer', async () => {
    const app = await openLayers()

    await pressControls('Mute C')
    await waitFor(() => expect(app.getGroup().mutedClipIds).toHaveLength(1))
    await pressControls('Play layer group')

    expect(await listenToLevel(app)).toBeCloseTo(0.3, 3)
  })

  test('plays only the soloed layer, and forgets the solo when it closes', async () => {
    const app = await openLayers()

    await pressControls('Solo B', 'Play layer group')
    const level = await listenToLevel(app)
    await pressControls('Back')

    expect(level).toBeCloseTo(0.2, 3)
    await waitFor(() => expect(app.services.store.getState().playback).toMatchObject({ status: 'idle', soloClipIds: [] }))
  })

  test('adds up quick nudges', async () => {
    const app = await openLayers()
    await pressControls('Menu for B')

    for (const name of ['10 ms later', '10 ms later', '1 ms earlier']) fireEvent.press(screen.getByLabelText(name))

    await waitFor(() => expect(app.getGroup().offsetFrames).toEqual([0, 912, 0]))
  })

  test('stores a layer\'s level', async () => {
    const app = await openLayers()
    await pressControls('Menu for C')

    await adjustSlider('Level', 'decrement')

    await waitFor(() => expect(app.getGroup().gainsDb).toEqual([0, 0, -0.5]))
  })

  test('replaces a removed layer with another clip', async () => {
    const app = await openLayers()

    await pressControls('Menu for A', 'Remove from group', 'Add clip', 'A')

    await waitFor(() => expect(app.getGroup().clipIds).toEqual([app.clipIds[1], app.clipIds[2], app.clipIds[0]]))
  })

  test('explains that the group is gone after its last but one layer is removed', async () => {
    await openLayers({ clipOptions: LEVEL_CLIPS.slice(0, 2) })

    await pressControls('Menu for A', 'Remove from group')

    expect(await screen.findByText('No layer group')).toBeOnTheScreen()
  })

  test('opens the Store from the lock on a group of three', async () => {
    await openLayers()

    await pressControls('Record, locked')

    expect(await screen.findByText('Unlocks what you tapped')).toBeOnTheScreen()
  })

  test('turns Play with chain on', async () => {
    const app = await openLayers()

    await pressControls('Play with chain')

    await waitFor(() => expect(app.getGroup().playsWithChain).toBe(true))
  })
})

describe('the Effects page', () => {
  const setCollaboratorFields = defineCommand((draft, { clipId }) => draft.update('clip', clipId, { gainDb: 6, effects: createEffects({ pan: -1 }) }))
  const addEffects = ({ commit, clipIds }) => commit(setCollaboratorFields, { clipId: clipIds[0] })
  const openEffects = (options) => openPage({ getPath: paths.effects, clipOptions: LEVEL_CLIPS.slice(0, 1), ...options })

  test('stores the selected band\'s gain on the clip and leaves its audio file alone', async () => {
    const app = await openEffects({ ownedProductId: 'effects' })
    const { filePath } = app.getClip()

    await pressControls('2 Mid')
    await adjustSlider('Gain', 'increment')

    await waitFor(() => expect(app.getClip().effects.eq.map(({ gainDb }) => gainDb)).toEqual([0, 0.5, 0]))
    expect(app.getClip().filePath).toBe(filePath)
  })

  test('Bypass plays the clip without its volume and effects', async () => {
    const app = await openEffects({ ownedProductId: 'effects', prepare: addEffects })

    await pressControls('Bypass', 'Play')

    expect(await listenToLevel(app)).toBeCloseTo(0.1, 3)
  })

  test('Reset clears the volume and the effects', async () => {
    const app = await openEffects({ ownedProductId: 'effects', prepare: addEffects })

    await pressControls('Reset')

    await waitFor(() => expect(app.getClip()).toMatchObject({ gainDb: 0, effects: null }))
  })

  test('shows the stored value again when saving a change fails', async () => {
    const app = await openEffects({ ownedProductId: 'effects' })
    app.device.failAtCall({ matches: ({ methodName }) => methodName === 'setMany' })

    await adjustSlider('Pan', 'increment')

    await waitFor(() => expect(app.services.store.getState().notices.current).not.toBeNull())
    expect(await screen.findByText('Centre')).toBeOnTheScreen()
  })

  test('without the add-on plays a collaborator\'s effects and lets nothing change them', async () => {
    const app = await openEffects({ prepare: addEffects })

    await pressControls('Play')

    expect(await listenToLevel(app)).toBeCloseTo(0.282, 3)
    expect(screen.getByLabelText('Pan')).toBeDisabled()
    expect(screen.getByLabelText('Reset')).toBeDisabled()
  })

  test('says so when its clip is deleted', async () => {
    const app = await openEffects()

    await act(() => app.services.library.commitChanges({ projectId: app.projectId, command: deleteClips, parameters: { clipIds: app.clipIds } }))

    expect(screen.getByText('Clip not found')).toBeOnTheScreen()
  })
})
