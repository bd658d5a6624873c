// Starts one development server for every end-to-end test file.
import { startPreviewServer } from '#dev/browser/startPreviewServer.js'

export default async function setUpPreviewServer () {
  globalThis.previewServer = await startPreviewServer()
  process.env.RIFFATLAS_PREVIEW_URL = globalThis.previewServer.url
}
