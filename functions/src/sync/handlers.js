// The callable functions of shared projects, with their input schemas.

import { z } from 'zod'
import { idSchema, nameSchema } from '../../shared/entities.js'
import { MAX_MEMBER_COUNT, MAX_OP_COUNT } from '../../shared/syncLimits.js'
import { opSchema } from '../../shared/syncProtocol.js'
import { createProject } from './createProject.js'
import { deleteProject } from './deleteProject.js'
import { mediaHandlers } from './mediaHandlers.js'
import { listUserProjects } from './projectDocuments.js'
import { pullOps } from './pullOps.js'
import { pushOps } from './pushOps.js'

const projectSchema = z.strictObject({ projectId: idSchema })

export const syncHandlers = {
  createProject: { schema: projectSchema.extend({ name: nameSchema }), handle: createProject },
  listProjects: {
    schema: z.strictObject({}),
    handle: async (context) => {
      const projects = await listUserProjects(context)
      return { projectIds: projects.filter((project) => !project.isDeleted).map((project) => project.projectId) }
    }
  },
  pushOps: {
    schema: projectSchema.extend({
      clientId: idSchema,
      recoveredLabel: z.string().trim().min(1).max(20).default('Recovered'),
      ops: z.array(opSchema).min(1).max(MAX_OP_COUNT)
    }),
    handle: pushOps
  },
  pullOps: {
    schema: projectSchema.extend({
      since: z.int().nonnegative(),
      knownUserIds: z.array(z.string().max(128)).max(MAX_MEMBER_COUNT).default([])
    }),
    handle: pullOps
  },
  deleteProject: { schema: projectSchema, runtimeOptions: { timeoutSeconds: 540 }, handle: deleteProject },
  ...mediaHandlers
}
