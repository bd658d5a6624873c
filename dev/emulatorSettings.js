// The fixed ports of the backend that `npm run dev` starts. The app needs them at launch, before the emulators are ready.

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001, mail: 8025 }

export const emulatorBackendConfig = {
  firebaseOptions: { apiKey: 'development', projectId: 'demo-riffatlas' },
  emulators: {
    host: '127.0.0.1',
    authPort: EMULATOR_PORTS.auth,
    firestorePort: EMULATOR_PORTS.firestore,
    functionsPort: EMULATOR_PORTS.functions
  }
}
