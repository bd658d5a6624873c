import { randomUUID } from 'node:crypto'
import { listMessages, readSignInCode } from '#dev/backend/mailClient.js'
import { createEmail, getBackend } from '../support/backend.js'
import { createServer, createUser } from '../support/server.js'

const START_MS = Date.UTC(2030, 0, 1)
const MINUTE_MS = 60_000

let nowMs
let email
const server = createServer({ now: () => nowMs })

beforeEach(() => {
  nowMs = START_MS
  email = createEmail()
})

async function requestCode () {
  await server.call('requestCode', { email })
  return readSignInCode(getBackend(), email)
}

const verifyCode = (code) => server.call('verifyCode', { email, code })
const getIncorrectCode = (code) => code === '000000' ? '000001' : '000000'
const getOutcome = (call) => call.then(() => 'success', (error) => error.code)
const callInParallel = (callCount, call) => Promise.all(Array.from({ length: callCount }, () => getOutcome(call())))

async function callInSequence (callCount, call) {
  const outcomes = []
  while (outcomes.length < callCount) outcomes.push(await getOutcome(call()))
  return outcomes
}

describe('requestCode', () => {
  test.each([
    ['en', /^\d{6} is your Riff Atlas sign-in code$/],
    ['ja', /^Riff Atlas の確認コード：\d{6}$/]
  ])('mails a 6-digit code in language %s', async (language, expectedSubject) => {
    await server.call('requestCode', { email, language })
    expect(await listMessages(getBackend(), email)).toEqual([expect.objectContaining({ subject: expect.stringMatching(expectedSubject) })])
  })

  test('answers alike for a known and an unknown address', async () => {
    const { email: knownEmail } = await createUser(server)
    expect([await server.call('requestCode', { email: knownEmail }), await server.call('requestCode', { email })])
      .toEqual([{ email: knownEmail }, { email }])
  })

  test('stores a hash and an expiry, and neither the code nor the address', async () => {
    nowMs = START_MS + Math.floor(Math.random() * 1e9)
    await requestCode()
    const { docs: [stored] } = await server.firestore.collection('signInCodes').where('expiresAt', '==', nowMs + 10 * MINUTE_MS).get()
    expect({ id: stored.id, ...stored.data() }).toEqual({
      id: expect.stringMatching(/^[0-9a-f]{64}$/),
      codeId: expect.stringMatching(/^[0-9a-f-]{36}$/),
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      expiresAt: nowMs + 10 * MINUTE_MS,
      deleteAt: expect.anything()
    })
  })

  test('refuses the sixth code for one address in an hour', async () => {
    await callInSequence(5, requestCode)
    nowMs += 20 * MINUTE_MS
    await expect(requestCode()).rejects.toMatchObject({ code: 'account.rateLimited', details: { retryAfterMinutes: 40 } })
  })

  test('sends codes to an address again in the next hour', async () => {
    await callInSequence(6, requestCode)
    nowMs += 60 * MINUTE_MS
    await expect(requestCode()).resolves.toMatch(/^\d{6}$/)
  })

  test('refuses the sixteenth code for one address in a day', async () => {
    const outcomes = await callInSequence(16, () => {
      nowMs += 60 * MINUTE_MS
      return requestCode()
    })
    expect(outcomes.indexOf('account.rateLimited')).toBe(15)
  })

  test('refuses the 31st request from one caller in an hour', async () => {
    const callerAddress = randomUUID()
    const outcomes = await callInSequence(31, () => server.call('requestCode', { email: createEmail() }, { callerAddress }))
    expect(outcomes.indexOf('account.rateLimited')).toBe(30)
  })

  test.each(['no-at-sign', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])('refuses the address %j', async (invalidEmail) => {
    await expect(server.call('requestCode', { email: invalidEmail })).rejects.toMatchObject({ code: 'account.invalidRequest' })
  })

  test('reports an address that the mail server rejects', async () => {
    await expect(server.call('requestCode', { email: `${randomUUID()}@rejected.test` })).rejects.toMatchObject({ code: 'account.emailRejected' })
  })
})

describe('verifyCode', () => {
  test('creates an account for a new address', async () => {
    const { user } = await verifyCode(await requestCode())
    expect(await server.auth.getUser(user.uid)).toMatchObject({ email, emailVerified: true })
  })

  test('returns the existing account and its display name for a known address', async () => {
    const user = await createUser(server, { displayName: 'Keys' })
    email = user.email
    expect((await verifyCode(await requestCode())).user).toEqual({ uid: user.uid, email, displayName: 'Keys' })
  })

  test('does not hand over an account that was registered without verifying the address', async () => {
    const { uid } = await server.auth.createUser({ email, password: 'not the owner' })
    expect((await verifyCode(await requestCode())).user.uid).not.toBe(uid)
  })

  test('ignores letter case, spaces and character width', async () => {
    const code = await requestCode()
    const fullWidthCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join('　')
    const { user } = await server.call('verifyCode', { email: ` ${email.toUpperCase().replace('@', '＠')} `, code: fullWidthCode })
    expect(user.email).toBe(email)
  })

  test('says how many attempts remain after an incorrect code', async () => {
    await expect(verifyCode(getIncorrectCode(await requestCode()))).rejects.toMatchObject({ code: 'account.codeIncorrect', details: { count: 4 } })
  })

  test('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode()
    await callInSequence(4, () => verifyCode(getIncorrectCode(code)))
    expect(await getOutcome(verifyCode(code))).toBe('success')
  })

  test('refuses the correct code after five incorrect ones', async () => {
    const code = await requestCode()
    await callInSequence(5, () => verifyCode(getIncorrectCode(code)))
    expect(await getOutcome(verifyCode(code))).toBe('account.codeLocked')
  })

  test('compares only five of 20 parallel attempts', async () => {
    const code = await requestCode()
    const outcomes = await callInParallel(20, () => verifyCode(getIncorrectCode(code)))
    expect(outcomes.sort()).toEqual([...Array(4).fill('account.codeIncorrect'), ...Array(16).fill('account.codeLocked')])
  })

  test('accepts a new code after a locked one', async () => {
    const code = await requestCode()
    await callInSequence(5, () => verifyCode(getIncorrectCode(code)))
    expect(await getOutcome(verifyCode(await requestCode()))).toBe('success')
  })

  test('accepts a code only once', async () => {
    const code = await requestCode()
    expect(await callInSequence(2, () => verifyCode(code))).toEqual(['success', 'account.codeExpired'])
  })

  test('accepts a code only once among parallel calls', async () => {
    const code = await requestCode()
    expect((await callInParallel(3, () => verifyCode(code))).sort()).toEqual(['account.codeExpired', 'account.codeExpired', 'success'])
  })

  test.each([
    [599_999, 'success'],
    [600_000, 'account.codeExpired']
  ])('answers a code that is %i ms old with %s', async (ageMs, expectedOutcome) => {
    const code = await requestCode()
    nowMs += ageMs
    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome)
  })

  test('refuses a code that was sent to another address', async () => {
    const code = await requestCode()
    email = createEmail()
    expect(await getOutcome(verifyCode(code))).toBe('account.codeExpired')
  })
})
