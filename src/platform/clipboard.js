// The system's text clipboard.

export function createClipboard ({ loadClipboard }) {
  return {
    setText: (text) => loadClipboard().default.setString(text),
    getText: () => loadClipboard().default.getString()
  }
}
