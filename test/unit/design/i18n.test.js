import { AppError } from '#src/errors.js'
import { createI18n } from '#src/i18n/createI18n.js'
import { getErrorMessage } from '#src/i18n/errorMessages.js'
import { createStore } from '#src/store/createStore.js'
import { settingsChanged, settingsSchema } from '#src/store/settings.js'

function createTestI18n ({ language, deviceLanguages }) {
  const store = createStore()
  const platform = { device: { getLocales: () => deviceLanguages.map((languageCode) => ({ languageCode })) } }
  const i18n = createI18n({ store, platform })
  store.dispatch(settingsChanged(settingsSchema.parse({ language })))
  return i18n
}

test.each([
  ['system', ['ja', 'en'], '保存'],
  ['system', ['fr', 'ja'], '保存'],
  ['system', ['fr'], 'Save'],
  ['en', ['ja'], 'Save'],
  ['ja', ['en'], '保存']
])('the setting %s on a device with %j shows %s', (language, deviceLanguages, expectedText) => {
  expect(createTestI18n({ language, deviceLanguages }).t('common.save')).toBe(expectedText)
})

test('a refresh follows a change of the device language', () => {
  const deviceLanguages = ['en']
  const i18n = createTestI18n({ language: 'system', deviceLanguages })

  deviceLanguages.unshift('ja')
  i18n.refreshLanguage()

  expect(i18n.language).toBe('ja')
})

test.each(['R&B <intro>', '$t(common.save)', '{{name}}', '$& $1'])('the name "%s" is interpolated as plain text', (name) => {
  expect(createTestI18n({ language: 'en' }).t('common.menuFor', { name })).toBe(`Menu for ${name}`)
})

test.each([
  [new AppError('common.storageFull', 'no space'), 'Storage full. Free up some space on this phone, then try again.'],
  [Object.assign(new Error('write failed: ENOSPC (No space left on device)'), { code: 'RNFS' }), 'Storage full. Free up some space on this phone, then try again.'],
  [Object.assign(new Error('The volume is out of space.'), { code: 'NSCocoaErrorDomain:640' }), 'Storage full. Free up some space on this phone, then try again.'],
  [new TypeError('value is undefined'), "That didn't work. Your recordings are safe, so try again."]
])('%p is explained to the user', (error, expectedMessage) => {
  expect(getErrorMessage(createTestI18n({ language: 'en' }).t, error)).toBe(expectedMessage)
})
