// One operating-system process of the app on a simulated phone. Killing it releases everything that
// a real kill would: timers, listeners and audio contexts end, and no native call starts or settles.
import * as webAudio from 'node-web-audio-api'

import { createFakeModules } from '#dev/fakes/createFakeModules.js'
import { createPlatform } from '#src/platform/createPlatform.js'

const neverSettle = () => new Promise(() => {})

export function createSimulatedProcess ({ deviceState, hostModules, host, clock, interceptCall }) {
  const timerIds = new Set()
  const unsubscribeFunctions = []
  const audioContexts = []
  const pendingCalls = new Set()
  let isKilled = false

  const processClock = {
    now: clock.now,
    clearTimeout (timerId) {
      timerIds.delete(timerId)
      clock.clearTimeout(timerId)
    },
    setTimeout (callback, delayMs) {
      if (isKilled) return null
      const timerId = clock.setTimeout(() => {
        timerIds.delete(timerId)
        callback()
      }, delayMs)
      timerIds.add(timerId)
      return timerId
    }
  }

  const trackSubscription = (subscribe) => (...args) => {
    const unsubscribe = subscribe(...args)
    unsubscribeFunctions.push(unsubscribe)
    return unsubscribe
  }

  // Tests have no sound card.
  class AudioContext extends webAudio.AudioContext {
    constructor (options) {
      super({ ...options, sinkId: { type: 'none' } })
      audioContexts.push(this)
    }
  }

  const wrapMethod = (moduleName, methodName, method) => async (...args) => {
    if (!isKilled) interceptCall({ moduleName, methodName, args })
    if (isKilled) return neverSettle()
    const call = Promise.resolve(method(...args))
    pendingCalls.add(call)
    await call.catch(() => {})
    pendingCalls.delete(call)
    return isKilled ? neverSettle() : call
  }

  const wrapModule = (moduleName, hostModule) => Object.fromEntries(Object.entries(hostModule)
    .map(([name, member]) => [name, typeof member === 'function' ? wrapMethod(moduleName, name, member) : member]))

  const modules = createFakeModules({
    deviceState: { ...deviceState, subscribe: trackSubscription(deviceState.subscribe), on: trackSubscription(deviceState.on) },
    host: { ...webAudio, AudioContext, isAudioClockManual: true, clock: processClock, ...host },
    hostModules: Object.fromEntries(Object.entries(hostModules).map(([name, hostModule]) => [name, wrapModule(name, hostModule)]))
  })

  return {
    modules,
    platform: createPlatform(modules),
    clock: processClock,
    // Resolves when the native calls that had already started are complete.
    async kill () {
      isKilled = true
      timerIds.forEach(processClock.clearTimeout)
      for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe()
      await Promise.allSettled([...pendingCalls, ...audioContexts.splice(0).map((context) => context.close())])
    }
  }
}
