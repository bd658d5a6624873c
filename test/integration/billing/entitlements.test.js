// Paid commands enforce their add-on themselves, whatever the screens show.

import { seedClip, seedLayerGroup, seedProject } from '#dev/seed.js'
import { duplicateClip } from '#src/actions/clips.js'
import { exportAudio } from '#src/actions/exporting.js'
import { commitCommand } from '#src/actions/projects.js'
import { buyProduct } from '#src/actions/purchases.js'
import { updateClip } from '#src/project/commands/clips.js'
import { chainClips } from '#src/project/commands/chain.js'
import { layerClips } from '#src/project/commands/layers.js'
import { PRODUCT_IDS } from '#src/project/entitlements.js'
import { selectProjectState } from '#src/store/projects.js'
import { createTestDevice } from '#test/support/createTestDevice.js'
import { waitUntil } from '#test/support/waitUntil.js'

async function createApp () {
  const device = await createTestDevice()
  const services = await device.launch()
  const projectId = await seedProject(services, { name: 'Song' })
  const clipIds = []
  for (const name of ['A', 'B', 'C', 'D']) clipIds.push((await seedClip(services, { projectId, name, durationMs: 200 })).id)
  await seedLayerGroup(services, { projectId, clipIds: clipIds.slice(0, 3) })
  const getProjectState = () => selectProjectState(services.store.getState(), projectId)
  const commit = (command, parameters) => commitCommand(services, { projectId, command, parameters })
  await commit(chainClips, { fromClipId: clipIds[0], toClipId: clipIds[3] })
  return { device, services, projectId, clipIds, layerGroupId: Object.keys(getProjectState().layerGroups)[0], getProjectState, commit }
}

const setVolume = ({ commit, clipIds }) => commit(updateClip, { clipId: clipIds[0], fields: { gainDb: -6 } })
const setEffects = ({ commit, clipIds }) => commit(updateClip, { clipId: clipIds[0], fields: { effects: null } })
const addFourthLayer = ({ commit, clipIds }) => commit(layerClips, { targetClipId: clipIds[0], clipIds: [clipIds[3]] })
const createExport = (scope) => ({ services, projectId, layerGroupId }) => exportAudio(services, { projectId, scope, layerGroupId })

describe.each([
  ['setting a clip\'s volume', 'effects', setVolume],
  ['setting a clip\'s effects', 'effects', setEffects],
  ['adding a fourth layer', 'unlimited_layers', addFourthLayer],
  ['exporting the chain', 'chain_export', createExport('chain')],
  ['exporting a layer mix', 'chain_export', createExport('layers')],
  ['exporting the whole project', 'chain_export', createExport('project')]
])('%s', (description, productId, runCommand) => {
  test(`is refused while ${productId} is pending and the other add-ons are owned`, async () => {
    const app = await createApp()
    for (const otherId of PRODUCT_IDS.filter((id) => id !== productId)) await buyProduct(app.services, { productId: otherId })
    app.device.state.set({ billingResult: 'pending' })
    await buyProduct(app.services, { productId })

    await expect(runCommand(app)).rejects.toMatchObject({ code: 'project.entitlementRequired', details: { productId } })
  })

  test(`is refused until ${productId} is bought`, async () => {
    const app = await createApp()
    await expect(runCommand(app)).rejects.toMatchObject({ code: 'project.entitlementRequired', details: { productId } })

    await buyProduct(app.services, { productId })

    await expect(runCommand(app)).resolves.toBeDefined()
  })
})

describe('after a revocation', () => {
  async function createRevokedApp () {
    const app = await createApp()
    const { services, device } = app
    await buyProduct(services, { productId: 'effects' })
    await buyProduct(services, { productId: 'unlimited_layers' })
    await setVolume(app)
    await addFourthLayer(app)
    const filePaths = device.listFiles()
    services.billing.refresh = async (purchases) => Object.values(purchases).map((purchase) => ({ ...purchase, status: 'none' }))
    device.state.set({ billingResult: 'cancelled' })
    await waitUntil(() => services.store.getState().purchases.byProductId.unlimited_layers.status === 'none')
    return { ...app, filePaths }
  }

  test('the audio, the effects and the large group remain', async () => {
    const { device, getProjectState, clipIds, layerGroupId, filePaths } = await createRevokedApp()

    expect(getProjectState().clips[clipIds[0]].gainDb).toBe(-6)
    expect(getProjectState().layerGroups[layerGroupId].clipIds).toHaveLength(4)
    expect(device.listFiles()).toEqual(filePaths)
  })

  test('duplicating the large group is refused', async () => {
    const { services, projectId, clipIds } = await createRevokedApp()

    await expect(duplicateClip(services, { projectId, clipId: clipIds[0], withLayers: true }))
      .rejects.toMatchObject({ code: 'project.entitlementRequired', details: { productId: 'unlimited_layers' } })
  })
})
