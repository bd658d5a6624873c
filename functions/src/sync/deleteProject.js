// Deletes a project for every member. The project is marked first, which refuses all other calls,
// and its document goes last, so an interrupted deletion can be repeated.

import { Refusal } from '../refusal.js'
import { removeAllMedia } from './mediaDocuments.js'
import { getProjectReference } from './projectDocuments.js'

export async function removeProjectData (dependencies, projectId) {
  const { firestore } = dependencies
  const projectReference = getProjectReference(firestore, projectId)
  const project = await projectReference.get()
  if (!project.exists) return
  await projectReference.update({ isDeleted: true })
  await removeAllMedia(dependencies, { projectReference, ownerUserId: project.get('ownerUserId') })
  await firestore.recursiveDelete(projectReference.collection('entities'))
  await firestore.recursiveDelete(projectReference.collection('ops'))
  await projectReference.delete()
}

export async function deleteProject (context, { projectId }) {
  const project = await getProjectReference(context.firestore, projectId).get()
  if (project.exists && project.get('ownerUserId') !== context.uid) {
    const code = project.get('memberIds').includes(context.uid) ? 'sync.ownerOnly' : 'sync.notMember'
    throw new Refusal(code, `User ${context.uid} is not the owner of project ${projectId}`)
  }
  await removeProjectData(context, projectId)
  return {}
}
