// Keyed hashing, so that stored codes, e-mail addresses and IP addresses cannot be recovered by enumeration.

import { createHmac } from 'node:crypto'

export function hashValue (config, value) {
  return createHmac('sha256', config.hashKey).update(value).digest('hex')
}
