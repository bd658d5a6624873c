// Every callable function by name. A handler is { schema, handle, requiresSignIn?, rateLimit?, runtimeOptions? }.

import { inviteHandlers } from './account/inviteHandlers.js'
import { memberHandlers } from './account/memberHandlers.js'
import { signInHandlers } from './account/signInHandlers.js'
import { purchaseHandlers } from './purchases/handlers.js'
import { syncHandlers } from './sync/handlers.js'

const handlers = { ...signInHandlers, ...inviteHandlers, ...memberHandlers, ...syncHandlers, ...purchaseHandlers }

export const handlerTable = Object.fromEntries(Object.entries(handlers).map(([name, handler]) => [name, { ...handler, name }]))
