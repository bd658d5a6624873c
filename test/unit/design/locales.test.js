import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import en from '#src/locales/en.js'
import ja from '#src/locales/ja.js'

function listStrings (value, key = '') {
  if (typeof value === 'string') return [[key, value]]
  return Object.entries(value).flatMap(([name, child]) => listStrings(child, key ? `${key}.${name}` : name))
}

function listPlaceholders (text) {
  return [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name))].sort()
}

// Japanese has one plural form, which may use the placeholders of either English form.
function getPlaceholdersByKey (resources) {
  const textByKey = {}
  for (const [key, text] of listStrings(resources)) {
    const mergedKey = key.replace(/_one$/, '_other')
    textByKey[mergedKey] = `${textByKey[mergedKey] ?? ''}${text}`
  }
  return Object.fromEntries(Object.entries(textByKey).map(([key, text]) => [key, listPlaceholders(text)]))
}

function listUsedKeys () {
  const areaPattern = Object.keys(en).join('|')
  const keyPattern = new RegExp(`(?:\\bt\\(|(?:messageKey|labelKey): )(?:[^'()\\n]*\\? )?'((?:${areaPattern})\\.[\\w.]+)'(?: : '([\\w.]+)')?`, 'g')
  return readdirSync('src', { recursive: true })
    .filter((filePath) => /\.jsx?$/.test(filePath))
    .flatMap((filePath) => {
      const source = readFileSync(join('src', filePath), 'utf8')
      const stringKeys = [...source.matchAll(keyPattern)].flatMap(([, key, alternativeKey]) => alternativeKey ? [key, alternativeKey] : [key])
      const errorKeys = [...source.matchAll(/new AppError\(\s*'([\w.]+)'/g)].map(([, code]) => code.replace('.', '.errors.'))
      return [...stringKeys, ...errorKeys].map((key) => ({ filePath, key }))
    })
}

test('English and Japanese have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en))
})

test('every English plural has both forms', () => {
  const keys = listStrings(en).map(([key]) => key)
  const listStems = (suffix) => keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length)).sort()

  expect(listStems('_one')).toEqual(listStems('_other'))
})

test('no English string contains Japanese, apart from the name of that language', () => {
  expect(listStrings(en).filter(([, text]) => /[\u3040-\u30ff\u4e00-\u9fff]/.test(text.replace('日本語', '')))).toEqual([])
})

test('every literal key and error code in the source has a string', () => {
  const definedKeys = new Set(listStrings(en).map(([key]) => key.replace(/_(one|other)$/, '')))
  const usedKeys = listUsedKeys()

  expect(usedKeys.map(({ key }) => key)).toEqual(expect.arrayContaining(['common.back', 'project.errors.notFound']))
  expect(usedKeys.filter(({ key }) => !definedKeys.has(key))).toEqual([])
})
