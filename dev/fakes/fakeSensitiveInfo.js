// react-native-sensitive-info over files in the device directory, so that a session survives a restart.

import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const MAX_KEY_BYTE_COUNT = 1024

export function createFakeSensitiveInfo ({ deviceDirectory }) {
  const directory = join(deviceDirectory, 'keychain')

  function getItemPath (key, { service = 'default' } = {}) {
    if (key.trim() === '' || Buffer.byteLength(key) > MAX_KEY_BYTE_COUNT) {
      throw new Error(`key must be non-blank and at most ${MAX_KEY_BYTE_COUNT} bytes`)
    }
    return join(directory, createHash('sha256').update(`${service}/${key}`).digest('hex'))
  }

  return {
    async setItem (key, value, options) {
      const metadata = { accessControl: options?.accessControl ?? 'secureEnclaveBiometry' }
      mkdirSync(directory, { recursive: true })
      writeFileSync(getItemPath(key, options), JSON.stringify({ key, value, metadata }))
      return { metadata }
    },
    async getItem (key, options) {
      const path = getItemPath(key, options)
      if (!existsSync(path)) return null
      const item = JSON.parse(readFileSync(path, 'utf8'))
      if (item.metadata.accessControl !== 'none') throw new Error(`accessControl ${item.metadata.accessControl} prompts on every read`)
      return item
    },
    async deleteItem (key, options) {
      const path = getItemPath(key, options)
      const hasItem = existsSync(path)
      rmSync(path, { force: true })
      return hasItem
    }
  }
}
