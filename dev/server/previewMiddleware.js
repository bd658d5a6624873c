// The preview's HTTP routes. They read and write files, so they answer only the preview's own origin.
import { createReadStream, createWriteStream, readdirSync } from 'node:fs'
import { mkdir, mkdtemp, readdir, readFile, stat } from 'node:fs/promises'
import { basename, extname, join } from 'node:path'
import { json as readJson } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

import { resolveDevicePath } from '#dev/fakes/devicePaths.js'

import { createDeviceRpc } from './deviceRpc.js'

const PAGE_DIRECTORY = join(import.meta.dirname, '../preview/page')
const FONT_DIRECTORY = join(import.meta.dirname, '../../src/assets/fonts')
const CONTENT_TYPES = { '.html': 'text/html; charset=utf-8', '.css': 'text/css', '.js': 'text/javascript', '.otf': 'font/otf' }

// The Host check also rejects another site's name that resolves to loopback.
function isSameOrigin ({ headers }) {
  return /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host) &&
    [undefined, `http://${headers.host}`].includes(headers.origin) &&
    [undefined, 'none', 'same-origin'].includes(headers['sec-fetch-site'])
}

function sendJson (response, statusCode, body) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
}

async function sendAsset (response, directory, name) {
  const content = await readFile(join(directory, basename(name)))
  response.writeHead(200, { 'Content-Type': CONTENT_TYPES[extname(name)] ?? 'text/plain' }).end(content)
}

export function createPreviewMiddleware ({ dataDirectory, getBackendSettings }) {
  const rpc = createDeviceRpc({ dataDirectory })
  const getDeviceDirectory = (query) => rpc.describe({ deviceName: query.get('device') }).deviceDirectory

  const routes = {
    ...Object.fromEntries(readdirSync(PAGE_DIRECTORY)
      .map((name) => [`GET /preview/page/${name}`, ({ response }) => sendAsset(response, PAGE_DIRECTORY, name)])),
    'GET /preview/font': ({ query, response }) => sendAsset(response, FONT_DIRECTORY, query.get('name')),
    async 'GET /preview/settings' ({ response }) {
      const fontFileNames = (await readdir(FONT_DIRECTORY)).filter((name) => name.endsWith('.otf'))
      sendJson(response, 200, { result: { fontFileNames, backend: getBackendSettings() } })
    },
    'POST /preview/describe': async ({ request, response }) => sendJson(response, 200, { result: rpc.describe(await readJson(request)) }),
    'POST /preview/call': async ({ request, response }) => sendJson(response, 200, { result: await rpc.call(await readJson(request)) }),
    'POST /preview/erase': async ({ request, response }) => sendJson(response, 200, { result: await rpc.erase(await readJson(request)) }),
    // Receives a file from the browser's file chooser.
    async 'POST /preview/file' ({ query, request, response }) {
      const pickedDirectory = join(getDeviceDirectory(query), 'Picked')
      await mkdir(pickedDirectory, { recursive: true })
      const path = join(await mkdtemp(join(pickedDirectory, 'file-')), basename(query.get('name')))
      await pipeline(request, createWriteStream(path))
      sendJson(response, 200, { result: path })
    },
    // Sends a shared file to the browser as a download.
    async 'GET /preview/file' ({ query, response }) {
      const path = resolveDevicePath({ deviceDirectory: getDeviceDirectory(query), path: query.get('path') })
      const { size } = await stat(path)
      response.writeHead(200, { 'Content-Type': 'application/octet-stream', 'Content-Length': size })
      await pipeline(createReadStream(path), response)
    }
  }

  return async function handleRequest (request, response, next) {
    const { pathname, searchParams: query } = new URL(request.url, 'http://127.0.0.1')
    // A debug build on a phone probes this path before it requests a bundle.
    if (pathname === '/status') return response.end('packager-status:running')
    if (pathname === '/') return response.writeHead(302, { Location: '/preview' }).end()
    if (pathname === '/preview') return sendAsset(response, PAGE_DIRECTORY, 'index.html')

    const handleRoute = routes[`${request.method} ${pathname}`]
    if (!handleRoute) return next()
    if (!isSameOrigin(request)) return sendJson(response, 403, { error: { message: 'Cross-origin request refused' } })
    try {
      await handleRoute({ query, request, response })
    } catch ({ message, code }) {
      // A rejected call is an ordinary result for the app; an error status would log it in the browser's console.
      if (!response.headersSent) sendJson(response, pathname === '/preview/call' ? 200 : 400, { error: { message, code } })
    }
  }
}
