// A clip's remote key is the base name of its file. Keys from other members are validated as UUIDs
// before they get here, so none can name a path outside the project's directory.

import { getProjectDirectory } from '#src/audio/audioPaths.js'

export const getRemoteKey = (filePath) => filePath.slice(filePath.lastIndexOf('/') + 1, -'.wav'.length)

export const getFilePath = ({ projectId, remoteKey }) => `${getProjectDirectory(projectId)}/${remoteKey}.wav`

export const getMediaKey = ({ remoteId, remoteKey }) => `${remoteId}/${remoteKey}`

export function parseMediaKey (mediaKey) {
  const [remoteId, remoteKey] = mediaKey.split('/')
  return { remoteId, remoteKey }
}
