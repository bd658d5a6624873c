// The real Firebase SDK as one simulated phone sees it. Node and browsers resolve builds without
// getReactNativePersistence, and one test process runs several phones, so each launch gets its own app.

import * as app from 'firebase/app'
import * as auth from 'firebase/auth'
import * as firestore from 'firebase/firestore/lite'
import * as functions from 'firebase/functions'

let launchCount = 0

export function createFakeFirebase () {
  const appName = `launch-${++launchCount}`
  // The SDK's keys contain the app's name, which on a phone is the same at every launch.
  const toDeviceKey = (key) => key.replace(appName, '[DEFAULT]')

  // The SDK instantiates a persistence with `new`.
  const getReactNativePersistence = (storage) => class {
    static type = 'LOCAL'
    type = 'LOCAL'
    _isAvailable = async () => true
    _set = (key, value) => storage.setItem(toDeviceKey(key), JSON.stringify(value))
    _get = async (key) => JSON.parse(await storage.getItem(toDeviceKey(key)))
    _remove = (key) => storage.removeItem(toDeviceKey(key))
    _addListener () {}
    _removeListener () {}
  }

  return {
    app: { ...app, initializeApp: (options) => app.initializeApp(options, appName) },
    auth: { ...auth, getReactNativePersistence },
    firestore,
    functions
  }
}
