// Divides one 0-1 progress among consecutive steps.

/** Returns one progress callback per weight. Progress never moves backwards, even when a step starts over. */
export function splitProgress (onProgress, weights) {
  const totalWeight = weights.reduce((total, weight) => total + weight, 0)
  let reportedRatio = 0
  let nextStartWeight = 0
  return weights.map((weight) => {
    const startWeight = nextStartWeight
    nextStartWeight += weight
    return (stepRatio) => {
      reportedRatio = Math.max(reportedRatio, (startWeight + stepRatio * weight) / totalWeight)
      onProgress?.(reportedRatio)
    }
  })
}
