// File names from the user's names, valid on iOS, Android and Windows and inside a zip.

// Sixty Japanese characters, which leaves room for an order, a tempo and an extension within 255 bytes.
const MAX_NAME_BYTE_COUNT = 180
const FORBIDDEN_PATTERN = /[<>:"/\\|?*\p{Cc}\p{Cs}]/gu
// These would let a name disguise its extension.
const DIRECTION_CONTROL_PATTERN = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i

function getUtf8ByteCount (character) {
  const codePoint = character.codePointAt(0)
  return 1 + [0x80, 0x800, 0x10000].filter((limit) => codePoint >= limit).length
}

function truncateToBytes (text) {
  let byteCount = 0
  return [...text].filter((character) => (byteCount += getUtf8ByteCount(character)) <= MAX_NAME_BYTE_COUNT).join('')
}

/** Returns a name without an extension. A leading dot would hide the file, and Windows drops a trailing one. */
export function toSafeName (name, fallbackName) {
  const text = name.normalize('NFC').replace(DIRECTION_CONTROL_PATTERN, '').replace(FORBIDDEN_PATTERN, '_')
  const safeName = truncateToBytes(text).replace(/^[\s.]+|[\s.]+$/g, '') || fallbackName
  return WINDOWS_DEVICE_PATTERN.test(safeName) ? `_${safeName}` : safeName
}

/** Numbers repeated names: "Take", "Take (2)". Case is ignored, as it is by most file systems. */
export function makeNamesUnique (names) {
  const usedKeys = new Set()
  const nextNumberByKey = new Map()
  const getKey = (name) => name.toUpperCase().toLowerCase()
  return names.map((name) => {
    let number = nextNumberByKey.get(getKey(name)) ?? 2
    let uniqueName = name
    while (usedKeys.has(getKey(uniqueName))) uniqueName = `${name} (${number++})`
    nextNumberByKey.set(getKey(name), number)
    usedKeys.add(getKey(uniqueName))
    return uniqueName
  })
}

export const appendTempo = (name, tempo) => tempo ? `${name} ${tempo.bpm}bpm` : name

/** All numbers have one width, so that an alphabetical list is in order. */
export const prependOrder = (name, { index, count }) => `${String(index + 1).padStart(Math.max(2, String(count).length), '0')} ${name}`
