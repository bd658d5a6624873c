// Home, search, and the Settings screens.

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
