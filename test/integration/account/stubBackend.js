// Renders the app over prepared function answers, for screen states that the emulators cannot produce
// on demand. The backend and e2e suites cover the same calls against the emulators.

import { createTestDevice } from '#test/support/createTestDevice.js'
import { renderApp } from '#test/support/renderApp.jsx'

export const USER = { uid: 'mika', email: 'mika@example.com', displayName: 'Mika' }

export const refuseWith = (code, details) => () => Promise.reject(Object.assign(new Error(code), { details: { code, details } }))

export async function renderWithBackend ({ path, answers, isSignedIn = false, prepare, ...deviceOptions }) {
  const device = await createTestDevice({ backendConfig: { firebaseOptions: {} }, ...deviceOptions })
  const allAnswers = {
    requestCode: ({ email }) => ({ email }),
    verifyCode: () => ({ customToken: 'token', user: USER }),
    listProjects: () => ({ projectIds: [] }),
    ...answers
  }
  const connection = {
    refreshSession: async () => USER.uid,
    callFunction: async (name, input) => allAnswers[name](input),
    signIn: async () => {},
    signOut: async () => {},
    writeProfile: async () => {},
    close () {}
  }
  const getAppParameters = device.getAppParameters
  device.getAppParameters = () => {
    const parameters = getAppParameters()
    return { ...parameters, platform: { ...parameters.platform, firebase: { connect: () => connection } } }
  }

  const services = await device.launch()
  if (isSignedIn) await services.auth.verifyCode({ email: USER.email, code: '123456' })
  const preparedPath = await prepare?.(services)
  return renderApp({ device, path: preparedPath ?? path })
}
