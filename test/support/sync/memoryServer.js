// The sharing functions over a Map instead of Firestore, with the real input schemas and merge.
// The backend suite covers what this leaves out: transactions, queries and signed media.
import { Refusal } from '@riffatlas/functions/src/refusal.js'
import { syncHandlers } from '@riffatlas/functions/src/sync/handlers.js'
import { mergeOps } from '@riffatlas/functions/src/sync/merge/mergeOps.js'

const copyJson = (value) => JSON.parse(JSON.stringify(value))

export function createMemoryServer ({ now, pageSize = 500, isAudioStored = () => true }) {
  const projects = new Map()
  const deletionReasons = new Map()
  const deletedUids = new Set()

  function getProject ({ uid, projectId }) {
    const project = projects.get(projectId)
    if (deletedUids.has(uid)) throw new Refusal('account.deleted', `User ${uid} is deleted`)
    if (!project) throw new Refusal('sync.projectDeleted', `Project ${projectId} does not exist`, { deletionReason: deletionReasons.get(projectId) ?? null })
    if (!project.roles.has(uid)) throw new Refusal('sync.notMember', `User ${uid} is not a member`)
    return project
  }

  const handlers = {
    createProject ({ uid, projectId, name }) {
      const totals = { seq: 0, entityCounts: { clip: 0, edge: 0, layerGroup: 0 }, liveByteCount: 0 }
      if (!projects.has(projectId)) projects.set(projectId, { name, totals, roles: new Map([[uid, 'owner']]), entities: new Map(), outcomes: new Map() })
    },
    listProjects: ({ uid }) => ({ projectIds: [...projects.keys()].filter((projectId) => projects.get(projectId).roles.has(uid)) }),
    pushOps ({ uid, projectId, clientId, recoveredLabel, ops }) {
      const project = getProject({ uid, projectId })
      const author = { clientId: `${uid}/${clientId}`, role: project.roles.get(uid), recoveredLabel }
      const merged = mergeOps({ ...project, ops, author, isAudioStored, now: now() })
      project.totals = merged.totals
      for (const [key, entity] of merged.writes) project.entities.set(key, entity)
      for (const [opId, refusal] of merged.outcomes) project.outcomes.set(opId, refusal)
      return { refusals: ops.filter(({ id }) => project.outcomes.get(id)).map(({ id }) => ({ opId: id, ...project.outcomes.get(id) })) }
    },
    pullOps ({ uid, projectId, since }) {
      const project = getProject({ uid, projectId })
      const entities = [...project.entities.values()].filter(({ seq }) => seq > since).sort((left, right) => left.seq - right.seq).slice(0, pageSize)
      return {
        name: project.name,
        members: [...project.roles].map(([userId, role]) => ({ userId, role, displayName: userId, joinedAt: 0 })),
        entities: entities.map(({ entityType, entityId, value }) => ({ entityType, entityId, value })),
        seq: entities.at(-1)?.seq ?? since,
        hasMore: entities.length === pageSize
      }
    },
    deleteProject ({ projectId }) {
      projects.delete(projectId)
      deletionReasons.set(projectId, 'projectDeleted')
    },
    deleteAccount: ({ uid }) => { deletedUids.add(uid) },
    leaveProject: ({ uid, projectId }) => { getProject({ uid, projectId }).roles.delete(uid) }
  }

  return {
    projects,
    addMember: ({ remoteId, uid }) => projects.get(remoteId).roles.set(uid, 'editor'),
    removeMember: ({ remoteId, uid }) => projects.get(remoteId).roles.delete(uid),
    call (name, input, uid) {
      const parsedInput = syncHandlers[name]?.schema.parse(copyJson(input)) ?? input
      return copyJson(handlers[name]({ ...parsedInput, uid }) ?? {})
    }
  }
}
