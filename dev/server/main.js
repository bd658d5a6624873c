// `npm run dev`: one Metro server on loopback for phone bundles and the preview, plus the Firebase emulators.
import { join, resolve } from 'node:path'
import { parseArgs } from 'node:util'

import Metro from 'metro'

import { startDevBackend } from './devBackend.js'
import { createMetroConfig } from './metroConfig.js'
import { createPreviewMiddleware } from './previewMiddleware.js'

const HOST = '127.0.0.1'

const { values: options } = parseArgs({
  allowNegative: true,
  options: {
    backend: { type: 'boolean', default: true },
    'media-server': { type: 'boolean', default: false },
    watch: { type: 'boolean', default: true },
    'data-directory': { type: 'string', default: join(import.meta.dirname, '../../.dev-data') }
  }
})
const port = Number(process.env.PORT ?? 8081)
const dataDirectory = resolve(options['data-directory'])
let backend = null

try {
  await Metro.runServer(createMetroConfig({ port }), {
    host: HOST,
    watch: options.watch,
    unstable_extraMiddleware: [createPreviewMiddleware({ dataDirectory, getBackendSettings: () => backend?.getSettings() ?? null })]
  })
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error
  console.error(`Port ${port} is in use. Select another: PORT=${port + 1} npm run dev`)
  process.exit(1)
}

console.log(`Preview: http://${HOST}:${port}/preview?device=phone`)
if (options.backend) backend = startDevBackend({ dataDirectory, hasMediaServer: options['media-server'] })

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    await backend?.stop()
    process.exit(0)
  })
}
