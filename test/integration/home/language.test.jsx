import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { matchPath } from 'react-router-native'

import { seedClip, seedLayerGroup } from '#dev/seed.js'
import { ensureInbox } from '#src/library/ensureInbox.js'
import en from '#src/locales/en.js'
import { paths } from '#src/paths.js'
import { routes } from '#src/routes.js'
import { renderWithBackend } from '#test/integration/account/stubBackend.js'
import { feedCounter, waitForTake } from '#test/support/recording.js'

const JAPANESE_PATTERN = /[\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef]/
const UNRESOLVED_PATTERN = new RegExp(`{{|\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+`)
const TEXT_PROPS = ['accessibilityLabel', 'aria-label', 'accessibilityHint', 'placeholder']

/** Lists the visible text and the text that a screen reader speaks. */
function listTexts (node) {
  if (typeof node === 'string') return [node]
  return [...TEXT_PROPS.map((name) => node.props[name]).filter(Boolean), ...(node.children ?? []).flatMap(listTexts)]
}

const listScreenTexts = () => [screen.toJSON()].flat().flatMap(listTexts)

const listUntranslatedTexts = () => listScreenTexts()
  .filter((text) => text !== '日本語' && (JAPANESE_PATTERN.test(text) || UNRESOLVED_PATTERN.test(text)))

/** Opens Settings on a Japanese phone, whose Inbox was made in Japanese. */
async function renderJapaneseApp () {
  const ids = {}
  async function prepare (services) {
    const projectId = await ensureInbox(services)
    const clipIds = []
    for (const name of ['Verse', 'Harmony']) clipIds.push((await seedClip(services, { projectId, name, durationMs: 100 })).id)
    const [{ entityId: layerGroupId }] = await seedLayerGroup(services, { projectId, clipIds })
    Object.assign(ids, { projectId, clipId: clipIds[0], layerGroupId })
  }
  return { ids, ...await renderWithBackend({ path: paths.settings(), state: { locale: 'ja-JP' }, prepare }) }
}

/** `readyText` appears once the screen has loaded. */
const listScreens = (ids) => [
  { path: paths.settings(), readyText: 'Record on launch' },
  { path: paths.home(), readyText: 'Inbox' },
  { path: paths.map(ids), readyText: 'Play chain' },
  { path: paths.editor(ids), readyText: 'Fade in' },
  { path: paths.effects(ids), readyText: 'Effects' },
  { path: paths.lyrics(ids), readyText: 'Lyrics' },
  { path: paths.layers(ids), readyText: 'Play with chain' },
  { path: paths.share(ids), readyText: 'Share project' },
  { path: paths.join(), readyText: 'Join a project' },
  { path: paths.signIn(), readyText: 'Send code' },
  { path: paths.store(), readyText: 'Unlimited layers' },
  { path: paths.latency(), readyText: 'Latency' },
  { path: paths.storage(), readyText: 'Used by recordings' },
  { path: paths.recentlyDeleted(), readyText: 'Nothing deleted' },
  { path: paths.about(), readyText: 'No tracking' },
  { path: paths.licenses(), readyText: 'FFmpeg' },
  { path: paths.recorder({ autoStart: true }), readyText: 'Redo take' },
  { path: paths.takeEditor(), readyText: 'Fade in', open: trimTake }
]

async function trimTake (app) {
  await waitForTake(app, { status: 'recording' })
  feedCounter(app, { frameCount: 48000 })
  await waitFor(() => expect(screen.getByRole('button', { name: 'Trim' })).toBeEnabled())
  fireEvent.press(screen.getByRole('button', { name: 'Trim' }))
}

test('the language check has a screen for every route', () => {
  const screens = listScreens({ projectId: 'p', clipId: 'c', layerGroupId: 'g' })
  expect(routes.filter((route) => !screens.some(({ path }) => matchPath(route.path, path.split('?')[0])))).toEqual([])
})

test('acceptance check 11: with the language set to English, every screen shows English text', async () => {
  const app = await renderJapaneseApp()
  expect(listUntranslatedTexts()).toContain('設定')

  fireEvent.press(screen.getByRole('radio', { name: 'English' }))

  for (const { path, readyText, open = () => act(() => app.router.navigate(path)) } of listScreens(app.ids)) {
    await open(app)
    await waitFor(() => expect(listScreenTexts()).toContain(readyText))
    expect([app.router.state.location.pathname, listUntranslatedTexts()]).toEqual([path.split('?')[0], []])
  }
})
