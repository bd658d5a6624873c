// The Map, its menus and the Lyrics page.
import { paths } from '#src/paths.js'

const LYRICS_TEXT = 'Am            F\nHarbour lights are fading out\nC              G\nAnd the last boat turns for home'
const LONG_NAME = 'Second verse with the descending bass line and a late entry!'
const EFFECTS = { hpfHz: 80, eq: [200, 1000, 5000].map((freqHz) => ({ freqHz, gainDb: 2, q: 1 })), reverbMix: 0.2, pan: 0 }

async function tapButton (phone, key, values) {
  await phone.page.getByRole('button', { name: await phone.t(key, values), exact: true }).last().tap()
}

function updateClip (phone, { projectId, clipId, fields }) {
  return phone.evaluate(({ services }, { projectId, clipId, fields }) => services.library.commitChanges({
    projectId,
    command: ({ clips }) => [{ entityType: 'clip', entityId: clipId, previousValue: clips[clipId], nextValue: fields }],
    isUndoable: false
  }), { projectId, clipId, fields })
}

async function openDemoMap (phone, prepareProject) {
  const demo = await phone.seedDemoProject()
  await prepareProject?.(demo)
  await phone.navigate(paths.map(demo))
  await phone.getCenter(phone.page.getByTestId('map-canvas'))
  return { ...demo, nodes: demo.clipIds.map((clipId) => phone.page.getByTestId(`node-${clipId}`)) }
}

async function openNodeMenu (phone, { clipIndex = 1, prepareProject } = {}) {
  const demo = await openDemoMap(phone, prepareProject)
  await demo.nodes[clipIndex].locator('xpath=following-sibling::*[1]').dispatchEvent('click')
  return demo
}

const openFromNodeMenu = (key, clipIndex) => async (phone) => {
  await openNodeMenu(phone, { clipIndex })
  await tapButton(phone, key)
}

const openFromMap = (...keys) => async (phone) => {
  await openDemoMap(phone)
  for (const key of keys) await tapButton(phone, key)
}

const openLargeMap = (clipCount) => async (phone) => {
  await phone.navigate(paths.map(await phone.evaluate(({ seed, services }, clipCount) => seed.seedLargeProject(services, { clipCount }), clipCount)))
  await phone.page.getByTestId('map-canvas').waitFor()
}

const prepareClipStates = (phone) => async ({ projectId, clipIds }) => {
  await updateClip(phone, { projectId, clipId: clipIds[1], fields: { name: LONG_NAME, isFavorite: true, repeatCount: 16, effects: EFFECTS } })
  await updateClip(phone, { projectId, clipId: clipIds[2], fields: { filePath: `projects/${projectId}/missing.wav` } })
  await phone.dispatch({ type: 'sync/setDownloadingClipIds', payload: { projectId, clipIds: [clipIds[6]] } })
}

async function openLyrics (phone) {
  const { projectId, clipIds } = await phone.seedDemoProject()
  await phone.navigate(paths.lyrics({ projectId, clipId: clipIds[1] }))
  return phone.page.getByRole('textbox')
}

export const scenes = {
  map: openFromMap(),
  'map-empty': async (phone) => {
    await phone.navigate(paths.map({ projectId: await phone.evaluate(({ seed, services }) => seed.seedProject(services, { name: 'Night Drive' })) }))
  },
  'map-playing': async (phone) => {
    const { nodes } = await openDemoMap(phone, ({ projectId, clipIds }) => updateClip(phone, { projectId, clipId: clipIds[1], fields: { lyricsText: LYRICS_TEXT } }))
    await tapButton(phone, 'player.playChain')
    await nodes[1].and(phone.page.getByLabel(await phone.t('map.description.playing'))).waitFor()
    await phone.page.waitForTimeout(3000)
  },
  'map-clip-states': (phone) => openDemoMap(phone, prepareClipStates(phone)),
  'map-dragging': async (phone) => {
    const { nodes } = await openDemoMap(phone)
    const { x, y } = await nodes[3].boundingBox()
    await phone.drag(nodes[3], { x: x + 85, y: y + 15 }, { isReleased: false })
  },
  'map-chaining': async (phone) => {
    const { clipIds, nodes } = await openDemoMap(phone)
    await phone.drag(phone.page.getByTestId(`handle-${clipIds[3]}`), nodes[6], { isReleased: false })
  },
  'map-edge-refused': async (phone) => {
    const { clipIds, nodes } = await openDemoMap(phone)
    await phone.drag(phone.page.getByTestId(`handle-${clipIds[2]}`), nodes[0])
  },
  'map-node-menu': openNodeMenu,
  'map-node-menu-layered': (phone) => openNodeMenu(phone, { clipIndex: 4 }),
  'map-node-menu-audio-missing': (phone) => openNodeMenu(phone, { clipIndex: 2, prepareProject: prepareClipStates(phone) }),
  'map-rename': openFromNodeMenu('common.rename'),
  'map-chain-to': openFromNodeMenu('map.menu.chainTo'),
  'map-add-to-layer-group': openFromNodeMenu('map.menu.addToLayerGroup', 6),
  'map-repeat': openFromNodeMenu('map.repeat.title'),
  'map-duplicate': openFromNodeMenu('common.duplicate', 4),
  'map-clip-deleted': openFromNodeMenu('common.delete', 6),
  'map-share': openFromMap('common.share'),
  'map-tools': openFromMap('map.tools.title'),
  'map-all-clips': openFromMap('map.tools.title', 'map.list.title'),
  'map-tidied': openFromMap('map.tools.title', 'map.tools.tidy'),
  'map-selection': async (phone) => {
    const { nodes } = await openNodeMenu(phone, { clipIndex: 6 })
    await tapButton(phone, 'map.menu.select')
    for (const index of [0, 1, 2]) await nodes[index].tap()
  },
  'map-50-clips': openLargeMap(50),
  'map-overview-selection': async (phone) => {
    await openLargeMap(200)(phone)
    for (const key of ['map.tools.title', 'map.tools.selectClips', 'map.selection.selectAll']) await tapButton(phone, key)
  },
  'map-1000-clips': openLargeMap(1000),
  'map-lyrics-empty': openLyrics,
  'map-lyrics': async (phone) => (await openLyrics(phone)).fill(LYRICS_TEXT),
  'map-lyrics-unsaved': async (phone) => {
    await (await openLyrics(phone)).fill(LYRICS_TEXT)
    await tapButton(phone, 'common.back')
  }
}
