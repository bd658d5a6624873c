// Applies a schema that the server shares to text that the user typed.

import { AppError } from '#src/errors.js'

export function parseInput (schema, text, errorCode, details) {
  const result = schema.safeParse(text)
  if (!result.success) throw new AppError(errorCode, `Invalid input: ${result.error.issues[0].message}`, details)
  return result.data
}
