// Generates X.509 chains in the shape of the App Store's: a root, an intermediate and a leaf, with P-256 keys.

import { generateKeyPairSync, sign } from 'node:crypto'

const OIDS = {
  commonName: '550403',
  basicConstraints: '551d13',
  ecdsaWithSha256: '2a8648ce3d040302',
  appStoreLeaf: '2a864886f76364060b01',
  appStoreIntermediate: '2a864886f76364060201'
}

function encodeElement (tag, ...parts) {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)))
  const { length } = content
  const lengthBytes = length < 0x80 ? [length] : length < 0x100 ? [0x81, length] : [0x82, length >> 8, length & 0xff]
  return Buffer.concat([Buffer.from([tag, ...lengthBytes]), content])
}

const encodeSequence = (...parts) => encodeElement(0x30, ...parts)
const encodeOid = (hex) => encodeElement(0x06, Buffer.from(hex, 'hex'))
const encodeName = (name) => encodeSequence(encodeElement(0x31, encodeSequence(encodeOid(OIDS.commonName), encodeElement(0x0c, name))))
const encodeTime = (timeMs) => encodeElement(0x17, new Date(timeMs).toISOString().replace(/^\d\d|[-:T]|\.\d+/g, ''))
const encodeExtension = (oid, value) => encodeSequence(encodeOid(oid), encodeElement(0x04, value))

function createCertificate ({ name, issuer, isAuthority = false, extensionOid, validToMs = Date.UTC(2049, 0) }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const algorithm = encodeSequence(encodeOid(OIDS.ecdsaWithSha256))
  const extensions = [encodeExtension(OIDS.basicConstraints, isAuthority ? encodeSequence(encodeElement(0x01, [0xff])) : encodeSequence())]
  if (extensionOid) extensions.push(encodeExtension(extensionOid, encodeElement(0x05)))
  const body = encodeSequence(
    encodeElement(0xa0, encodeElement(0x02, [2])),
    encodeElement(0x02, [1]),
    algorithm,
    encodeName(issuer?.name ?? name),
    encodeSequence(encodeTime(Date.UTC(2020, 0)), encodeTime(validToMs)),
    encodeName(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    encodeElement(0xa3, encodeSequence(...extensions))
  )
  const signature = sign('sha256', body, issuer?.privateKey ?? privateKey)
  return { name, privateKey, base64: encodeSequence(body, algorithm, encodeElement(0x03, [0], signature)).toString('base64') }
}

/** `intermediateOptions` and `leafOptions` override the parameters of those certificates. */
export function createCertificateChain ({
  root = createCertificate({ name: 'Test Root', isAuthority: true }), intermediateOptions, leafOptions
} = {}) {
  const intermediate = createCertificate({
    name: 'Test Intermediate', issuer: root, isAuthority: true, extensionOid: OIDS.appStoreIntermediate, ...intermediateOptions
  })
  const leaf = createCertificate({ name: 'Test Leaf', issuer: intermediate, extensionOid: OIDS.appStoreLeaf, ...leafOptions })
  return { root, intermediate, leaf }
}
