// The checks that precede every handler: sign-in, input schema and rate limits. It knows nothing
// about HTTP, so tests can call a handler in-process.

import { z } from 'zod'
import { enforceInstanceRateLimit } from './enforceInstanceRateLimit.js'
import { enforceRateLimit } from './enforceRateLimit.js'
import { Refusal } from './refusal.js'

const MAX_MESSAGE_LENGTH = 1000

export async function callHandler (handler, dependencies, { uid = null, callerAddress, input }) {
  const { name, schema, requiresSignIn = true, rateLimit, handle } = handler
  if (requiresSignIn && uid === null) {
    throw new Refusal('account.signInRequired', `${name} requires a valid ID token`)
  }
  const key = `${name}/${requiresSignIn ? uid : callerAddress}`
  enforceInstanceRateLimit(dependencies, key)
  const parsedInput = schema.safeParse(input)
  if (!parsedInput.success) {
    throw new Refusal('account.invalidRequest', `Invalid input for ${name}: ${z.prettifyError(parsedInput.error).slice(0, MAX_MESSAGE_LENGTH)}`)
  }
  if (rateLimit) await enforceRateLimit(dependencies, { ...rateLimit, key })
  return handle({ ...dependencies, uid, callerAddress }, parsedInput.data)
}
