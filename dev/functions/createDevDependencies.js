// The functions' dependencies for the emulator and for tests that call handlers in-process.

import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { createTransport } from 'nodemailer'

export function createDevDependencies ({ app, backend }) {
  const config = {
    hashKey: 'development-hash-key',
    mailFrom: 'Riff Atlas <sign-in@riffatlas.test>',
    inviteBaseUrl: `${backend.functionsUrl}/invite`,
    media: backend.media
  }
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createTransport({ host: '127.0.0.1', port: backend.smtpPort }),
    config,
    now: Date.now
  }
}
