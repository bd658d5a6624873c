// Simulates the system's text size, which react-native-web lacks. It needs Chromium's mobile emulation.
import { Dimensions } from 'react-native'

const TEXT_SELECTOR = '[dir="auto"], input, textarea'

// react-native-web drops the scaling props, so they are read from the component that rendered the element.
function getMaxScale (element) {
  const fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]
  const props = []
  for (let ancestor = fiber?.return; ancestor && typeof ancestor.type !== 'string'; ancestor = ancestor.return) props.push(ancestor.memoizedProps ?? {})
  return Math.min(...props.map(({ allowFontScaling, maxFontSizeMultiplier }) => (allowFontScaling === false ? 1 : maxFontSizeMultiplier || Infinity)))
}

export function simulateFontScale (fontScale) {
  const getDimensions = Dimensions.get
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale })

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(TEXT_SELECTOR)) {
      element.style.textSizeAdjust ||= `${Math.min(fontScale, getMaxScale(element)) * 100}%`
    }
  }).observe(document.body, { childList: true, subtree: true })
}
