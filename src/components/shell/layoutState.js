// What the current page tells the shell about itself: the height of its footer and how many overlays cover it.

import mitt from 'mitt'

export function createLayoutState () {
  const emitter = mitt()
  let footerHeight = 0
  let overlayCount = 0

  function subscribe (listener) {
    emitter.on('change', listener)
    return () => emitter.off('change', listener)
  }

  function setFooterHeight (height) {
    footerHeight = height
    emitter.emit('change')
  }

  function changeOverlayCount (difference) {
    overlayCount += difference
    emitter.emit('change')
  }

  function registerOverlay () {
    changeOverlayCount(1)
    return () => changeOverlayCount(-1)
  }

  return { subscribe, setFooterHeight, registerOverlay, getFooterHeight: () => footerHeight, hasOverlay: () => overlayCount > 0 }
}
