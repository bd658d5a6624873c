// Runs the development server on a free port and a temporary data directory, for tests and scripts.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, realpath, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { findFreePorts, waitUntilReady } from '#dev/backend/loopback.js'

const START_TIMEOUT_MS = 120000

export async function startPreviewServer () {
  const { port } = await findFreePorts(['port'])
  const url = `http://127.0.0.1:${port}`
  const dataDirectory = await realpath(await mkdtemp(join(tmpdir(), 'riffatlas-preview-')))
  const child = spawn(
    process.execPath,
    [join(import.meta.dirname, '../server/main.js'), '--no-backend', '--no-watch', '--data-directory', dataDirectory],
    { env: { ...process.env, PORT: port, NODE_ENV: 'development' }, stdio: ['ignore', 'ignore', 'inherit'] }
  )
  const exitPromise = once(child, 'exit')
  process.once('exit', () => child.kill())

  async function stop () {
    child.kill()
    await exitPromise
    await rm(dataDirectory, { recursive: true, force: true })
  }

  const isReady = () => fetch(`${url}/status`).then(({ ok }) => ok, () => false)
  if (!await waitUntilReady({ child, isReady, timeoutMs: START_TIMEOUT_MS })) {
    await stop()
    throw new Error(`The development server did not start on port ${port}`)
  }
  return { url, stop }
}
