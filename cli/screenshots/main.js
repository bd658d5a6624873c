// `npm run screenshots -- [filter...] [options]`: captures each scene of scenes/ on a new simulated phone.
import { mkdir } from 'node:fs/promises'
import { join, relative } from 'node:path'
import { parseArgs } from 'node:util'

import { z } from 'zod'

import { importDirectory } from '#cli/importDirectory.js'
import { launchBrowser } from '#dev/browser/launchBrowser.js'
import { openPhone, SCREEN_SIZES } from '#dev/browser/openPhone.js'
import { startPreviewServer } from '#dev/browser/startPreviewServer.js'

import { writeContactSheets } from './contactSheet.js'

// Longer than the app's slowest transition.
const SETTLE_DURATION_MS = 500

const optionsSchema = z.object({
  language: z.enum(['en', 'ja']).default('en'),
  theme: z.enum(['light', 'dark']).default('light'),
  size: z.enum(Object.keys(SCREEN_SIZES)).default('phone'),
  'font-scale': z.coerce.number().min(0.8).max(3).default(1),
  port: z.coerce.number().int().min(1).max(65535).optional(),
  output: z.string().default(join(import.meta.dirname, '../../screenshots'))
})

function exitWithError (message) {
  console.error(message)
  process.exit(1)
}

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]))
})
const { data: options, error: optionsError } = optionsSchema.safeParse(values)
if (optionsError) exitWithError(z.prettifyError(optionsError))

const { language, theme, size, 'font-scale': fontScale, port, output: outputDirectory } = options
const suffix = [language !== 'en' && language, theme !== 'light' && theme, size !== 'phone' && size, fontScale !== 1 && `x${fontScale}`]
  .filter(Boolean).map((part) => `.${part}`).join('')

const allScenes = (await importDirectory(join(import.meta.dirname, 'scenes'))).flatMap(({ exports }) => Object.entries(exports.scenes ?? {}))
const scenes = allScenes.filter(([name]) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
if (scenes.length === 0) exitWithError(`No scene matches. Scenes: ${allScenes.map(([name]) => name).join(', ')}`)

async function captureScene ({ browser, url, name, prepareScene }) {
  const phone = await openPhone({ browser, url, language, theme, size, fontScale, pixelRatio: 2, state: { microphoneSource: 'melody' } })
  const path = join(outputDirectory, `${name}${suffix}.png`)
  // A scene that fails is still captured, since the picture usually shows the cause.
  const sceneErrors = await prepareScene(phone).then(() => [], (error) => [error])
  await phone.page.waitForTimeout(SETTLE_DURATION_MS)
  await phone.page.screenshot({ path })
  await phone.close()

  const errors = [...sceneErrors, ...phone.pageErrors]
  console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${relative('.', path)}`)
  for (const message of new Set([...errors.map((error) => error.message), ...phone.consoleErrors])) console.log(`       ${message.slice(0, 400)}`)
  if (errors.length > 0) process.exitCode = 1
  return { name, path }
}

await mkdir(outputDirectory, { recursive: true })
const server = port ? { url: `http://127.0.0.1:${port}` } : await startPreviewServer()
const browser = await launchBrowser()
try {
  const screenshots = []
  for (const [name, prepareScene] of scenes) screenshots.push(await captureScene({ browser, url: server.url, name, prepareScene }))
  const pathPrefix = join(outputDirectory, `contact-sheet${suffix}`)
  const sheetPaths = await writeContactSheets({ browser, screenshots, width: Math.min(SCREEN_SIZES[size].width, 390), pathPrefix })
  for (const path of sheetPaths) console.log(`sheet  ${relative('.', path)}`)
} finally {
  await browser.close()
  await server.stop?.()
}
