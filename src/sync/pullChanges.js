// Fetches every page of a pull and commits them together with the new cursor, so the project never
// shows part of a state. Remote changes enter neither the undo history nor the op queue.

import { getEntityKey, parsePulledEntity } from '@riffatlas/functions/shared/syncProtocol.js'
import isEqual from 'fast-deep-equal'

import { applyPulledEntities } from './applyPulledEntities.js'

const PULL_TIMEOUT_MS = 30_000

async function fetchPages ({ backend, link, since, knownUserIds }) {
  const entitiesByKey = new Map()
  let page = { seq: since, hasMore: true }
  while (page.hasMore) {
    page = await backend.call('pullOps', { projectId: link.remoteId, since: page.seq, knownUserIds }, { userId: link.userId, timeoutMs: PULL_TIMEOUT_MS })
    for (const entity of page.entities.map(parsePulledEntity).filter(Boolean)) entitiesByKey.set(getEntityKey(entity), entity)
  }
  return { entities: [...entitiesByKey.values()], seq: page.seq, members: page.members }
}

/** `isReplay` also fetches the stale entities again, and `hasCurrentNames` spares reading the members' profiles. */
export async function pullChanges ({ backend, library, opQueue }, { projectId, queue, isReplay, hasCurrentNames }) {
  const { link } = queue
  const since = isReplay ? Math.min(link.seq, ...Object.values(link.baseSeqs)) : link.seq
  const knownUserIds = hasCurrentNames ? link.members.map((member) => member.userId) : []
  const { entities, seq, members: pulledMembers } = await fetchPages({ backend, link, since, knownUserIds })
  const members = pulledMembers.map((member) => ({ ...link.members.find(({ userId }) => userId === member.userId), ...member }))

  if (entities.length === 0 && !(isReplay && Object.keys(link.baseSeqs).length > 0)) {
    if (seq > link.seq || !isEqual(members, link.members)) await opQueue.updateLink(projectId, { seq: Math.max(seq, link.seq), members })
    return
  }

  let linkUpdate
  await library.commitChanges({
    projectId,
    isUndoable: false,
    isSynchronized: false,
    command (projectState, { now }) {
      const { changes, baseSeqs } = applyPulledEntities(projectState, { entities, since, link: queue.link, pendingOps: queue.ops, now })
      linkUpdate = opQueue.prepareLinkUpdate({ projectId, queue, fields: { seq: Math.max(seq, link.seq), baseSeqs, members } })
      return changes
    },
    records: () => linkUpdate.records
  })
  linkUpdate.onCommitted()
}
