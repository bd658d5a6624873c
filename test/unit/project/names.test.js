import { nameSchema } from '@riffatlas/functions/shared/entities.js'

import { decorateName, toValidName } from '#src/project/names.js'

test('a name may be 60 emoji', () => {
  expect(nameSchema.safeParse('🎸'.repeat(60)).success).toBe(true)
})

test.each(['', '\u3000 ', 'あ'.repeat(61)])('refuses the name %j', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false)
})

test('a long name is cut between characters, not inside one', () => {
  expect(toValidName('🎸'.repeat(70), 'Clip')).toBe('🎸'.repeat(60))
})

test('a suffix survives on a name of the maximum length', () => {
  expect(decorateName('x'.repeat(60), (name) => `${name} copy`)).toBe(`${'x'.repeat(55)} copy`)
})
