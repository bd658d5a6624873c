import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'

import { createTestDevice } from '#test/support/createTestDevice.js'

let files, server

beforeEach(async () => {
  files = (await createTestDevice()).platform.files
  await files.writeText({ path: 'a.txt', text: 'リフ' })
})

afterEach(() => {
  server?.closeAllConnections()
  server?.close()
})

async function startServer (handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return `http://127.0.0.1:${server.address().port}/`
}

test('replaces the destination of a move', async () => {
  await files.writeText({ path: 'b.txt', text: 'old' })
  await files.move({ fromPath: 'a.txt', toPath: 'b.txt' })
  expect(await files.readText('b.txt')).toBe('リフ')
})

test('reads nothing for a byte count of 0', async () => {
  expect(await files.readBase64({ path: 'a.txt', position: 0, byteCount: 0 })).toBe('')
})

test('lists a missing directory as empty', async () => {
  expect(await files.listDirectory('missing')).toEqual([])
})

test('refuses a path that leaves its directory', async () => {
  await expect(files.remove('projects/../a.txt')).rejects.toThrow('path must not contain a ".." segment')
})

test.each(['ios', 'android'])('reports a write to a full disk as ENOSPC on %s', async (os) => {
  const { platform } = await createTestDevice({ state: { os, freeByteCount: 0 } })
  await expect(platform.files.writeBase64({ path: 'b.wav', position: 0, base64: 'AAAA' })).rejects.toMatchObject({ code: 'ENOSPC' })
})

test('reports a write to a missing directory as ENOENT', async () => {
  await expect(files.writeText({ path: 'missing/b.txt', text: 'riff' })).rejects.toMatchObject({ code: 'ENOENT' })
})

test('uploads a file as the body of a PUT request', async () => {
  const url = await startServer(async (request, response) => response.end(`${request.method} ${request.headers['content-type']} ${await text(request)}`))
  expect(await files.upload({ path: 'a.txt', url, contentType: 'audio/wav' })).toEqual({ statusCode: 200, body: 'PUT audio/wav リフ' })
})

test('resolves with the status of a refused upload', async () => {
  const url = await startServer((request, response) => response.writeHead(403).end('denied'))
  expect(await files.upload({ path: 'a.txt', url, contentType: 'audio/wav' })).toEqual({ statusCode: 403, body: 'denied' })
})

test('downloads a response to a file', async () => {
  await files.download({ url: await startServer((request, response) => response.end('audio')), path: 'b.txt' })
  expect(await files.readText('b.txt')).toBe('audio')
})

test('rejects a download that is aborted', async () => {
  const controller = new AbortController()
  const url = await startServer(() => controller.abort())
  await expect(files.download({ url, path: 'b.txt', signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' })
})
