// An S3-compatible server (rclone) over a directory, for tests of signed media URLs.

import { randomUUID } from 'node:crypto'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { findFreePorts, LOOPBACK_HOST, waitUntilReady } from './loopback.js'
import { spawnProgram } from './spawnProgram.js'

const BUCKET = 'media'
const START_TIMEOUT_MS = 30_000

export async function startMediaServer ({ directory }) {
  await mkdir(join(directory, BUCKET), { recursive: true })
  const { port } = await findFreePorts(['port'])
  const media = { endpoint: `http://${LOOPBACK_HOST}:${port}`, bucket: BUCKET, region: 'us-east-1', accessKeyId: 'development', secretAccessKey: randomUUID() }
  const { child, exitPromise } = await spawnProgram('rclone', [
    'serve', 's3', directory, '--config', '/dev/null', '--addr', `${LOOPBACK_HOST}:${port}`, '--auth-key', `${media.accessKeyId},${media.secretAccessKey}`
  ], { stdio: 'ignore' })

  async function stop () {
    child.kill()
    await exitPromise
  }

  const isReady = () => fetch(media.endpoint, { method: 'HEAD' }).then(() => true, () => false)
  if (!await waitUntilReady({ child, isReady, timeoutMs: START_TIMEOUT_MS })) {
    await stop()
    throw new Error(`"rclone serve s3" did not listen on port ${port}; it needs rclone 1.65 or later`)
  }
  return { media, stop }
}
