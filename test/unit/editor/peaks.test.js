import * as fc from 'fast-check'

import { mergeAdjacentPeaks, reduceLevel } from '#src/audio/peaks.js'

const sample = fc.integer({ min: -32768, max: 32767 })
const pairList = fc.array(fc.tuple(sample, sample).map((pair) => pair.sort((first, second) => first - second)), { minLength: 2, maxLength: 50, size: 'max' })

const getBounds = (pairs) => [Math.min(...pairs.flat()), Math.max(...pairs.flat())]

test('a coarser level holds the bounds of each 16 pairs', () => {
  fc.assert(fc.property(pairList, (pairs) => {
    const expectedPeaks = pairs.flatMap((pair, index) => index % 16 === 0 ? getBounds(pairs.slice(index, index + 16)) : [])
    expect([...reduceLevel(Int16Array.from(pairs.flat()))]).toEqual(expectedPeaks)
  }), { seed: 20270111 })
})

test('a merged pair holds the bounds of two adjacent pairs', () => {
  fc.assert(fc.property(pairList, (pairs) => {
    const expectedPeaks = pairs.slice(1).flatMap((pair, index) => getBounds([pairs[index], pair]))
    expect([...mergeAdjacentPeaks(Int16Array.from(pairs.flat()))]).toEqual(expectedPeaks)
  }), { seed: 20270111 })
})
