// Returns the current value of each entity written after `since`, oldest first. An entity that
// changes between two pages is in a later page again, so all pages together are one consistent
// state. An idle pull reads only the project document.

import { PULL_PAGE_SIZE } from '../../shared/syncLimits.js'
import { isLive } from '../../shared/syncProtocol.js'
import { getEntityCollection } from './entityDocuments.js'
import { readMembership } from './projectDocuments.js'

// `displayName` is left out for the users whose name the caller has.
async function listMembers ({ firestore, project, knownUserIds }) {
  const references = project.memberIds.filter((userId) => !knownUserIds.includes(userId)).map((userId) => firestore.collection('users').doc(userId))
  const profiles = references.length > 0 ? await firestore.getAll(...references) : []
  const nameFields = new Map(profiles.map((profile) => [profile.id, { displayName: profile.get('displayName') ?? '' }]))
  return project.memberIds.map((userId) => ({ userId, ...project.members[userId], ...nameFields.get(userId) }))
}

// A member learns nothing about what was deleted before they joined: not its name, lyrics or audio key.
function toPulledEntity (document, joinedAt) {
  const entity = document.data()
  const isWithheld = !isLive(entity.value) && document.updateTime.toMillis() < joinedAt
  return isWithheld ? { ...entity, value: { deletedAt: entity.value.deletedAt } } : entity
}

async function readPage ({ projectReference, since, joinedAt }) {
  const snapshot = await getEntityCollection(projectReference)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(PULL_PAGE_SIZE)
    .select('entityType', 'entityId', 'value', 'seq')
    .get()
  return snapshot.docs.map((document) => toPulledEntity(document, joinedAt))
}

export async function pullOps ({ firestore, uid }, { projectId, since, knownUserIds }) {
  const { project, projectReference } = await readMembership({ firestore, projectId, uid })
  const [members, entities] = await Promise.all([
    listMembers({ firestore, project, knownUserIds }),
    project.seq > since ? readPage({ projectReference, since, joinedAt: project.members[uid].joinedAt }) : []
  ])
  return { name: project.name, members, entities, seq: entities.at(-1)?.seq ?? since, hasMore: entities.length === PULL_PAGE_SIZE }
}
