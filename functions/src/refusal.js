// An expected failure of a function. The app rethrows it as an AppError with the same code and details.

export class Refusal extends Error {
  constructor (code, message, details = {}) {
    super(message)
    this.name = 'Refusal'
    this.code = code
    this.details = details
  }
}
