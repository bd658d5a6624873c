import { readdirSync } from 'node:fs'
import { CLIP_COLORS } from '@riffatlas/functions/shared/entities.js'
import { darkColors, displayColors, lightColors } from '#src/styles/colorRoles.js'
import { darkClipColors, lightClipColors } from '#src/styles/palette.js'
import { fontFamilies, getTextStyle } from '#src/styles/typography.js'

function parseChannels (hexColor) {
  return hexColor.slice(1).match(/../g).map((hex) => parseInt(hex, 16) / 255)
}

function getLuminance (hexColor, groundColor) {
  const [red, green, blue, alpha = 1] = parseChannels(hexColor)
  const groundChannels = parseChannels(groundColor)
  const [linearRed, linearGreen, linearBlue] = [red, green, blue]
    .map((channel, index) => channel * alpha + groundChannels[index] * (1 - alpha))
    .map((channel) => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * linearRed + 0.7152 * linearGreen + 0.0722 * linearBlue
}

/** A translucent colour is composited over `groundColor`. */
function getContrastRatio (firstColor, secondColor, groundColor) {
  const luminances = [getLuminance(firstColor, groundColor), getLuminance(secondColor, groundColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primaryText', 'error', 'warning', 'success']
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((textRole) => [[textRole, 'background'], [textRole, 'surface']]),
  ['onSurface', 'surfaceVariant'],
  ['onPrimary', 'primary'],
  ['onSelected', 'selected'],
  ['warning', 'warningContainer'],
  ['onSurface', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onSurface', 'errorContainer']
]

test('the contrast of black on white is 21:1', () => {
  expect(getContrastRatio('#000000', '#ffffff', '#ffffff')).toBeCloseTo(21)
})

test.each([['light', lightColors], ['dark', darkColors], ['display', displayColors]])('all text of the %s roles has 4.5:1 contrast', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(([textRole, groundRole]) => !(getContrastRatio(colors[textRole], colors[groundRole], colors.surface) >= 4.5))

  expect(failingPairs).toEqual([])
})

test.each([['light', lightColors, lightClipColors], ['dark', darkColors, darkClipColors]])('%s outlines and clip colours have 3:1 contrast', (_name, colors, clipColors) => {
  const graphicColors = [colors.outline, ...CLIP_COLORS.map((name) => clipColors[name])]

  expect(graphicColors.filter((color) => getContrastRatio(color, colors.surface, colors.surface) < 3)).toEqual([])
})

test('the light, dark and display themes define the same roles', () => {
  const lightRoles = Object.keys(lightColors).sort()

  expect([Object.keys(darkColors).sort(), Object.keys(displayColors).sort()]).toEqual([lightRoles, lightRoles])
})

test('every font family has a file of the same name', () => {
  const fileNames = readdirSync('src/assets/fonts').filter((fileName) => fileName.endsWith('.otf'))

  expect(fileNames.sort()).toEqual(Object.values(fontFamilies).map((family) => `${family}.otf`).sort())
})

test.each([
  ['body', 'Harbour Lights', 'CommitMono-400Regular'],
  ['title', 'Harbour Lights', 'CommitMono-700Regular'],
  ['headline', 'Quick Record', 'DepartureMono-Regular'],
  ['body', 'Take 2 サビ', 'MPLUS1Code-Regular'],
  ['title', '夜明けのワルツ', 'MPLUS1Code-Bold'],
  ['headline', '録音', 'MPLUS1Code-Bold']
])('the %s variant sets "%s" in %s', (variant, text, expectedFamily) => {
  expect(getTextStyle({ variant, text }).fontFamily).toBe(expectedFamily)
})
