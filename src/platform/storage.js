// The app's key-value database. Keys and values are strings; setMany is one transaction.

const DATABASE_NAME = 'riffatlas'

// A read or a removal binds one SQL variable per key, and SQLite allows 999 on Android 11 and earlier.
const MAX_BATCH_KEY_COUNT = 999

function splitIntoBatches (keys) {
  const batchCount = Math.ceil(keys.length / MAX_BATCH_KEY_COUNT)
  return Array.from({ length: batchCount }, (_, index) => keys.slice(index * MAX_BATCH_KEY_COUNT, (index + 1) * MAX_BATCH_KEY_COUNT))
}

export function createStorage ({ loadAsyncStorage }) {
  let database
  const getDatabase = () => (database ??= loadAsyncStorage().createAsyncStorage(DATABASE_NAME))

  return {
    getMany: async (keys) => Object.assign({}, ...await Promise.all(splitIntoBatches(keys).map((batch) => getDatabase().getMany(batch)))),
    setMany: (entries) => getDatabase().setMany(entries),
    async removeMany (keys) {
      for (const batch of splitIntoBatches(keys)) await getDatabase().removeMany(batch)
    },
    getAllKeys: () => getDatabase().getAllKeys()
  }
}
