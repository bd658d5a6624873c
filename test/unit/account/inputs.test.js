import { displayNameSchema, emailSchema, inviteCodeSchema, signInCodeSchema } from '@riffatlas/functions/shared/account.js'

test.each([
  ' Mika@Example.com ', 'ｍｉｋａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mika @example。com\n'
])('reads the address %j', (text) => {
  expect(emailSchema.parse(text)).toBe('mika@example.com')
})

test.each(['', 'mika', 'mika@', 'Mika <mika@example.com>', `${'a'.repeat(250)}@example.com`])('refuses the address %j', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false)
})

test.each(['082915', ' 082 915 ', '０８２９１５', '082-915'])('reads the sign-in code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('082915')
})

test.each(['', '08291', '0829155', '08291a'])('refuses the sign-in code %j', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false)
})

test.each([
  'K7QM4XTD',
  ' k7qm 4xtd ',
  'ｋ７ｑｍ　４ＸＴＤ',
  'K7QMー4XTD',
  'riffatlas://join/K7QM4XTD',
  'https://example.com/invite/k7qm4xtd?source=chat',
  'https://example.com/invite/K7QM4XTD/',
  'Join “Harbour Lights” on Riff Atlas:\nhttps://example.com/invite/K7QM4XTD\nOr enter K7QM 4XTD.',
  'Join “Solo/join/parts” on Riff Atlas:\nhttps://example.com/invite/K7QM4XTD'
])('reads the invite code in %j', (text) => {
  expect(inviteCodeSchema.parse(text)).toBe('K7QM4XTD')
})

test.each(['', 'K7QM4XT', 'K7QM4XTDA', 'K7QM4XT0', '../users', 'https://example.com/invite/K7QM4XTDA'])('refuses the invite code %j', (text) => {
  expect(inviteCodeSchema.safeParse(text).success).toBe(false)
})

test('trims a display name and joins its lines', () => {
  expect(displayNameSchema.parse('　Bass\nplayer ')).toBe('Bass player')
})

test.each(['', '　', 'a'.repeat(41)])('refuses the display name %j', (text) => {
  expect(displayNameSchema.safeParse(text).success).toBe(false)
})
