// The App Store Server API and the Play Developer API on one loopback server, with the real verifiers pointed at it.

import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'

import { createAppleVerifier } from '@riffatlas/functions/src/purchases/createAppleVerifier.js'
import { createGoogleVerifier } from '@riffatlas/functions/src/purchases/createGoogleVerifier.js'
import { SignJWT, jwtVerify } from 'jose'

import { createCertificateChain } from './certificates.js'

const APP_ID = 'app.riffatlas'
const GOOGLE_ACCESS_TOKEN = 'test-access-token'
const APPLE_PATH = /^\/(Production|Sandbox)\/inApps\/v1\/transactions\/([^/]+)$/
const GOOGLE_PATH = /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/products\/([^/]+)\/tokens\/([^/:]+)(:acknowledge)?$/

export function signTransaction (transaction, { root, intermediate, leaf }) {
  return new SignJWT({ signedDate: Date.now(), ...transaction })
    .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
    .sign(leaf.privateKey)
}

export async function startMockStores () {
  const chain = createCertificateChain()
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const appleTransactions = new Map()
  const googlePurchases = new Map()

  async function answerApple ({ accessToken }, [, environment, transactionId]) {
    const options = { issuer: 'issuer', audience: 'appstoreconnect-v1', maxTokenAge: '1h', requiredClaims: ['exp'] }
    const token = await jwtVerify(accessToken, apiKey.publicKey, options).catch(() => null)
    if (token?.payload.bid !== APP_ID || token.protectedHeader.kid !== 'key') return [401]
    const transaction = appleTransactions.get(transactionId)
    if (transaction?.environment !== environment) return [404, { errorCode: 4040010 }]
    return [200, { signedTransactionInfo: await signTransaction(transaction, chain) }]
  }

  function answerGoogle ({ accessToken, method }, [, packageName, productId, token, isAcknowledgement]) {
    if (accessToken !== GOOGLE_ACCESS_TOKEN) return [401]
    const purchase = googlePurchases.get(decodeURIComponent(token))
    if (purchase?.packageName !== packageName || purchase.productId !== productId) return [400]
    if (!isAcknowledgement) return [200, { purchaseState: purchase.purchaseState, acknowledgementState: Math.min(purchase.acknowledgementCount, 1) }]
    if (method !== 'POST' || purchase.purchaseState !== 0) return [400]
    purchase.acknowledgementCount += 1
    return [204]
  }

  function answerRequest ({ url, method, headers }) {
    const request = { method, accessToken: headers.authorization?.replace('Bearer ', '') }
    if (stores.failureStatus) return [stores.failureStatus]
    if (APPLE_PATH.test(url)) return answerApple(request, APPLE_PATH.exec(url))
    return GOOGLE_PATH.test(url) ? answerGoogle(request, GOOGLE_PATH.exec(url)) : [404]
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answerRequest(request)
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const baseUrl = `http://127.0.0.1:${server.address().port}`

  const appleConfig = {
    bundleId: APP_ID,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootCertificates: chain.root.base64,
    baseUrls: { Production: `${baseUrl}/Production`, Sandbox: `${baseUrl}/Sandbox` }
  }

  const stores = {
    chain,
    appleConfig,
    /** While set, every request gets this status. */
    failureStatus: null,
    receiptVerifiers: {
      ios: createAppleVerifier(appleConfig),
      android: createGoogleVerifier({ packageName: APP_ID, getAccessToken: async () => GOOGLE_ACCESS_TOKEN, baseUrl })
    },

    /** Resolves with `{ receipt, record, refund }`. `record` is what the store knows, and can be changed. */
    async addPurchase ({ os, productId = 'effects', appId = APP_ID, ...fields }) {
      const id = randomUUID()
      if (os === 'android') {
        const record = { packageName: appId, productId, purchaseState: 0, acknowledgementCount: 0, ...fields }
        googlePurchases.set(id, record)
        return { receipt: id, record, refund: () => { record.purchaseState = 1 } }
      }
      const record = { transactionId: id, originalTransactionId: id, bundleId: appId, productId, type: 'Non-Consumable', environment: 'Production', ...fields }
      appleTransactions.set(id, record)
      return { receipt: await signTransaction(record, chain), record, refund: () => { record.revocationDate = Date.now() } }
    },

    stop () {
      server.closeAllConnections()
      return once(server.close(), 'close')
    }
  }
  return stores
}
