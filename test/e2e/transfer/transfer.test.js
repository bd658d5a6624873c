import { readFile } from 'node:fs/promises'

import { paths } from '#src/paths.js'
import { openTestPhone } from '#test/e2e/support/openTestPhone.js'
import { createToneWave } from '#test/support/waveFixtures.js'

test('a file from the browser’s chooser is imported, exported as AAC and imported again', async () => {
  const phone = await openTestPhone()
  const { page } = phone
  const tapControl = (role, name) => page.getByRole(role, { name }).last().tap()

  async function importFile (file) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl('button', 'Import file')])
    await fileChooser.setFiles({ mimeType: 'application/octet-stream', ...file })
  }

  await phone.navigate(paths.map({ projectId: await phone.evaluate(({ services, seed }) => seed.seedProject(services)) }))
  await importFile({ name: 'ギター 100%.WAV', buffer: createToneWave({ durationMs: 2000 }) })
  await tapControl('button', 'Menu for ギター 100%')
  await tapControl('button', /^Export$/)
  await tapControl('radio', /^AAC/)
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl('button', 'Export and share')])
  await importFile({ name: 'Again.m4a', buffer: await readFile(await download.path()) })

  expect(download.suggestedFilename()).toBe('ギター 100%.m4a')
  await page.getByRole('button', { name: /^Again, 0:02/ }).waitFor()
})
