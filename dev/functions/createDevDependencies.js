// The functions' dependencies for the emulator and for tests that call handlers in-process.

import { Refusal } from '@riffatlas/functions/src/refusal.js'
import { createObjectStorage } from '@riffatlas/functions/src/sync/createObjectStorage.js'
import { readStoredAudio } from '@riffatlas/functions/src/sync/mediaDocuments.js'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { createTransport } from 'nodemailer'

// Without a media server the phones use the fake MediaStore, whose files the functions cannot see.
const acceptAllAudio = async () => () => true

// Development builds use the fake Billing, and the emulator never contacts an app store.
const refuseReceipt = () => Promise.reject(new Refusal('store.unavailable', 'The development backend has no app store'))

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
    objectStorage: backend.media && createObjectStorage(backend.media),
    readStoredAudio: backend.media ? readStoredAudio : acceptAllAudio,
    receiptVerifiers: { ios: refuseReceipt, android: refuseReceipt },
    config,
    now: Date.now
  }
}
