import { randomUUID } from 'node:crypto'

import { launchBrowser } from '#dev/browser/launchBrowser.js'

let browser

beforeAll(async () => { browser = await launchBrowser() })

afterAll(() => browser.close())

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())))

async function openPreview ({ width }) {
  const page = await browser.newPage({ viewport: { width, height: 900 } })
  await page.goto(`${process.env.RIFFATLAS_PREVIEW_URL}/preview?device=${randomUUID()}`)
  const app = width > 1000 ? page.frameLocator('iframe') : page
  await app.getByText('No projects yet').waitFor({ timeout: 100000 })
  return { page, app }
}

async function openPreviewWithDemo () {
  const { page, app } = await openPreview({ width: 1280 })
  await page.getByRole('button', { name: 'Load demo project' }).click()
  await app.getByRole('heading', { name: 'Harbour Lights' }).waitFor()
  return { page, app }
}

test('the panel loads the demo project into the phone', async () => {
  const { app } = await openPreviewWithDemo()

  expect(await app.getByRole('button', { name: 'Menu for Intro riff' }).isEnabled()).toBe(true)
})

test('Android back in the panel returns from the demo project to Home', async () => {
  const { page, app } = await openPreviewWithDemo()

  await page.getByRole('button', { name: 'Android back' }).click()

  expect(await app.getByRole('button', { name: 'Menu for Harbour Lights' }).isEnabled()).toBe(true)
})

test('Restart app keeps the projects', async () => {
  const { page, app } = await openPreviewWithDemo()

  await page.getByRole('button', { name: 'Restart app' }).click()

  expect(await app.getByRole('button', { name: 'Menu for Harbour Lights' }).isEnabled()).toBe(true)
})

test('Erase phone removes the projects', async () => {
  const { page, app } = await openPreviewWithDemo()
  page.once('dialog', (dialog) => dialog.accept())

  await page.getByRole('button', { name: 'Erase phone' }).click()

  expect(await app.getByText('No projects yet').textContent()).toBe('No projects yet')
})

test('opening riffatlas://record in the panel starts a recording', async () => {
  const { page, app } = await openPreview({ width: 1280 })
  await page.getByLabel('Microphone source').selectOption('melody')

  await page.getByRole('button', { name: 'Open', exact: true }).click()

  expect(await app.getByRole('button', { name: 'Pause' }).getAttribute('aria-label')).toBe('Pause')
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
