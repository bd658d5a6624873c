// The app's key-value database. Keys and values are strings; setMany is one transaction.

const DATABASE_NAME = 'riffatlas'

export function createStorage ({ loadAsyncStorage }) {
  let database
  const getDatabase = () => (database ??= loadAsyncStorage().createAsyncStorage(DATABASE_NAME))

  return {
    getMany: (keys) => getDatabase().getMany(keys),
    setMany: (entries) => getDatabase().setMany(entries),
    removeMany: (keys) => getDatabase().removeMany(keys),
    getAllKeys: () => getDatabase().getAllKeys()
  }
}
