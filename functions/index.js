// The deployed entry point: passes the real dependencies and the configuration to the functions.

import { initializeApp } from 'firebase-admin/app'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'
import { defineSecret, defineString } from 'firebase-functions/params'
import { GoogleAuth } from 'google-auth-library'
import { createTransport } from 'nodemailer'
import { createFunctions } from './src/createFunctions.js'
import { getCallerAddress } from './src/getCallerAddress.js'
import { createAppleVerifier } from './src/purchases/createAppleVerifier.js'
import { GOOGLE_PLAY_SCOPE, createGoogleVerifier } from './src/purchases/createGoogleVerifier.js'
import { createObjectStorage } from './src/sync/createObjectStorage.js'
import { readStoredAudio } from './src/sync/mediaDocuments.js'

const parameters = {
  mailFrom: defineString('MAIL_FROM', { description: 'Sender of sign-in mail, such as: Riff Atlas <sign-in@example.com>' }),
  inviteBaseUrl: defineString('INVITE_BASE_URL', { description: 'Public URL of the invite function, ending in /invite' }),
  mediaEndpoint: defineString('MEDIA_ENDPOINT', { description: 'URL of the S3-compatible server' }),
  mediaBucket: defineString('MEDIA_BUCKET'),
  mediaRegion: defineString('MEDIA_REGION'),
  appleBundleId: defineString('APPLE_BUNDLE_ID', { default: 'app.riffatlas' }),
  appleIssuerId: defineString('APPLE_ISSUER_ID', { description: 'Issuer ID of the In-App Purchase key' }),
  appleKeyId: defineString('APPLE_KEY_ID', { description: 'Key ID of the In-App Purchase key' }),
  appleRootCertificates: defineString('APPLE_ROOT_CERTIFICATES', { description: 'Trusted Apple roots: base64 DER, separated by commas' }),
  googlePackageName: defineString('PLAY_PACKAGE_NAME', { default: 'app.riffatlas' })
}

const secrets = {
  hashKey: defineSecret('HASH_KEY'),
  smtpUrl: defineSecret('SMTP_URL'),
  mediaAccessKeyId: defineSecret('MEDIA_ACCESS_KEY_ID'),
  mediaSecretAccessKey: defineSecret('MEDIA_SECRET_ACCESS_KEY'),
  applePrivateKey: defineSecret('APPLE_PRIVATE_KEY')
}

function createReceiptVerifiers () {
  const googleAuth = new GoogleAuth({ scopes: [GOOGLE_PLAY_SCOPE] })
  return {
    ios: createAppleVerifier({
      bundleId: parameters.appleBundleId.value(),
      issuerId: parameters.appleIssuerId.value(),
      keyId: parameters.appleKeyId.value(),
      privateKey: secrets.applePrivateKey.value(),
      rootCertificates: parameters.appleRootCertificates.value()
    }),
    android: createGoogleVerifier({ packageName: parameters.googlePackageName.value(), getAccessToken: () => googleAuth.getAccessToken() })
  }
}

function createDependencies () {
  const app = initializeApp()
  const config = {
    hashKey: secrets.hashKey.value(),
    mailFrom: parameters.mailFrom.value(),
    inviteBaseUrl: parameters.inviteBaseUrl.value(),
    media: {
      endpoint: parameters.mediaEndpoint.value(),
      bucket: parameters.mediaBucket.value(),
      region: parameters.mediaRegion.value(),
      accessKeyId: secrets.mediaAccessKeyId.value(),
      secretAccessKey: secrets.mediaSecretAccessKey.value()
    }
  }
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createTransport(secrets.smtpUrl.value()),
    objectStorage: createObjectStorage(config.media),
    readStoredAudio,
    receiptVerifiers: createReceiptVerifiers(),
    config,
    now: Date.now
  }
}

export const {
  requestCode, verifyCode, deleteAccount,
  createInvite, getInvite, revokeInvite, previewInvite, joinProject, invite, removeMember, leaveProject,
  createProject, listProjects, pushOps, pullOps, deleteProject,
  createMediaUpload, confirmMediaUpload, createMediaDownload, removeMedia,
  verifyPurchase
} = createFunctions({ createDependencies, getCallerAddress, secrets: Object.values(secrets) })
