// What members of a shared project must agree on, by entity key.
import { getEntityKey, isLive } from '@riffatlas/functions/shared/syncProtocol.js'

import { listEntities } from '#src/project/projectState.js'
import { toSynchronizedValue } from '#src/sync/createOpContents.js'

export const getDeviceContent = (projectState) => Object.fromEntries(listEntities(projectState)
  .filter(({ entityType }) => entityType !== 'replacedAudio')
  .map(({ entityType, entity }) => [getEntityKey({ entityType, entityId: entity.id }), toSynchronizedValue(entityType, entity)]))

export const getServerContent = ({ entities }) => Object.fromEntries([...entities]
  .filter(([, { value }]) => isLive(value))
  .map(([key, { value }]) => [key, value]))
