export default async function tearDownPreviewServer () {
  await globalThis.previewServer.stop()
}
