// The Firebase SDK, reduced to the calls that the app makes. Nothing is loaded before `connect`.

import { FUNCTIONS_REGION } from '@riffatlas/functions/shared/account.js'

export function createFirebase ({ loadFirebase, secureStorage }) {
  function connect ({ firebaseOptions, emulators }) {
    const sdk = loadFirebase()
    const app = sdk.app.initializeApp(firebaseOptions)
    const auth = sdk.auth.initializeAuth(app, { persistence: sdk.auth.getReactNativePersistence(secureStorage) })
    const functions = sdk.functions.getFunctions(app, FUNCTIONS_REGION)
    const firestore = sdk.firestore.getFirestore(app)
    if (emulators) {
      const { host, authPort, functionsPort, firestorePort } = emulators
      sdk.auth.connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true })
      sdk.functions.connectFunctionsEmulator(functions, host, functionsPort)
      sdk.firestore.connectFirestoreEmulator(firestore, host, firestorePort)
    }

    return {
      // Resolves with the uid whose token the next request carries, or null. The SDK would
      // otherwise send that request without a token when the refresh fails.
      async refreshSession () {
        await auth.authStateReady()
        await auth.currentUser?.getIdToken()
        return auth.currentUser?.uid ?? null
      },
      callFunction: async (name, input, { timeoutMs }) => (await sdk.functions.httpsCallable(functions, name, { timeout: timeoutMs })(input)).data,
      signIn: (customToken) => sdk.auth.signInWithCustomToken(auth, customToken),
      signOut: () => sdk.auth.signOut(auth),
      writeProfile: (uid, profile) => sdk.firestore.setDoc(sdk.firestore.doc(firestore, 'users', uid), profile),
      close: () => sdk.app.deleteApp(app)
    }
  }

  return { connect }
}
