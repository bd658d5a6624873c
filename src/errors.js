// An error that the user is told about. `message` is for developers; the user
// sees the translation that `code` selects, interpolated with `details`.

export class AppError extends Error {
  /** `code` is `<area>.<name>`, and selects the string `<area>.errors.<name>`. */
  constructor (code, message, details = {}) {
    super(message)
    this.name = 'AppError'
    this.code = code
    this.details = details
  }
}
