// The Export sheet, and the progress and the report of an import.
import { paths } from '#src/paths.js'
import { markAudioUnavailable } from '#src/store/playback.js'
import { purchasesChanged } from '#src/store/purchases.js'
import { importEnded, importProgressed } from '#src/store/transfer.js'

const LONG_FILE_NAME = 'Rehearsal at the harbour studio, second night, full band 2024-03-18.wav'

const tapButton = async (phone, key) => phone.page.getByRole('button', { name: await phone.t(key), exact: true }).last().tap()
const tapScope = async (phone, scope) => phone.page.getByRole('radio', { name: await phone.t(`transfer.export.scopes.${scope}`) }).tap()

async function openDemoMap (phone) {
  const demo = await phone.seedDemoProject()
  await phone.navigate(paths.map(demo))
  await phone.page.getByTestId('map-canvas').waitFor()
  await phone.page.waitForTimeout(400)
  return demo
}

async function openClipExport (phone) {
  const { clipIds } = await openDemoMap(phone)
  await phone.longPress(phone.page.getByTestId(`node-${clipIds[1]}`))
  await tapButton(phone, 'common.export')
}

async function openProjectExport (phone) {
  await phone.dispatch(purchasesChanged({ chain_export: { productId: 'chain_export', status: 'owned', receiptRef: 'receipt' } }))
  await tapButton(phone, 'common.share')
  await tapButton(phone, 'common.export')
}

export const scenes = {
  'export-locked': openClipExport,
  'export-project': async (phone) => {
    await openDemoMap(phone)
    await openProjectExport(phone)
    await tapScope(phone, 'project')
  },
  'export-no-chain': async (phone) => {
    const projectId = await phone.evaluate(async ({ services, seed }) => {
      const projectId = await seed.seedProject(services, { name: 'Bass ideas' })
      await seed.seedClip(services, { projectId, name: 'Take 1' })
      return projectId
    })
    await phone.navigate(paths.map({ projectId }))
    await openProjectExport(phone)
  },
  'export-missing-audio': async (phone) => {
    const demo = await openDemoMap(phone)
    const filePath = await phone.evaluate(async ({ services }, { projectId, clipIds }) => (await services.library.loadProject(projectId)).clips[clipIds[0]].filePath, demo)
    await phone.dispatch(markAudioUnavailable({ filePaths: [filePath] }))
    await openProjectExport(phone)
  },
  'export-progress': async (phone) => {
    await openClipExport(phone)
    await tapScope(phone, 'zip')
    // Holds the export at its last step.
    await phone.evaluate(({ services }) => { services.platform.zip.zipDirectory = () => new Promise(() => {}) })
    await tapButton(phone, 'transfer.export.submit')
    await phone.page.getByText('75%').waitFor()
  },
  'export-storage-full': async (phone) => {
    await openClipExport(phone)
    await phone.setState({ freeByteCount: 8e6 })
    await tapButton(phone, 'transfer.export.submit')
  },
  'import-progress': async (phone) => {
    await openDemoMap(phone)
    await phone.dispatch(importProgressed({ fileName: LONG_FILE_NAME, fileNumber: 2, fileCount: 3, progress: 0.58 }))
    await phone.page.getByRole('progressbar').waitFor()
  },
  'import-report': async (phone) => {
    await openDemoMap(phone)
    await phone.dispatch(importEnded({
      importedCount: 2,
      failures: [
        { fileName: 'Reference.mp3', messageKey: 'transfer.errors.unsupportedFormat', values: {} },
        { fileName: LONG_FILE_NAME, messageKey: 'transfer.errors.tooLong', values: { minuteCount: 60 } },
        { fileName: '夜明けの海.mov', messageKey: 'transfer.errors.noAudioTrack', values: {} }
      ]
    }))
  }
}
