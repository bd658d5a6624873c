// JSON records in AsyncStorage. `setRecords` is atomic. A removal is a separate
// transaction, so a record that must disappear with a write is set to null.

/** Stands for a record whose text is not JSON, so that it fails validation like any other damage. */
const UNPARSABLE_RECORD = Object.freeze({ isUnparsable: true })

function parseRecord (text) {
  try {
    return JSON.parse(text)
  } catch {
    return UNPARSABLE_RECORD
  }
}

export function createDatabase ({ platform: { storage } }) {
  async function getRecords (keys) {
    const texts = await storage.getMany(keys)
    return Object.fromEntries(keys.map((key) => [key, parseRecord(texts[key] ?? null)]))
  }

  return {
    getRecords,
    getRecord: async (key) => (await getRecords([key]))[key],
    setRecords: (records) => storage.setMany(
      Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]))
    ),
    removeRecords: (keys) => storage.removeMany(keys),
    listKeys: async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
  }
}
