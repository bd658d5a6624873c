import { NEUTRAL_EFFECTS } from '#src/audio/effects.js'
import { paths } from '#src/paths.js'

const DEMO_EFFECTS = {
  ...NEUTRAL_EFFECTS,
  hpfHz: 45,
  eq: [{ freqHz: 145, gainDb: 3, q: 1.2 }, { freqHz: 690, gainDb: -4, q: 2.5 }, { freqHz: 4400, gainDb: 5.5, q: 0.9 }],
  reverbMix: 0.24,
  pan: -0.2
}

const getControl = async (phone, role, key, values) => phone.page.getByRole(role, { name: await phone.t(key, values), exact: true })

const pressButton = async (phone, key, values) => (await getControl(phone, 'button', key, values)).click()

const setPurchase = (phone, productId, status) =>
  phone.dispatch({ type: 'purchases/purchasesChanged', payload: { [productId]: { productId, status, receiptRef: 'screenshot' } } })

// Changes an entity as a collaborator's edit does, without any add-on.
function updateEntity (phone, change) {
  return phone.evaluate(({ services }, { projectId, entityType, entityId, nextValue }) => services.library.commitChanges({
    projectId,
    command: (projectState) => {
      const entity = projectState[`${entityType}s`][entityId]
      return [{ entityType, entityId, nextValue, previousValue: Object.fromEntries(Object.keys(nextValue).map((key) => [key, entity[key]])) }]
    }
  }), change)
}

async function startPlayback (phone, labelKey, positionFrame) {
  await pressButton(phone, labelKey)
  await (await getControl(phone, 'button', 'common.pause')).waitFor()
  await phone.evaluate(({ services }, positionFrame) => services.player.seek(positionFrame), positionFrame)
}

async function openLayers (phone, { layerCount = 3 } = {}) {
  const demo = await phone.seedDemoProject()
  const { projectId, layerGroupId } = demo
  const clipIds = demo.clipIds.slice(3, 3 + layerCount)
  const offsetsMs = [0, 680, 3200].slice(0, layerCount)
  const nextValue = { clipIds, offsetsMs, offsetFrames: offsetsMs.map((offsetMs) => offsetMs * 48), gainsDb: [0, 0, -6].slice(0, layerCount), mutedClipIds: clipIds.slice(2) }
  await updateEntity(phone, { projectId, entityType: 'layerGroup', entityId: layerGroupId, nextValue })
  await phone.navigate(paths.layers({ projectId, layerGroupId }))
  await (await getControl(phone, 'button', 'player.playLayerGroup')).waitFor()
  return demo
}

async function openEffects (phone, { effects, purchaseStatus }) {
  const { projectId, clipIds: [, clipId] } = await phone.seedDemoProject()
  if (effects) await updateEntity(phone, { projectId, entityType: 'clip', entityId: clipId, nextValue: { effects } })
  if (purchaseStatus) await setPurchase(phone, 'effects', purchaseStatus)
  await phone.navigate(paths.effects({ projectId, clipId }))
  await (await getControl(phone, 'button', 'effects.bypass')).waitFor()
}

export const scenes = {
  'transport-chain-lyrics': async (phone) => {
    const { projectId, clipIds } = await phone.seedDemoProject()
    const nextValue = { repeatCount: 2, lyricsText: 'Am            F\nHarbour lights are low tonight\nC             G\nAnd the ferry’s running late' }
    await updateEntity(phone, { projectId, entityType: 'clip', entityId: clipIds[1], nextValue })
    await phone.navigate(paths.map({ projectId }))
    await pressButton(phone, 'common.loop')
    await startPlayback(phone, 'player.playChain', 400000)
  },
  'transport-clip': async (phone) => {
    const { projectId, clipIds } = await phone.seedDemoProject()
    await phone.navigate(paths.map({ projectId }))
    await phone.tap(phone.page.getByTestId(`node-${clipIds[1]}`))
    await pressButton(phone, 'common.pause')
  },
  'layers-playing': async (phone) => {
    await openLayers(phone)
    await startPlayback(phone, 'player.playLayerGroup', 240000)
  },
  'layers-fine-controls': async (phone) => {
    await openLayers(phone)
    await pressButton(phone, 'common.menuFor', { name: 'Chorus vocal' })
    await pressButton(phone, 'layers.nudgeLater', { durationMs: 1 })
  },
  'layers-add-clip': async (phone) => {
    await openLayers(phone, { layerCount: 2 })
    await pressButton(phone, 'layers.addClip')
  },
  'layers-long-name-missing-audio': async (phone) => {
    const { projectId, clipIds } = await openLayers(phone)
    const nextValue = { name: 'Second chorus, doubled an octave up with the capo on fret 7!' }
    await updateEntity(phone, { projectId, entityType: 'clip', entityId: clipIds[3], nextValue })
    await phone.evaluate(({ services }, { projectId, clipId }) =>
      services.audioFiles.removeAudio(services.store.getState().projects.byId[projectId].clips[clipId].filePath), { projectId, clipId: clipIds[4] })
    await pressButton(phone, 'player.playLayerGroup')
    await phone.page.getByText(await phone.t('map.audioStatus.unavailable'), { exact: true }).waitFor()
  },
  'layers-dissolved': async (phone) => {
    await openLayers(phone, { layerCount: 2 })
    await pressButton(phone, 'common.menuFor', { name: 'Chorus vocal' })
    await pressButton(phone, 'layers.remove')
    await (await getControl(phone, 'button', 'layers.backToMap')).waitFor()
  },
  'effects-playing': async (phone) => {
    await openEffects(phone, { effects: DEMO_EFFECTS, purchaseStatus: 'owned' })
    await phone.page.getByRole('radio').last().click()
    await startPlayback(phone, 'common.play', 160000)
  },
  'effects-bypassed': async (phone) => {
    await openEffects(phone, { effects: DEMO_EFFECTS, purchaseStatus: 'owned' })
    await pressButton(phone, 'effects.bypass')
  },
  'effects-locked': (phone) => openEffects(phone, {}),
  'effects-read-only': (phone) => openEffects(phone, { effects: DEMO_EFFECTS }),
  'effects-clip-missing': async (phone) => {
    const projectId = await phone.evaluate(({ seed, services }) => seed.seedProject(services))
    await phone.navigate(paths.effects({ projectId, clipId: 'deleted' }))
    await (await getControl(phone, 'button', 'effects.goBack')).waitFor()
  }
}
