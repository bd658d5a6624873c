// Sign-in by e-mailed code. Only a keyed hash of the code is stored, and requestCode never looks
// the account up, so its answer is the same for known and unknown addresses.

import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto'
import { GrpcStatus } from 'firebase-admin/firestore'
import { z } from 'zod'
import {
  emailSchema, languageSchema, MAX_SIGN_IN_ATTEMPT_COUNT, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS, signInCodeSchema
} from '../../shared/account.js'
import { DAY_MS, enforceRateLimit, HOUR_MS } from '../enforceRateLimit.js'
import { hashValue } from '../hashValue.js'
import { Refusal } from '../refusal.js'
import { createSignInMail } from './signInMail.js'

// A new code allows five more attempts, so these limits also bound the guesses per address.
const ADDRESS_RATE_LIMITS = [{ maxCount: 5, windowMs: HOUR_MS }, { maxCount: 15, windowMs: DAY_MS }]
const SMTP_MAILBOX_UNAVAILABLE_CODES = [550, 551, 553]

function getCodeReference ({ firestore, config }, email) {
  return firestore.collection('signInCodes').doc(hashValue(config, email))
}

async function sendCode ({ mailer, config }, { email, code, language }) {
  try {
    await mailer.sendMail({ from: config.mailFrom, to: { address: email }, ...createSignInMail({ code, language }) })
  } catch (error) {
    if (error.command === 'RCPT TO' && SMTP_MAILBOX_UNAVAILABLE_CODES.includes(error.responseCode)) {
      throw new Refusal('account.emailRejected', `The SMTP server rejected the recipient with responseCode ${error.responseCode}`)
    }
    throw error
  }
}

async function requestCode (context, { email, language }) {
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    await enforceRateLimit(context, { ...rateLimit, key: `email/${email}` })
  }
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  const codeId = randomUUID()
  const expiresAt = context.now() + SIGN_IN_CODE_LIFETIME_MS
  await getCodeReference(context, email).set({
    codeId,
    codeHash: hashValue(context.config, `${codeId}/${code}`),
    expiresAt,
    deleteAt: new Date(expiresAt)
  })
  await sendCode(context, { email, code, language })
  return { email }
}

// create() fails on an existing document, so parallel calls cannot share an attempt.
// Returns the number of attempts that remain after the reserved one.
async function reserveAttempt ({ firestore }, { codeId, deleteAt }) {
  for (let attemptNumber = 1; attemptNumber <= MAX_SIGN_IN_ATTEMPT_COUNT; attemptNumber++) {
    try {
      await firestore.collection('signInAttempts').doc(`${codeId}-${attemptNumber}`).create({ deleteAt })
      return MAX_SIGN_IN_ATTEMPT_COUNT - attemptNumber
    } catch (error) {
      if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error
    }
  }
  throw new Refusal('account.codeLocked', `All ${MAX_SIGN_IN_ATTEMPT_COUNT} attempts for this code are used`)
}

async function consumeCode (snapshot) {
  try {
    await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })
  } catch (error) {
    if (error.code !== GrpcStatus.FAILED_PRECONDITION && error.code !== GrpcStatus.NOT_FOUND) throw error
    throw new Refusal('account.codeExpired', 'The code was used or replaced by a parallel call')
  }
}

async function getOrCreateUser (auth, email) {
  const { users: [user] } = await auth.getUsers([{ email }])
  if (user?.emailVerified) return user
  // Only this function verifies addresses, so an unverified account was not created by the address's owner.
  if (user) await auth.deleteUser(user.uid)
  return auth.createUser({ email, emailVerified: true })
}

async function verifyCode (context, { email, code }) {
  const { auth, firestore, config, now } = context
  const snapshot = await getCodeReference(context, email).get()
  if (!snapshot.exists || snapshot.get('expiresAt') <= now()) {
    throw new Refusal('account.codeExpired', 'No unexpired code exists for this email')
  }
  const { codeId, codeHash, deleteAt } = snapshot.data()
  const remainingAttemptCount = await reserveAttempt(context, { codeId, deleteAt })
  if (!timingSafeEqual(Buffer.from(hashValue(config, `${codeId}/${code}`)), Buffer.from(codeHash))) {
    if (remainingAttemptCount === 0) throw new Refusal('account.codeLocked', 'The last attempt for this code did not match')
    throw new Refusal('account.codeIncorrect', 'The code does not match', { count: remainingAttemptCount })
  }
  await consumeCode(snapshot)
  const { uid } = await getOrCreateUser(auth, email)
  const [customToken, profile] = await Promise.all([auth.createCustomToken(uid), firestore.collection('users').doc(uid).get()])
  return { customToken, user: { uid, email, displayName: profile.get('displayName') ?? null } }
}

export const signInHandlers = {
  requestCode: {
    schema: z.strictObject({ email: emailSchema, language: languageSchema.default('en') }),
    requiresSignIn: false,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handle: requestCode
  },
  verifyCode: {
    schema: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
    requiresSignIn: false,
    rateLimit: { maxCount: 100, windowMs: HOUR_MS },
    handle: verifyCode
  }
}
