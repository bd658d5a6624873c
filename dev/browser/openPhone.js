// Opens the preview of a new simulated phone in a browser context with touch input.
import { randomUUID } from 'node:crypto'

import { createTouch } from './touch.js'

export const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 }
}

// The first load includes Metro's cold build.
const BUNDLE_TIMEOUT_MS = 300000
const ACTION_TIMEOUT_MS = 20000
// Logged by react-native-web whenever a Paper dialog opens.
const BACK_HANDLER_WARNING = 'BackHandler is not supported on web'

export async function openPhone ({
  browser,
  url,
  deviceName = `test-${randomUUID()}`,
  size = 'phone',
  language = 'en',
  theme = 'light',
  fontScale = 1,
  pixelRatio = 1,
  isProduction = false,
  state,
  backendConfig
}) {
  const context = await browser.newContext({
    viewport: SCREEN_SIZES[size],
    deviceScaleFactor: pixelRatio,
    isMobile: true,
    hasTouch: true,
    colorScheme: theme,
    locale: language === 'ja' ? 'ja-JP' : 'en-US'
  })
  context.setDefaultTimeout(ACTION_TIMEOUT_MS)
  await context.addInitScript((options) => { globalThis.previewOptions = options }, { state, backendConfig, fontScale })

  const page = await context.newPage()
  const pageErrors = []
  const consoleErrors = []
  page.on('pageerror', (error) => pageErrors.push(error))
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith(BACK_HANDLER_WARNING)) consoleErrors.push(message.text())
  })

  // Runs pageFunction(preview, argument) in the page.
  async function evaluate (pageFunction, argument) {
    const preview = await page.evaluateHandle(() => globalThis.preview)
    return preview.evaluate(pageFunction, argument)
  }

  async function load () {
    const failure = page.waitForEvent('pageerror', { timeout: 0 }).then((error) => { throw error })
    failure.catch(() => {})
    const bundleResponse = page.waitForResponse(/\.bundle/, { timeout: BUNDLE_TIMEOUT_MS })
    bundleResponse.catch(() => {})
    await page.goto(`${url}/preview?device=${deviceName}&screen${isProduction ? '&production' : ''}`, { waitUntil: 'commit' })
    await Promise.race([failure, bundleResponse.then(() => page.waitForFunction(() => globalThis.preview))])
  }

  await load()

  return {
    ...await createTouch(page),
    page,
    deviceName,
    pageErrors,
    consoleErrors,
    evaluate,
    reload: load,
    navigate: (path) => evaluate((preview, path) => preview.navigate(path), path),
    setState: (values) => evaluate(({ deviceState }, values) => deviceState.set(values), values),
    dispatch: (action) => evaluate(({ services }, action) => { services.store.dispatch(action) }, action),
    t: (key, values) => evaluate(({ services }, [key, values]) => services.i18n.t(key, values), [key, values]),
    seedDemoProject: () => evaluate(({ seed, services }) => seed.seedDemoProject(services)),
    async close () {
      await context.close()
      await fetch(`${url}/preview/erase`, { method: 'POST', body: JSON.stringify({ deviceName }) })
    }
  }
}
