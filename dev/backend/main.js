// Runs a backend until it is interrupted, so that repeated Jest runs need not start their own.

import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { startBackend } from './startBackend.js'

const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
const { backend, stop } = await startBackend({ hasMediaServer: true })
const descriptionPath = join(backend.directory, 'backend.json')
await writeFile(descriptionPath, JSON.stringify(backend))
console.log(`# Emulator log: ${backend.logPath}\nexport RIFFATLAS_BACKEND_FILE=${descriptionPath}`)
await stopSignal
await stop()
