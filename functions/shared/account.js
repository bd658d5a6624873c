// Limits and input rules for accounts and invites, applied by both the forms and the functions.

import { z } from 'zod'

export const FUNCTIONS_REGION = 'asia-northeast1'
export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5
// firestore.rules enforces the same length.
export const MAX_DISPLAY_NAME_LENGTH = 40
export const INVITE_CODE_LENGTH = 8
// Omits 0, 1, I and O, which are easy to confuse.
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const INVITE_LIFETIME_MS = 7 * 86_400_000

const MAX_INPUT_LENGTH = 2000
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`)
const INVITE_LINK_PATTERN = /:\/\/(?:\S*\/)?(?:invite|join)\/([a-z0-9]+)/i

// NFKC folds full-width letters and digits. A Japanese keyboard also types "ー" for "-" and "。" for ".".
function normalizeTypedText (text) {
  return text.normalize('NFKC').replace(/[\s\u200b]/g, '').replace(/[ー−‐–—]/g, '-').replace(/。/g, '.')
}

function normalizeCode (text) {
  return normalizeTypedText(text).replace(/-/g, '').toUpperCase()
}

function extractInviteCode (text) {
  return normalizeCode(INVITE_LINK_PATTERN.exec(text.normalize('NFKC'))?.[1] ?? text)
}

export function formatInviteCode (code) {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)} ${code.slice(INVITE_CODE_LENGTH / 2)}`
}

const typedTextSchema = z.string().max(MAX_INPUT_LENGTH)

export const emailSchema = typedTextSchema.transform(text => normalizeTypedText(text).toLowerCase()).pipe(z.email().max(254))

export const signInCodeSchema = typedTextSchema.transform(normalizeCode).pipe(z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)))

// Accepts a code, an invite link, or a whole message that contains the link.
export const inviteCodeSchema = typedTextSchema.transform(extractInviteCode).pipe(z.string().regex(INVITE_CODE_PATTERN))

export const displayNameSchema = typedTextSchema.transform(text => text.replace(/\s+/g, ' ').trim()).pipe(z.string().min(1).max(MAX_DISPLAY_NAME_LENGTH))

export const languageSchema = z.enum(['en', 'ja'])
