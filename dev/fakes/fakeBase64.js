// Fake of react-native-quick-base64, on the native codec of Node or Chromium.

export function createFakeBase64 () {
  const { Buffer } = globalThis
  if (!Buffer) return { toByteArray: (base64) => Uint8Array.fromBase64(base64), fromByteArray: (bytes) => bytes.toBase64() }
  return {
    // A copy, because the library's result owns its whole ArrayBuffer and a pooled Buffer does not.
    toByteArray: (base64) => new Uint8Array(Buffer.from(base64, 'base64')),
    fromByteArray: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64')
  }
}
