// The parts of the fakes that need Node. Each module has string constants and async methods
// with JSON arguments and results, so that the preview can call it over HTTP.
import { join } from 'node:path'

import { createDeviceDirectories } from './devicePaths.js'
import { createDocumentPickerHost } from './documentPickerHost.js'
import { createFakeSensitiveInfo } from './fakeSensitiveInfo.js'
import { createFileSystemHost } from './fileSystemHost.js'
import { createKeyValueHost } from './keyValueHost.js'
import { createMediaStoreHost } from './mediaStoreHost.js'
import { createVideoTrimHost } from './videoTrimHost.js'
import { createZipArchiveHost } from './zipArchiveHost.js'

export function createHostModules ({ deviceDirectory, deviceState }) {
  createDeviceDirectories(deviceDirectory)
  return {
    asyncStorage: createKeyValueHost({ path: join(deviceDirectory, 'asyncStorage.jsonl'), deviceState }),
    documentPicker: createDocumentPickerHost({ deviceDirectory, deviceState }),
    fileSystem: createFileSystemHost({ deviceDirectory, deviceState }),
    mediaStore: createMediaStoreHost({ deviceDirectory }),
    sensitiveInfo: createFakeSensitiveInfo({ deviceDirectory }),
    videoTrim: createVideoTrimHost({ deviceDirectory, deviceState }),
    zipArchive: createZipArchiveHost({ deviceDirectory })
  }
}
