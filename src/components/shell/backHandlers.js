// The handlers that compete for the system's back action.

export function createBackHandlers () {
  let entries = []

  function register (entry) {
    entries = [...entries, entry]
    return () => {
      entries = entries.filter((otherEntry) => otherEntry !== entry)
    }
  }

  /** Calls the latest handler of the highest priority. Returns false when there is none. */
  function runTopHandler () {
    if (entries.length === 0) return false
    entries.reduce((topEntry, entry) => entry.priority >= topEntry.priority ? entry : topEntry).handler()
    return true
  }

  return { register, runTopHandler }
}
