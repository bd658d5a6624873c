// Touch input through the DevTools protocol, since Playwright has only a tap.
// A target is a locator, meaning its centre, or a point { x, y }.
import { setTimeout as delay } from 'node:timers/promises'

const LONG_PRESS_DURATION_MS = 800
// A finger that lifts while moving starts a fling, and Chromium spends the next tap on cancelling it.
const REST_DURATION_MS = 150
const DEFAULT_STEP_COUNT = 12
const STABLE_FRAME_COUNT = 5
const FLICK_STEP_DURATION_MS = 4

/** Runs in the page. Resolves once the element is at rest, so that a touch cannot miss it during a transition. */
async function waitForStableCenter (element, requiredFrameCount) {
  let center = {}
  for (let frameCount = 0; frameCount < requiredFrameCount;) {
    await new Promise((resolve) => globalThis.requestAnimationFrame(resolve))
    const { x, y, width, height } = element.getBoundingClientRect()
    const nextCenter = { x: x + width / 2, y: y + height / 2 }
    frameCount = nextCenter.x === center.x && nextCenter.y === center.y ? frameCount + 1 : 0
    center = nextCenter
  }
  return center
}

async function getCenter (target) {
  return target.evaluate ? target.evaluate(waitForStableCenter, STABLE_FRAME_COUNT) : target
}

const interpolatePoint = (from, to, ratio) => ({ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio })

export async function createTouch (page) {
  const session = await page.context().newCDPSession(page)
  const sendTouches = (type, points, timestamp) =>
    session.send('Input.dispatchTouchEvent', { type, timestamp, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) })

  async function release () {
    await delay(REST_DURATION_MS)
    await sendTouches('touchEnd', [])
  }

  async function moveTouches ({ getPoints, stepCount = DEFAULT_STEP_COUNT, isReleased = true }) {
    await sendTouches('touchStart', getPoints(0))
    for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) await sendTouches('touchMove', getPoints(stepIndex / stepCount))
    if (isReleased) await release()
  }

  async function drag (fromTarget, toTarget, options) {
    const [from, to] = await Promise.all([getCenter(fromTarget), getCenter(toTarget)])
    await moveTouches({ ...options, getPoints: (ratio) => [interpolatePoint(from, to, ratio)] })
  }

  return {
    release,
    getCenter,
    tap: (target) => (target.tap ? target.tap() : page.touchscreen.tap(target.x, target.y)),
    async longPress (target) {
      await sendTouches('touchStart', [await getCenter(target)])
      // A timer in the page fires after the app's own, however busy the page is.
      await page.evaluate((durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)), LONG_PRESS_DURATION_MS)
      // Chromium would follow touchEnd with a click on whatever has opened under the finger.
      await sendTouches('touchCancel', [])
    },
    // With isReleased false, the finger stays down until release().
    drag,
    // The events carry their own timestamps, so the velocity does not depend on the machine's load.
    async flick (from, to) {
      const startTimeMs = Date.now()
      const getTimestamp = (stepIndex) => (startTimeMs + stepIndex * FLICK_STEP_DURATION_MS) / 1000
      for (let stepIndex = 0; stepIndex <= DEFAULT_STEP_COUNT; stepIndex++) {
        await sendTouches(stepIndex === 0 ? 'touchStart' : 'touchMove', [interpolatePoint(from, to, stepIndex / DEFAULT_STEP_COUNT)], getTimestamp(stepIndex))
      }
      await sendTouches('touchEnd', [], getTimestamp(DEFAULT_STEP_COUNT))
    },
    async pinch ({ center, startDistance, endDistance, ...options }) {
      const { x, y } = await getCenter(center)
      const getPoints = (ratio) => [-0.5, 0.5].map((side) => ({ x: x + side * (startDistance + (endDistance - startDistance) * ratio), y }))
      await moveTouches({ ...options, getPoints })
    }
  }
}
