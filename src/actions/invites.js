// Inviting people to a project, joining one, and removing a member. `projectId` is the device's id.

import { formatInviteCode } from '@riffatlas/functions/shared/account.js'

import { showNotice } from '#src/store/notices.js'
import { selectSyncStatus } from '#src/store/sync.js'

import { adoptSharedProject, retrySync, shareProject } from './sharedProjects.js'

const getRemoteId = ({ store }, projectId) => selectSyncStatus(store.getState(), projectId).remoteId

/** Shares the project if it is not shared yet. Resolves with `{ code, url, expiresAt }`; an earlier invite stops working. */
export async function createInvite (services, { projectId }) {
  const { remoteId } = await shareProject(services, { projectId })
  return (await services.backend.call('createInvite', { projectId: remoteId })).invite
}

/** Resolves with the invite that can still be used, or null. */
export async function getInvite (services, { projectId }) {
  try {
    return (await services.backend.call('getInvite', { projectId: getRemoteId(services, projectId) })).invite
  } catch (error) {
    // A project that was just shared may not have reached the server yet.
    if (error.code === 'sync.projectDeleted') return null
    throw error
  }
}

export async function revokeInvite (services, { projectId }) {
  return (await services.backend.call('revokeInvite', { projectId: getRemoteId(services, projectId) })).invite
}

export function copyInviteLink ({ platform, store }, { invite }) {
  platform.clipboard.setText(invite.url)
  store.dispatch(showNotice({ messageKey: 'account.invite.linkCopied' }))
}

export function copyInviteCode ({ platform, store }, { invite }) {
  platform.clipboard.setText(invite.code)
  store.dispatch(showNotice({ messageKey: 'account.invite.codeCopied' }))
}

export function sendInvite ({ platform, i18n }, { invite, projectName, expiryDate }) {
  const message = i18n.t('account.invite.message', { projectName, url: invite.url, code: formatInviteCode(invite.code), expiryDate })
  return platform.shareSheet.shareText({ message })
}

/** Resolves with `{ name, ownerName, clipCount, memberCount, byteCount, isMember, freeByteCount }`. */
export async function previewInvite ({ backend, platform }, { code }) {
  const [preview, freeByteCount] = await Promise.all([backend.call('previewInvite', { code }), platform.device.getFreeByteCount()])
  return { ...preview, freeByteCount }
}

/** Resolves with `{ projectId }` once the map is on the device. For a member it only finds the project. */
export async function joinProject (services, { code }) {
  const { projectId: remoteId } = await services.backend.call('joinProject', { code })
  return adoptSharedProject(services, { remoteId })
}

export async function removeMember (services, { projectId, userId }) {
  await services.backend.call('removeMember', { projectId: getRemoteId(services, projectId), userId })
  await retrySync(services, { projectId })
}
