// Fake of @react-native-documents/picker. `host.pickFiles` stands in for the user, and
// `documentPicker` (documentPickerHost.js) for the platform's file providers.

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' }

export function createFakeDocumentPicker ({ host, documentPicker }) {
  async function pick ({ allowMultiSelection = false } = {}) {
    const pickedFiles = await host.pickFiles()
    if (pickedFiles.length === 0) throw Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED })
    return documentPicker.pick(allowMultiSelection ? pickedFiles : pickedFiles.slice(0, 1))
  }

  return { errorCodes, pick, keepLocalCopy: (options) => documentPicker.keepLocalCopy(options) }
}
