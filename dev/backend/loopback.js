// Helpers for servers that listen on the loopback interface only.

import { once } from 'node:events'
import { createServer } from 'node:net'
import { setTimeout as delay } from 'node:timers/promises'

export const LOOPBACK_HOST = '127.0.0.1'

const POLL_INTERVAL_MS = 100

// Resolves with the port. Port 0 selects a free one.
export async function listenOnLoopback (server, port = 0) {
  server.listen(port, LOOPBACK_HOST)
  await once(server, 'listening')
  return server.address().port
}

export async function closeServer (server) {
  server.close()
  server.closeAllConnections?.()
  await once(server, 'close')
}

// All ports are held open together, so that they are distinct.
export async function findFreePorts (names) {
  const servers = names.map(() => createServer())
  const ports = await Promise.all(servers.map(server => listenOnLoopback(server)))
  await Promise.all(servers.map(closeServer))
  return Object.fromEntries(names.map((name, index) => [name, ports[index]]))
}

// Resolves true when isReady does, and false when the child process exits first or timeoutMs passes.
export async function waitUntilReady ({ child, isReady, timeoutMs }) {
  const deadlineMs = Date.now() + timeoutMs
  while (child.exitCode === null && child.signalCode === null && Date.now() < deadlineMs) {
    if (await isReady()) return true
    await delay(POLL_INTERVAL_MS)
  }
  return false
}
