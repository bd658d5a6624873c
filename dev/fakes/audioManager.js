// Fake of react-native-audio-api's AudioManager, with each system's device names and events.
import mitt from 'mitt'
import { subscribeToValue } from './deviceState.js'

const createDevice = (category) => ({ id: category, name: category, category })

const IOS_OUTPUTS = { none: 'Speaker', wired: 'Headphones', bluetooth: 'BluetoothA2DPOutput' }
const ANDROID_OUTPUTS = { none: [], wired: ['Wired Headphones'], bluetooth: ['Bluetooth A2DP', 'Bluetooth SCO'] }

export function addListener (emitter, eventName, listener) {
  emitter.on(eventName, listener)
  return { remove: () => emitter.off(eventName, listener) }
}

export function createFakeAudioManager ({ deviceState, onDeactivate }) {
  const emitter = mitt()
  const isIos = () => deviceState.get().os === 'ios'
  let options = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }
  let isObservingInterruptions = false

  function getIosDevicesInfo (earphones) {
    const inputs = options.iosCategory === 'playAndRecord' ? [createDevice('MicrophoneBuiltIn')] : []
    const outputs = [createDevice(IOS_OUTPUTS[earphones])]
    return { availableInputs: inputs, currentInputs: inputs, availableOutputs: outputs, currentOutputs: outputs }
  }

  const getAndroidDevicesInfo = (earphones) => ({
    availableInputs: [createDevice('Built-in Mic')],
    availableOutputs: ['Built-in Earpiece', 'Built-in Speaker', ...ANDROID_OUTPUTS[earphones]].map(createDevice),
    currentInputs: [],
    currentOutputs: []
  })

  // Android declares routeChange and never emits it.
  function emitRouteChange (reason) {
    if (isIos()) emitter.emit('routeChange', { reason })
  }

  subscribeToValue({
    deviceState,
    key: 'earphones',
    listener: (earphones) => emitRouteChange(earphones === 'none' ? 'OldDeviceUnavailable' : 'NewDeviceAvailable')
  })
  subscribeToValue({
    deviceState,
    key: 'isInterrupted',
    listener (isInterrupted) {
      if (isObservingInterruptions) emitter.emit('interruption', { type: isInterrupted ? 'began' : 'ended', shouldResume: !isInterrupted })
    }
  })

  return {
    AudioManager: {
      setAudioSessionOptions (nextOptions) {
        if (!isIos()) return
        const hasCategoryChanged = nextOptions.iosCategory !== options.iosCategory
        options = nextOptions
        if (hasCategoryChanged) Promise.resolve('CategoryChange').then(emitRouteChange)
      },
      // iOS stops a running recorder without an event. Android does nothing.
      async setAudioSessionActivity (isActive) {
        if (isIos() && !isActive) onDeactivate()
      },
      observeAudioInterruptions (isEnabled) {
        isObservingInterruptions = isEnabled
      },
      addSystemEventListener: (eventName, listener) => addListener(emitter, eventName, listener),
      getDevicesInfo: async () => (isIos() ? getIosDevicesInfo : getAndroidDevicesInfo)(deviceState.get().earphones)
    },
    getOptions: () => options,
    hasAudioFocus: () => isObservingInterruptions
  }
}
