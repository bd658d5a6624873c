import { existsSync } from 'node:fs'
import { mkdtemp, realpath, rm, writeFile } from 'node:fs/promises'
import { createServer, request } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json as readJson } from 'node:stream/consumers'

import { closeServer, listenOnLoopback } from '#dev/backend/loopback.js'
import { createPreviewMiddleware } from '#dev/server/previewMiddleware.js'

let dataDirectory, server, port

beforeEach(async () => {
  dataDirectory = await realpath(await mkdtemp(join(tmpdir(), 'riffatlas-middleware-')))
  const handleRequest = createPreviewMiddleware({ dataDirectory, getBackendSettings: () => null })
  server = createServer((request, response) => handleRequest(request, response, () => response.writeHead(404).end('{}')))
  port = await listenOnLoopback(server)
})

afterEach(async () => {
  await closeServer(server)
  await rm(dataDirectory, { recursive: true })
})

async function send ({ path, body, headers }) {
  const response = await new Promise((resolve, reject) => {
    request({ host: '127.0.0.1', port, path, headers, method: body ? 'POST' : 'GET' }, resolve).on('error', reject).end(JSON.stringify(body))
  })
  return { statusCode: response.statusCode, ...await readJson(response) }
}

function writeText ({ path, deviceName = 'phone', headers }) {
  const args = [join(dataDirectory, path), 'text', 'utf8'].map((value) => ({ value }))
  return send({ path: '/preview/call', headers, body: { deviceName, moduleName: 'fileSystem', methodName: 'writeFile', args } })
}

test('a call from the preview writes a real file', async () => {
  await writeText({ path: 'phone/Documents/a.txt', headers: { origin: `http://127.0.0.1:${port}` } })

  expect(existsSync(join(dataDirectory, 'phone/Documents/a.txt'))).toBe(true)
})

test.each([
  ['another origin', { origin: 'http://site.invalid' }],
  ['another site without an Origin header', { 'sec-fetch-site': 'cross-site' }],
  ['another host name', { host: 'site.invalid:80' }]
])('a call from %s is refused', async (_, headers) => {
  const { statusCode } = await writeText({ path: 'phone/Documents/a.txt', headers })

  expect([statusCode, existsSync(join(dataDirectory, 'phone/Documents/a.txt'))]).toEqual([403, false])
})

test.each(['a.txt', 'phone-2/a.txt'])('a write to %s, outside the device directory, is refused', async (path) => {
  expect((await writeText({ path })).error.code).toBe('EACCES')
})

test('a download from outside the device directory is refused', async () => {
  await writeFile(join(dataDirectory, 'a.txt'), 'text')

  const { error } = await send({ path: `/preview/file?device=phone&path=${dataDirectory}/phone/../a.txt` })

  expect(error.code).toBe('EACCES')
})

test.each(['', 'a/../b', 'my phone', '_emulators'])('the device name "%s" is refused', async (deviceName) => {
  expect((await writeText({ path: 'a.txt', deviceName })).error.message).toMatch(/^device must be 1-64 letters/)
})

test('a method that the fake does not define is refused', async () => {
  const { error } = await send({ path: '/preview/call', body: { deviceName: 'phone', moduleName: 'fileSystem', methodName: 'toString', args: [] } })

  expect(error.message).toBe('Unknown method fileSystem.toString')
})
