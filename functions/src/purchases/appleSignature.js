// Verifies a JWS signed by the App Store: its certificate chain, then its signature.

import { X509Certificate } from 'node:crypto'
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose'

// DER encodings of 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1. They distinguish the
// App Store's certificates from the developer certificates that the same root issues.
const LEAF_EXTENSION_OID = '2a864886f76364060b01'
const INTERMEDIATE_EXTENSION_OID = '2a864886f76364060201'
const EXTENSIONS_TAG = 0xa3

function readDerElements (bytes) {
  const elements = []
  for (let offset = 0; offset < bytes.length;) {
    const lengthByteCount = bytes[offset + 1] < 0x80 ? 0 : bytes[offset + 1] - 0x80
    const length = lengthByteCount === 0 ? bytes[offset + 1] : bytes.readUIntBE(offset + 2, lengthByteCount)
    const contentOffset = offset + 2 + lengthByteCount
    elements.push({ tag: bytes[offset], content: bytes.subarray(contentOffset, contentOffset + length) })
    offset = contentOffset + length
  }
  return elements
}

const readFirstContent = (bytes) => readDerElements(bytes)[0].content

// X509Certificate does not list extensions.
function hasExtension (certificate, oid) {
  const fields = readDerElements(readFirstContent(readFirstContent(certificate.raw)))
  const extensions = fields.find(({ tag }) => tag === EXTENSIONS_TAG)
  return extensions !== undefined &&
    readDerElements(readFirstContent(extensions.content)).some(({ content }) => readFirstContent(content).toString('hex') === oid)
}

const isIssuedBy = (certificate, issuer) => issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey)

export const parseCertificate = (base64) => new X509Certificate(Buffer.from(base64, 'base64'))

/** Resolves with the payload. Certificates must be valid at its `signedDate`, so that a stored receipt outlives them. */
export async function verifyAppleSignature (jws, { rootCertificates }) {
  const { x5c } = decodeProtectedHeader(jws)
  if (x5c?.length !== 3) throw new Error(`x5c must hold 3 certificates, but holds ${x5c?.length}`)
  const [leaf, intermediate] = x5c.map(parseCertificate)

  const root = rootCertificates.find((certificate) => isIssuedBy(intermediate, certificate))
  if (!root || !isIssuedBy(leaf, intermediate)) throw new Error('x5c does not chain to a trusted root')
  if (!hasExtension(leaf, LEAF_EXTENSION_OID) || !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)) {
    throw new Error('x5c lacks the App Store extensions')
  }

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] })
  const payload = decodeJwt(jws)
  const isValidWhenSigned = ({ validFromDate, validToDate }) => validFromDate <= payload.signedDate && payload.signedDate <= validToDate
  if (![leaf, intermediate, root].every(isValidWhenSigned)) throw new Error(`A certificate is not valid at signedDate ${payload.signedDate}`)
  return payload
}
