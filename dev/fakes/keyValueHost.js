// A persistent string-to-string store with AsyncStorage's batch methods. Each transaction
// is one appended line of JSON, so that a write is atomic and independent of the store's size.
import { appendFileSync, existsSync, readFileSync } from 'node:fs'
import { setImmediate } from 'node:timers/promises'

// Android cannot read a row that is larger than its cursor window.
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024
// SQLite's limit on the variables of one statement, on Android 11 and earlier.
const MAX_KEY_COUNT = 999

function validateKeyCount (keys) {
  if (keys.length > MAX_KEY_COUNT) throw new Error(`too many SQL variables (code 1 SQLITE_ERROR): ${keys.length} keys, the limit is ${MAX_KEY_COUNT}`)
}

export function createKeyValueHost ({ path, deviceState }) {
  const values = new Map()

  function applyTransaction (entries) {
    for (const [key, value] of entries) {
      if (value === null) values.delete(key)
      else values.set(key, value)
    }
  }

  function commitTransaction (entries) {
    appendFileSync(path, `${JSON.stringify(entries)}\n`)
    applyTransaction(entries)
    // A native call settles in a later task, never in the caller's.
    return setImmediate()
  }

  function validateEntry ([key, value]) {
    if (typeof value !== 'string') throw new TypeError(`The value of key "${key}" must be a string, received ${typeof value}`)
    const byteCount = Buffer.byteLength(value)
    if (byteCount > MAX_VALUE_BYTE_COUNT) throw new RangeError(`The value of key "${key}" has ${byteCount} bytes, the limit is ${MAX_VALUE_BYTE_COUNT}`)
    if (byteCount > deviceState.get().freeByteCount) throw new Error('database or disk is full (code 13 SQLITE_FULL)')
  }

  if (existsSync(path)) {
    for (const line of readFileSync(path, 'utf8').split('\n').slice(0, -1)) applyTransaction(JSON.parse(line))
  }

  return {
    async getMany (keys) {
      validateKeyCount(keys)
      return setImmediate(Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])))
    },
    getAllKeys: () => setImmediate([...values.keys()]),
    async setMany (entries) {
      Object.entries(entries).forEach(validateEntry)
      await commitTransaction(Object.entries(entries))
    },
    async removeMany (keys) {
      validateKeyCount(keys)
      await commitTransaction(keys.map((key) => [key, null]))
    }
  }
}
