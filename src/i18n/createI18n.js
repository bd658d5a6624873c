// The i18next instance. Its language follows the settings, and the device's locales when the setting is "system".

import 'intl-pluralrules'
import { createInstance } from 'i18next'
import en from '#src/locales/en.js'
import ja from '#src/locales/ja.js'

const FALLBACK_LANGUAGE = 'en'
const resources = { en: { translation: en }, ja: { translation: ja } }

export function createI18n ({ store, platform }) {
  const i18n = createInstance()
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  i18n.init({ resources, lng: FALLBACK_LANGUAGE, fallbackLng: FALLBACK_LANGUAGE, initAsync: false, interpolation: { escapeValue: false } })
  let appliedSetting = null

  function getSystemLanguage () {
    const languageCodes = platform.device.getLocales().map(({ languageCode }) => languageCode)
    return languageCodes.find((languageCode) => languageCode in resources) ?? FALLBACK_LANGUAGE
  }

  /** Also called when the app returns to the foreground, since the device's language may have changed. */
  function refreshLanguage () {
    appliedSetting = store.getState().settings.language
    const language = appliedSetting === 'system' ? getSystemLanguage() : appliedSetting
    if (language !== i18n.language) i18n.changeLanguage(language)
  }

  // The first dispatch of a launch applies the setting; reading the locales here would load a native module.
  const stop = store.subscribe(() => {
    if (store.getState().settings.language !== appliedSetting) refreshLanguage()
  })

  return Object.assign(i18n, { refreshLanguage, stop })
}
