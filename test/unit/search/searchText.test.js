import { containsTerms, findMatchingLine, normalizeSearchText, parseSearchTerms } from '#src/search/searchText.js'

const matchesQuery = (text, query) => containsTerms(normalizeSearchText(text), parseSearchTerms(query))

test.each([
  ['letter case', 'Harbour Lights', 'hARBOUR'],
  ['accents', 'Café Étude', 'cafe etude'],
  ['full-width letters and spaces', 'Take 12', 'ＴＡＫＥ\u3000１２'],
  ['hiragana versus katakana', '夜明けのワルツ', 'わるつ'],
  ['half-width katakana', 'ギター', 'ｷﾞﾀｰ'],
  ['word order', 'Chorus guitar', 'guitar chorus'],
  ['curly apostrophes', 'Don’t go', 'don\'t']
])('matching ignores %s', (_, text, query) => {
  expect(matchesQuery(text, query)).toBe(true)
})

test('an unvoiced kana does not match its voiced form', () => {
  expect(matchesQuery('がっき', 'か')).toBe(false)
})

test('finds the line of lyrics that matches', () => {
  expect(findMatchingLine('Am  F\nLights on the WATER\nagain', ['water'])).toBe('Lights on the WATER')
})
