// Verifies an App Store purchase. The signed transaction proves that the caller holds it;
// the App Store Server API says whether it has been refunded since.

import { SignJWT, importPKCS8 } from 'jose'
import { parseCertificate, verifyAppleSignature } from './appleSignature.js'
import { createInvalidPurchaseError, fetchFromStore } from './storeRequests.js'

// App Review and TestFlight buy in the sandbox.
const BASE_URLS = { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' }
const TOKEN_LIFETIME_SECONDS = 300

/** `rootCertificates` is a comma-separated list of base64 DER certificates; `privateKey` is PKCS #8 PEM. */
export function createAppleVerifier ({ bundleId, issuerId, keyId, privateKey, rootCertificates, baseUrls = BASE_URLS, now = Date.now }) {
  async function createAccessToken () {
    const issuedAtSeconds = Math.floor(now() / 1000)
    return new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAtSeconds)
      .setExpirationTime(issuedAtSeconds + TOKEN_LIFETIME_SECONDS)
      .sign(await importPKCS8(privateKey.trim(), 'ES256'))
  }

  function requireMatch (transaction, productId) {
    for (const [field, expected] of Object.entries({ bundleId, productId, type: 'Non-Consumable' })) {
      if (transaction[field] !== expected) throw createInvalidPurchaseError(`${field} must be ${expected}, but is ${transaction[field]}`)
    }
    if (!Object.hasOwn(baseUrls, transaction.environment)) throw createInvalidPurchaseError(`environment ${transaction.environment} is unknown`)
  }

  // Apple has signed this transaction, so even a 404 is a delay on its side and not a refusal.
  async function fetchSignedTransaction ({ environment, transactionId }) {
    const url = `${baseUrls[environment]}/inApps/v1/transactions/${encodeURIComponent(transactionId)}`
    const response = await fetchFromStore(url, { accessToken: await createAccessToken() })
    if (!response.ok) throw new Error(`The App Store Server API answered with status ${response.status}`)
    return (await response.json()).signedTransactionInfo
  }

  return async function verifyAppleReceipt ({ productId, receipt }) {
    // Parsed here, so that a mistake in this setting fails only this function, and retryably.
    const trust = { rootCertificates: rootCertificates.split(',').map(parseCertificate) }
    const claimedTransaction = await verifyAppleSignature(receipt, trust).catch((error) => {
      throw createInvalidPurchaseError(`receipt is not signed by the App Store: ${error.message}`)
    })
    requireMatch(claimedTransaction, productId)

    const transaction = await verifyAppleSignature(await fetchSignedTransaction(claimedTransaction), trust)
    requireMatch(transaction, productId)
    return {
      purchaseId: `${transaction.environment}/${transaction.originalTransactionId}`,
      status: transaction.revocationDate ? 'revoked' : 'owned',
      isTest: transaction.environment === 'Sandbox'
    }
  }
}
