import { readTypedCode } from '#src/auth/readTypedCode.js'

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['removes the last digit', '482915', '48291', '48291'],
  ['ignores a letter', '48', '48a', '48'],
  ['keeps a full code when a space follows', '482915', '482915 ', '482915'],
  ['reads full-width digits', '', '４８２　９１５', '482915'],
  ['finds the code in a pasted mail', '', 'Valid for 10 minutes: 482915. It works 1 time.', '482915'],
  ['replaces a partial code with a pasted one', '11', '11482 915', '482915'],
  ['starts again when a digit follows a full code', '482915', '4829157', '7']
])('%s', (description, previousCode, text, expectedCode) => {
  expect(readTypedCode({ previousCode, text })).toBe(expectedCode)
})
