// The emulator's entry point: the deployed functions with development dependencies and no secrets.

import { randomUUID } from 'node:crypto'
import { createFunctions } from '@riffatlas/functions/src/createFunctions.js'
import { initializeApp } from 'firebase-admin/app'
import { createDevDependencies } from './createDevDependencies.js'

const functions = createFunctions({
  createDependencies: () => createDevDependencies({ app: initializeApp(), backend: JSON.parse(process.env.RIFFATLAS_BACKEND) }),
  // All simulated phones connect from loopback and would otherwise share one caller's rate limit.
  getCallerAddress: () => randomUUID()
})

// The emulator loads this module with require(), which returns this export.
export { functions as 'module.exports' }
