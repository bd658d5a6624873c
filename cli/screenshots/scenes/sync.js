// The sync states that the Share page shows besides an upload and being offline.

import { paths } from '#src/paths.js'

const USER = { uid: 'editor', email: 'you@example.com', displayName: 'Keys' }
const LONG_NAME = 'High harmony over the second chorus, take 12 (with breaths)'

async function showStatus (phone, fields) {
  const { projectId } = await phone.seedDemoProject()
  await phone.evaluate(({ services }) => { services.backend.isConfigured = true })
  await phone.dispatch({ type: 'account/setUser', payload: USER })
  const members = [
    { userId: 'owner', displayName: 'Mika', role: 'owner', joinedAt: Date.now() },
    { userId: USER.uid, displayName: USER.displayName, role: 'editor', joinedAt: Date.now() }
  ]
  const status = { userId: USER.uid, role: 'editor', members, syncState: 'syncing', waitingReason: null, error: null, pendingOpCount: 0, ...fields }
  await phone.dispatch({ type: 'sync/setSyncStatus', payload: { projectId, status } })
  await phone.navigate(paths.share({ projectId }))
}

export const scenes = {
  'sync-up-to-date': (phone) => showStatus(phone, { syncState: 'synced' }),
  'sync-downloading': (phone) => showStatus(phone, { download: { name: LONG_NAME, number: 12, count: 140, ratio: 0.35 } }),
  'sync-retrying': (phone) => showStatus(phone, { isRetrying: true, pendingOpCount: 3 }),
  'sync-quota-exceeded': (phone) => showStatus(phone, { syncState: 'error', error: { code: 'sync.quotaExceeded', details: { maxGigabyteCount: 5 } } })
}
