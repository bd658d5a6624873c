// Home, search, the Settings screens, and the screens that replace one that failed.

import { paths } from '#src/paths.js'

const pressButton = async (phone, key, values) => phone.page.getByRole('button', { name: await phone.t(key, values), exact: true }).click()

async function seedLibrary (phone) {
  await phone.evaluate(async ({ services, seed }) => {
    const clipCountByProjectName = { 'Bass ideas': 3, 夜明けのワルツ: 6, 'The very long working title that nobody has shortened so far': 4 }
    for (const [name, clipCount] of Object.entries(clipCountByProjectName)) {
      const projectId = await seed.seedProject(services, { name })
      const clipIds = []
      for (let number = 1; number <= clipCount; number++) {
        const fields = { isFavorite: number === 2, lyricsText: number === 1 ? 'Am  F\nThe harbour wall at low tide' : '' }
        clipIds.push((await seed.seedClip(services, { projectId, name: `Take ${number}`, durationMs: 700, fields })).id)
      }
      await seed.seedChain(services, { projectId, clipIds: clipIds.slice(1) })
    }
  })
  const demo = await phone.seedDemoProject()
  await phone.navigate(paths.home())
  return demo
}

async function searchFor (phone, query) {
  await seedLibrary(phone)
  await phone.page.getByRole('searchbox').fill(query)
}

async function openProjectMenu (phone) {
  await seedLibrary(phone)
  await pressButton(phone, 'common.menuFor', { name: '夜明けのワルツ' })
}

/** Makes the database fail to list the keys under `project/`. */
const failProjectReads = (phone) => phone.evaluate(({ services: { database } }) => {
  const { listKeys } = database
  database.listKeys = (prefix) => prefix.startsWith('project/') ? Promise.reject(new Error('Injected I/O failure')) : listKeys(prefix)
})

export const scenes = {
  'home-empty': (phone) => phone.navigate(paths.home()),
  'home-projects': seedLibrary,
  'home-new-project': (phone) => pressButton(phone, 'home.newProject'),
  'home-menu': openProjectMenu,
  'home-delete': async (phone) => {
    await openProjectMenu(phone)
    await pressButton(phone, 'home.deletion.local.action')
  },
  'home-search': (phone) => searchFor(phone, 'har'),
  'home-search-empty': (phone) => searchFor(phone, 'xylophone'),
  'home-search-error': async (phone) => {
    await seedLibrary(phone)
    await phone.reload()
    await failProjectReads(phone)
    await phone.page.getByRole('searchbox').fill('har')
  },
  'error-project': async (phone) => {
    const { projectId } = await phone.seedDemoProject()
    await phone.reload()
    await failProjectReads(phone)
    await phone.navigate(paths.map({ projectId }))
  },
  'error-crash': async (phone) => {
    await phone.evaluate(({ services }) => { services.platform.device.getAppVersion = () => { throw new Error('Injected render failure') } })
    await phone.navigate(paths.about())
  },
  'error-launch': async (phone) => {
    await phone.page.route('**/preview/call', (route) => route.fulfill({ json: { error: { message: 'Injected I/O failure' } } }))
    await phone.reload()
  },
  'error-newer-format': async (phone) => {
    await phone.evaluate(({ services }) => services.database.setRecords({ formatVersion: 99 }))
    await phone.reload()
  },
  'settings-top': (phone) => phone.navigate(paths.settings()),
  'settings-bottom': async (phone) => {
    await phone.navigate(paths.settings())
    await phone.page.getByRole('button', { name: await phone.t('settings.about.title') }).scrollIntoViewIfNeeded()
  },
  'settings-storage': async (phone) => {
    await seedLibrary(phone)
    await phone.navigate(paths.storage())
  },
  'settings-deleted-empty': (phone) => phone.navigate(paths.recentlyDeleted()),
  'settings-deleted': async (phone) => {
    const { projectId, clipIds } = await phone.seedDemoProject()
    await phone.evaluate(({ services }, { projectId, clipIds }) => services.library.commitChanges({
      projectId,
      command: (_, { now }) => clipIds.map((entityId) => ({ entityType: 'clip', entityId, previousValue: { deletedAt: null }, nextValue: { deletedAt: now } }))
    }), { projectId, clipIds: clipIds.slice(0, 3) })
    await phone.navigate(paths.recentlyDeleted())
  },
  'settings-about': (phone) => phone.navigate(paths.about()),
  'settings-licenses': (phone) => phone.navigate(paths.licenses())
}
