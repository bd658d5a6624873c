import { createAppleVerifier } from '@riffatlas/functions/src/purchases/createAppleVerifier.js'

import { createBilling } from '#src/billing/billing.js'
import { buyProduct } from '#src/actions/purchases.js'
import { createCertificateChain } from '#test/support/billing/certificates.js'
import { signTransaction, startMockStores } from '#test/support/billing/mockStores.js'
import { createTestDevice } from '#test/support/createTestDevice.js'

import { createServer } from '../support/server.js'

const INVALID_PURCHASE = { code: 'store.invalidPurchase' }

let stores
let server
// Each test has its own time, which identifies its records in the shared emulator.
let nowMs = Date.now()

const verifyPurchase = (os, receipt, productId = 'effects') => server.call('verifyPurchase', { os, productId, receipt })
const listRecords = async () => (await server.firestore.collection('purchases').where('verifiedAt', '==', nowMs).get()).docs.map((document) => document.data())
const replaceAppleRoots = (rootCertificates) => { stores.receiptVerifiers.ios = createAppleVerifier({ ...stores.appleConfig, rootCertificates }) }

beforeEach(async () => {
  nowMs += 1
  stores = await startMockStores()
  server = createServer({ receiptVerifiers: stores.receiptVerifiers, now: () => nowMs })
})

afterEach(() => stores.stop())

describe.each(['ios', 'android'])('on %s', (os) => {
  test('confirms and records a valid purchase without sign-in', async () => {
    const { receipt } = await stores.addPurchase({ os })

    expect(await verifyPurchase(os, receipt)).toEqual({ status: 'owned' })
    expect(await listRecords()).toEqual([{ os, productId: 'effects', status: 'owned', isTest: false, verifiedAt: nowMs }])
  })

  test('confirms a repeated purchase and keeps one record', async () => {
    const { receipt } = await stores.addPurchase({ os })
    await verifyPurchase(os, receipt)

    expect(await verifyPurchase(os, receipt)).toEqual({ status: 'owned' })
    expect(await listRecords()).toHaveLength(1)
  })

  test('reports and records a refund made after the receipt was issued', async () => {
    const { receipt, refund } = await stores.addPurchase({ os })
    await verifyPurchase(os, receipt)
    refund()

    expect(await verifyPurchase(os, receipt)).toEqual({ status: 'revoked' })
    expect(await listRecords()).toMatchObject([{ status: 'revoked' }])
  })

  test.each([
    ['another app', { appId: 'com.example.other' }],
    ['another product', { productId: 'chain_export' }]
  ])('refuses the purchase of %s and records nothing', async (description, fields) => {
    const { receipt } = await stores.addPurchase({ os, ...fields })

    await expect(verifyPurchase(os, receipt)).rejects.toMatchObject(INVALID_PURCHASE)
    expect(await listRecords()).toEqual([])
  })

  test('refuses a forged receipt', () => expect(verifyPurchase(os, 'forged/receipt?x#y')).rejects.toMatchObject(INVALID_PURCHASE))

  test.each([401, 429, 503])('fails retryably and records nothing while the store answers with status %i', async (status) => {
    const { receipt } = await stores.addPurchase({ os })
    stores.failureStatus = status

    await expect(verifyPurchase(os, receipt)).rejects.toMatchObject({ name: 'Error', message: expect.stringContaining(`status ${status}`) })
    expect(await listRecords()).toEqual([])
  })

  test('a purchase on a phone is confirmed by the store, recorded and finished', async () => {
    const backend = { isConfigured: true, call: (name, input) => server.call(name, input) }
    const device = await createTestDevice({
      state: { os },
      host: { issueReceipt: async ({ productId }) => (await stores.addPurchase({ os, productId })).receipt },
      createBilling: (services) => createBilling({ ...services, backend })
    })

    expect(await buyProduct(await device.launch(), { productId: 'chain_export' })).toBe('owned')
    expect(await listRecords()).toMatchObject([{ productId: 'chain_export', status: 'owned' }])
    expect(device.state.get().iapPurchases).toMatchObject([{ isFinished: true }])
  })
})

describe('an App Store receipt', () => {
  async function verifySignedBy (chain, fields) {
    const { record } = await stores.addPurchase({ os: 'ios' })
    return verifyPurchase('ios', await signTransaction({ ...record, ...fields }, chain))
  }

  const createTrustedChain = (options) => createCertificateChain({ root: stores.chain.root, ...options })

  test.each([
    ['an untrusted root', () => createCertificateChain(), /trusted root/],
    ['the trusted root appended to another chain', () => ({ ...createCertificateChain(), root: stores.chain.root }), /trusted root/],
    ['a leaf from another intermediate', () => ({ ...stores.chain, leaf: createCertificateChain().leaf }), /trusted root/],
    ['an intermediate that is not an authority', () => createTrustedChain({ intermediateOptions: { isAuthority: false } }), /trusted root/],
    ['an intermediate without its extension', () => createTrustedChain({ intermediateOptions: { extensionOid: null } }), /extensions/],
    ['a leaf without its extension', () => createTrustedChain({ leafOptions: { extensionOid: null } }), /extensions/],
    ['a leaf that had expired', () => createTrustedChain({ leafOptions: { validToMs: Date.UTC(2021, 0) } }), /not valid at signedDate/],
    ['another key than the leaf\'s', () => ({ ...stores.chain, leaf: { ...stores.chain.leaf, privateKey: stores.chain.root.privateKey } }), /signature/]
  ])('signed with %s is refused', (description, createChain, message) =>
    expect(verifySignedBy(createChain())).rejects.toMatchObject({ ...INVALID_PURCHASE, message: expect.stringMatching(message) }))

  test('is accepted after its certificate has expired', async () => {
    const chain = createTrustedChain({ leafOptions: { validToMs: Date.UTC(2021, 0) } })

    expect(await verifySignedBy(chain, { signedDate: Date.UTC(2020, 6) })).toEqual({ status: 'owned' })
  })

  test.each([{ type: 'Consumable' }, { environment: 'Xcode' }])('with %j is refused', (fields) =>
    expect(verifySignedBy(stores.chain, fields)).rejects.toMatchObject(INVALID_PURCHASE))

  test('from the sandbox is checked there and recorded as a test', async () => {
    await verifyPurchase('ios', (await stores.addPurchase({ os: 'ios', environment: 'Sandbox' })).receipt)

    expect(await listRecords()).toMatchObject([{ status: 'owned', isTest: true }])
  })

  test('that the App Store does not list yet fails retryably', () =>
    expect(verifySignedBy(stores.chain, { transactionId: '1' })).rejects.toMatchObject({ name: 'Error', message: expect.stringContaining('404') }))

  test('is accepted under any of several configured roots', async () => {
    replaceAppleRoots(`${createCertificateChain().root.base64}, ${stores.chain.root.base64}`)

    expect(await verifySignedBy(stores.chain)).toEqual({ status: 'owned' })
  })

  test('is neither accepted nor refused while no root is configured', async () => {
    replaceAppleRoots('')

    await expect(verifySignedBy(stores.chain)).rejects.toMatchObject({ name: 'Error' })
  })
})

describe('a Google Play purchase', () => {
  test('is reported as pending and not acknowledged before it is paid', async () => {
    const { receipt, record } = await stores.addPurchase({ os: 'android', purchaseState: 2 })

    expect(await verifyPurchase('android', receipt)).toEqual({ status: 'pending' })
    expect(record.acknowledgementCount).toBe(0)
  })

  test('is acknowledged once', async () => {
    const { receipt, record } = await stores.addPurchase({ os: 'android' })

    await verifyPurchase('android', receipt)
    await verifyPurchase('android', receipt)

    expect(record.acknowledgementCount).toBe(1)
  })
})

test.each([
  ['an unknown product', { productId: 'everything' }],
  ['an empty receipt', { receipt: '' }],
  ['a receipt that is a relative path', { receipt: '..' }],
  ['a receipt over 16,384 characters', { receipt: 'a'.repeat(16_385) }],
  ['a status chosen by the caller', { status: 'owned' }]
])('refuses %s', (description, fields) =>
  expect(server.call('verifyPurchase', { os: 'android', productId: 'effects', receipt: 'token', ...fields }))
    .rejects.toMatchObject({ code: 'account.invalidRequest' }))
