// Converts between a slider's value and its position, a fraction from 0 to 1.

const ACCESSIBILITY_STEP_COUNT = 20

function clamp (value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value))
}

export function createSliderScale ({ minimum, maximum, step, scale = 'linear' }) {
  const isLogarithmic = scale === 'log'

  function snapValue (value) {
    const snappedValue = step ? Math.round(value / step) * step : value
    // toFixed removes binary rounding error; adding 0 turns -0 into 0.
    return clamp(Number(snappedValue.toFixed(6)) + 0, minimum, maximum)
  }

  function getFraction (value) {
    if (maximum === minimum) return 0
    const clampedValue = clamp(value, minimum, maximum)
    if (isLogarithmic) return Math.log(clampedValue / minimum) / Math.log(maximum / minimum)
    return (clampedValue - minimum) / (maximum - minimum)
  }

  function getValue (fraction) {
    if (fraction <= 0) return minimum
    if (fraction >= 1) return maximum
    return snapValue(isLogarithmic ? minimum * (maximum / minimum) ** fraction : minimum + fraction * (maximum - minimum))
  }

  // A linear scale moves by one step, so a screen reader can reach every value. Other scales move by a
  // twentieth of the track, and by at least one step.
  function getAdjacentValue (value, direction) {
    const steppedValue = snapValue(value + direction * (step ?? 0))
    if (step && !isLogarithmic) return steppedValue
    const nextValue = getValue(getFraction(value) + direction / ACCESSIBILITY_STEP_COUNT)
    return nextValue === value ? steppedValue : nextValue
  }

  return { getFraction, getValue, getAdjacentValue }
}
