import { createPlatform } from '#src/platform/createPlatform.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

test('creating the platform loads no native module', async () => {
  const { modules } = await createTestDevice()
  const loadModule = jest.fn()

  createPlatform({ ...Object.fromEntries(Object.keys(modules).map((name) => [name, loadModule])), os: 'ios' })

  expect(loadModule).not.toHaveBeenCalled()
})

test.each(['ios', 'android'])('accepting the prompt grants the microphone on %s', async (os) => {
  const { platform } = await createTestDevice({ state: { os, microphonePermission: 'denied' } })

  await platform.permissions.requestMicrophone()

  expect(await platform.permissions.getMicrophoneStatus()).toBe('granted')
})

test('Android reports a blocked microphone only from a request', async () => {
  const { platform: { permissions } } = await createTestDevice({ state: { os: 'android', microphonePermission: 'blocked' } })

  expect([await permissions.getMicrophoneStatus(), await permissions.requestMicrophone()]).toEqual(['denied', 'blocked'])
})

test('a network listener receives the current value, then each change until it unsubscribes', async () => {
  const { platform, state } = await createTestDevice()
  const values = []

  const unsubscribe = platform.network.subscribe((isOnline) => values.push(isOnline))
  state.set({ isOnline: false })
  unsubscribe()
  state.set({ isOnline: true })

  expect(values).toEqual([true, false])
})

test('unknown connectivity counts as online', async () => {
  const { platform } = await createTestDevice({ state: { isOnline: null } })

  expect(await platform.network.isOnline()).toBe(true)
})

test('a link listener receives the URL', async () => {
  const { platform, state } = await createTestDevice()
  const urls = []

  platform.links.subscribe((url) => urls.push(url))
  state.emit('url', 'riffatlas://record')

  expect(urls).toEqual(['riffatlas://record'])
})

test('the latest back-button listener that handles a press hides it from earlier ones', async () => {
  const { platform, state } = await createTestDevice({ state: { os: 'android' } })
  const earlierListener = jest.fn()

  platform.backButton.subscribe(earlierListener)
  platform.backButton.subscribe(() => true)
  state.emit('backPress')

  expect(earlierListener).not.toHaveBeenCalled()
})
