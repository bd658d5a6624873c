// Presigned URLs for a bucket of any S3-compatible service, addressed by path.

import { AwsClient } from 'aws4fetch'

const URL_LIFETIME_SECONDS = 900
const REQUEST_TIMEOUT_MS = 20_000

export function createObjectStorage ({ endpoint, bucket, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3' })

  async function signUrl ({ method, objectName, headers = {} }) {
    const url = `${endpoint.replace(/\/$/, '')}/${bucket}/${objectName}?X-Amz-Expires=${URL_LIFETIME_SECONDS}`
    const request = await client.sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } })
    return request.url
  }

  // Resolves with null when the object does not exist.
  async function sendRequest ({ method, objectName }) {
    const response = await fetch(await signUrl({ method, objectName }), { method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
    if (response.status === 404) return null
    if (!response.ok) throw new Error(`${method} ${objectName} failed with status ${response.status}`)
    return response
  }

  return {
    // The signature covers the length and the digest, so the service refuses any other content.
    // The phone's HTTP stack sets Content-Length itself.
    async signUpload ({ objectName, byteCount, md5 }) {
      const digest = Buffer.from(md5, 'hex').toString('base64')
      const url = await signUrl({ method: 'PUT', objectName, headers: { 'content-length': String(byteCount), 'content-md5': digest } })
      return { url, headers: { 'Content-MD5': digest } }
    },

    signDownload: (objectName) => signUrl({ method: 'GET', objectName }),

    async getByteCount (objectName) {
      const response = await sendRequest({ method: 'HEAD', objectName })
      return response && Number(response.headers.get('content-length'))
    },

    async removeObject (objectName) {
      await sendRequest({ method: 'DELETE', objectName })
    }
  }
}
