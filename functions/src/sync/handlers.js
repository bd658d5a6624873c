// The callable functions of shared projects, with their input schemas.

import { z } from 'zod'
import { idSchema, nameSchema } from '../../shared/entities.js'
import { MAX_MEMBER_COUNT, MAX_OP_COUNT } from '../../shared/syncLimits.js'
import { opSchema } from '../../shared/syncProtocol.js'
import { requireExistingAccount } from '../account/deletedAccounts.js'
import { HOUR_MS } from '../enforceRateLimit.js'
import { Refusal } from '../refusal.js'
import { createProject } from './createProject.js'
import { deleteProject } from './deleteProject.js'
import { mediaHandlers } from './mediaHandlers.js'
import { listUserProjects } from './projectDocuments.js'
import { pullOps } from './pullOps.js'
import { pushOps } from './pushOps.js'

const projectSchema = z.strictObject({ projectId: idSchema })

// A device removes a project whose membership has ended, but keeps it when the account was deleted.
// Only a refused call pays the read that tells the two apart.
const withAccountCheck = (handle) => (context, input) => handle(context, input).catch(async (error) => {
  if (error instanceof Refusal) await requireExistingAccount(context)
  throw error
})

export const syncHandlers = {
  createProject: { schema: projectSchema.extend({ name: nameSchema }), rateLimit: { maxCount: 120, windowMs: HOUR_MS }, handle: createProject },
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
    handle: withAccountCheck(pushOps)
  },
  pullOps: {
    schema: projectSchema.extend({
      since: z.int().nonnegative(),
      knownUserIds: z.array(z.string().max(128)).max(MAX_MEMBER_COUNT).default([])
    }),
    handle: withAccountCheck(pullOps)
  },
  deleteProject: { schema: projectSchema, runtimeOptions: { timeoutSeconds: 540 }, handle: deleteProject },
  ...mediaHandlers
}
