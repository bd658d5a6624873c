// The system audio session, shared by playback and recording: category, audio focus, interruptions
// and the output route. While both hold the session, the recording configuration applies.
import mitt from 'mitt'
import { createAudioNotifications } from './audioNotifications.js'
import { describeRoute } from './audioRoute.js'

const PLAYBACK_OPTIONS = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }

// Measurement mode turns voice processing off. Without allowBluetoothHFP, a Bluetooth headset is an
// output only, and the built-in microphone stays the input.
const RECORDING_OPTIONS = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP']
}

export function createAudioSession ({ os, loadAudioApi, loadAppState }) {
  const emitter = mitt()
  const holders = new Set()
  let isListening = false
  let route = null

  async function refreshRoute () {
    const nextRoute = describeRoute(await loadAudioApi().AudioManager.getDevicesInfo())
    const previousRoute = route
    route = nextRoute
    if (previousRoute && previousRoute.deviceKey !== route.deviceKey) emitter.emit('routeChange', { route, previousRoute })
    return route
  }

  // Lets the music that the session interrupted on iOS resume. Not on every release: that music would
  // play between takes, and a deactivation that overlaps the next start would stop the recorder.
  function deactivateIfIdle (appState) {
    if (appState !== 'background' || holders.size > 0) return
    // After a failure, the system deactivates the session when it suspends the app.
    loadAudioApi().AudioManager.setAudioSessionActivity(false).catch(() => {})
  }

  function listenToSystemEvents ({ AudioManager }) {
    isListening = true
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') emitter.emit('interruption')
    })
    AudioManager.addSystemEventListener('routeChange', refreshRoute)
    loadAppState().addEventListener('change', deactivateIfIdle)
  }

  function applyOptions () {
    const options = holders.has('recording') ? RECORDING_OPTIONS : PLAYBACK_OPTIONS
    loadAudioApi().AudioManager.setAudioSessionOptions(options)
  }

  function acquireSession (holder) {
    const audioApi = loadAudioApi()
    if (!isListening) listenToSystemEvents(audioApi)
    // Nothing polls the route while the session is idle, and the category decides which inputs iOS lists.
    if (holders.size === 0 || (holder === 'recording' && !holders.has(holder))) route = null
    holders.add(holder)
    applyOptions()
    // On Android this is the audio focus request, which every start has to repeat.
    audioApi.AudioManager.observeAudioInterruptions(true)
  }

  function releaseSession (holder) {
    if (!holders.delete(holder)) return
    applyOptions()
    if (holders.size === 0) loadAudioApi().AudioManager.observeAudioInterruptions(false)
  }

  function subscribe (type, listener) {
    emitter.on(type, listener)
    return () => emitter.off(type, listener)
  }

  return {
    ...createAudioNotifications({ os, loadAudioApi }),
    beginPlayback: () => acquireSession('playback'),
    endPlayback: () => releaseSession('playback'),
    beginMetronome: () => acquireSession('metronome'),
    endMetronome: () => releaseSession('metronome'),
    beginRecording: () => acquireSession('recording'),
    endRecording: () => releaseSession('recording'),
    refreshRoute,
    subscribeToInterruptions: (listener) => subscribe('interruption', listener),
    subscribeToRouteChanges: (listener) => subscribe('routeChange', listener)
  }
}
