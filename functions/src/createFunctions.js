// Turns the handler table into Cloud Functions. Dependencies are created at the first call,
// because deployment imports this module without configuration or credentials.

import { logger } from 'firebase-functions'
import { HttpsError, onCall, onRequest } from 'firebase-functions/https'
import { FUNCTIONS_REGION } from '../shared/account.js'
import { serveInvitePage } from './account/invitePage.js'
import { callHandler } from './callHandler.js'
import { handlerTable } from './handlerTable.js'
import { Refusal } from './refusal.js'

const COMMON_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 20 }

const STATUS_BY_REFUSAL_CODE = {
  'account.signInRequired': 'unauthenticated',
  'account.invalidRequest': 'invalid-argument',
  'account.rateLimited': 'resource-exhausted'
}

function convertError (name, error) {
  if (error instanceof Refusal) {
    const status = STATUS_BY_REFUSAL_CODE[error.code] ?? 'failed-precondition'
    return new HttpsError(status, error.message, { code: error.code, details: error.details })
  }
  logger.error(`${name} failed`, error)
  return new HttpsError('unavailable', `${name} failed; the call can be retried`)
}

export function createFunctions ({ createDependencies, getCallerAddress, secrets = [] }) {
  let dependencies

  // onCall verifies the ID token in the Authorization header before it sets request.auth.
  function createCallable (handler) {
    return onCall({ ...COMMON_OPTIONS, secrets, ...handler.runtimeOptions }, async request => {
      try {
        dependencies ??= createDependencies()
        return await callHandler(handler, dependencies, {
          uid: request.auth?.uid,
          callerAddress: getCallerAddress(request.rawRequest),
          input: request.data
        })
      } catch (error) {
        throw convertError(handler.name, error)
      }
    })
  }

  return {
    ...Object.fromEntries(Object.values(handlerTable).map(handler => [handler.name, createCallable(handler)])),
    invite: onRequest(COMMON_OPTIONS, serveInvitePage)
  }
}
