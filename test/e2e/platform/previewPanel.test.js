import { randomUUID } from 'node:crypto'

import { launchBrowser } from '#dev/browser/launchBrowser.js'

let browser

beforeAll(async () => { browser = await launchBrowser() })

afterAll(() => browser.close())

async function openPreview ({ width }) {
  const page = await browser.newPage({ viewport: { width, height: 900 } })
  await page.goto(`${process.env.RIFFATLAS_PREVIEW_URL}/preview?device=${randomUUID()}`)
  const app = width > 1000 ? page.frameLocator('iframe') : page
  await app.getByText('No projects yet').waitFor({ timeout: 100000 })
  return { page, app }
}

test('the panel loads the demo project into the phone', async () => {
  const { page, app } = await openPreview({ width: 1280 })

  await page.getByRole('button', { name: 'Load demo project' }).click()

  expect(await app.getByRole('heading', { name: 'Harbour Lights' }).textContent()).toBe('Harbour Lights')
})

test('denying the microphone in the panel shows the permission card', async () => {
  const { page, app } = await openPreview({ width: 1280 })

  await page.getByLabel('Microphone permission').selectOption('Denied')
  await app.getByRole('button', { name: /^Quick Record/ }).click()

  expect(await app.getByRole('button', { name: 'Open Settings' }).isEnabled()).toBe(true)
})

test('a phone-sized window shows the app without the frame and panel', async () => {
  const { page } = await openPreview({ width: 390 })

  expect(await page.locator('iframe, aside').count()).toBe(0)
})
