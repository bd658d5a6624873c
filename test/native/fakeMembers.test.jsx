// Loads the JavaScript of each real library over stubbed native bindings, and compares its fake with it.
import * as fakeAudioNodes from '#dev/fakes/audioContexts/fakeAudioNodes.js'
import { createFakeModules } from '#dev/fakes/createFakeModules.js'
import { createDeviceState } from '#dev/fakes/deviceState.js'
import { nativeModules } from '#src/platform/nativeModules.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

// A binding on which every property exists and every call succeeds.
function mockCreateBinding () {
  return new Proxy(function () {}, {
    get: (target, key) => (key === Symbol.toPrimitive ? () => '' : ['then', '__esModule'].includes(key) ? undefined : mockCreateBinding()),
    apply: mockCreateBinding
  })
}

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => ({ get: mockCreateBinding, getEnforcing: mockCreateBinding }))
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({ __esModule: true, default: mockCreateBinding() }))
jest.mock('react-native-nitro-modules', () => ({ NitroModules: mockCreateBinding() }))

// The native half of react-native-audio-api installs this global.
globalThis.AudioEventEmitter = mockCreateBinding()

const { os } = nativeModules
const LOADER_NAMES = Object.keys(createFakeModules({ deviceState: createDeviceState() })).filter((name) => name.startsWith('load'))

const isClass = (value) => typeof value === 'function' && Object.getOwnPropertyNames(value.prototype ?? {}).length > 1

// Returns the paths of the members of fake, including nested objects and class methods, that real lacks.
function findUnknownMembers (fake, real, prefix = '') {
  return Object.getOwnPropertyNames(fake).filter((name) => !['controls', 'constructor', '__esModule'].includes(name)).flatMap((name) => {
    if (!(name in Object(real))) return [prefix + name]
    const { value } = Object.getOwnPropertyDescriptor(fake, name)
    if (isClass(value)) return findUnknownMembers(value.prototype, real[name].prototype, `${prefix}${name}#`)
    return value?.constructor === Object ? findUnknownMembers(value, real[name], `${prefix}${name}.`) : []
  })
}

test.each(LOADER_NAMES)(`on ${os}, every member of the fake of %s exists in the real package`, async (loaderName) => {
  const { modules } = await createTestDevice({ state: { os } })

  expect(findUnknownMembers(modules[loaderName](), nativeModules[loaderName]())).toEqual([])
})

test('every method of a fake audio node exists in the real class', () => {
  const fakeClasses = Object.fromEntries(Object.entries(fakeAudioNodes).filter(([, value]) => isClass(value)))

  expect(Object.keys(fakeClasses)).toContain('AudioBufferSourceNode')
  expect(findUnknownMembers(fakeClasses, nativeModules.loadAudioApi())).toEqual([])
})

test('a misspelt member is reported', () => {
  const fake = { AudioManager: { getDeviceInfo () {} }, AudioRecorder: class { begin () {} } }

  expect(findUnknownMembers(fake, nativeModules.loadAudioApi())).toEqual(['AudioManager.getDeviceInfo', 'AudioRecorder#begin'])
})
