// Touch input through the DevTools protocol, since Playwright has only a tap.
// A target is a locator, meaning its centre, or a point { x, y }.
import { setTimeout as delay } from 'node:timers/promises'

const LONG_PRESS_DURATION_MS = 800
// A finger that lifts while moving starts a fling, and Chromium spends the next tap on cancelling it.
const REST_DURATION_MS = 150
const DEFAULT_STEP_COUNT = 12

async function getPoint (target) {
  if (!target.boundingBox) return target
  const { x, y, width, height } = await target.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

export async function createTouch (page) {
  const session = await page.context().newCDPSession(page)
  const sendTouches = (type, points) => session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) })

  async function release () {
    await delay(REST_DURATION_MS)
    await sendTouches('touchEnd', [])
  }

  async function moveTouches ({ getPoints, stepCount = DEFAULT_STEP_COUNT, isReleased = true }) {
    await sendTouches('touchStart', getPoints(0))
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) await sendTouches('touchMove', getPoints(stepIndex / stepCount))
    if (isReleased) await release()
  }

  return {
    release,
    tap: (target) => (target.tap ? target.tap() : page.touchscreen.tap(target.x, target.y)),
    async longPress (target) {
      await sendTouches('touchStart', [await getPoint(target)])
      await delay(LONG_PRESS_DURATION_MS)
      // Chromium would follow touchEnd with a click on whatever has opened under the finger.
      await sendTouches('touchCancel', [])
    },
    // With isReleased false, the finger stays down until release().
    async drag (fromTarget, toTarget, options) {
      const [from, to] = await Promise.all([getPoint(fromTarget), getPoint(toTarget)])
      await moveTouches({ ...options, getPoints: (ratio) => [{ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio }] })
    },
    async pinch ({ center, startDistance, endDistance, ...options }) {
      const { x, y } = await getPoint(center)
      const getPoints = (ratio) => [-0.5, 0.5].map((side) => ({ x: x + side * (startDistance + (endDistance - startDistance) * ratio), y }))
      await moveTouches({ ...options, getPoints })
    }
  }
}
