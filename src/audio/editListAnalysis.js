// Finds an edit list's loudest sample and the silence at its ends. A stored
// peak bounds the samples under it, so each search descends the peak levels and
// reads samples only from the few bins that can hold the answer.

import { dbToGain, MAX_SAMPLE_VALUE, msToFrames } from './constants.js'
import { getFrameCount, getSegmentGain, positionSegments } from './editList.js'
import { FRAMES_PER_BIN_BY_LEVEL } from './peaks.js'
import { getRampGain } from './ramps.js'

const COARSEST_LEVEL = FRAMES_PER_BIN_BY_LEVEL.length - 1
const PEAK_TOLERANCE = dbToGain(0.01)
const ATTACK_MARGIN_FRAME_COUNT = msToFrames(20)
const DECAY_MARGIN_FRAME_COUNT = msToFrames(150)

// Each ramp is monotonic and at most 1, and is 1 outside its range.
function getMaxGain ({ gain, ramps }, startFrame, endFrame) {
  return ramps.reduce((product, ramp) => product * Math.max(getRampGain(ramp, startFrame), getRampGain(ramp, endFrame - 1)), gain)
}

const createRootNode = (segment) => ({
  segment,
  level: COARSEST_LEVEL,
  startFrame: segment.sourceStartFrame,
  endFrame: segment.sourceStartFrame + segment.frameCount,
  maxAmplitude: segment.gain * (segment.audio.peakAmplitude + 1 / MAX_SAMPLE_VALUE)
})

// A node is a range of source frames. Its children are its bins at `level`, which become level -1 below the finest.
async function readChildNodes (audioFiles, { segment, level, startFrame, endFrame }) {
  const framesPerBin = FRAMES_PER_BIN_BY_LEVEL[level]
  const peaks = await audioFiles.readLevel({ audio: segment.audio, level, startFrame, frameCount: endFrame - startFrame })
  const nodes = []
  let binStartFrame = startFrame
  for (let index = 0; index < peaks.length; index += 2) {
    const binEndFrame = Math.min(endFrame, binStartFrame - binStartFrame % framesPerBin + framesPerBin)
    const maxAmplitude = Math.max(-peaks[index], peaks[index + 1]) / MAX_SAMPLE_VALUE * getMaxGain(segment, binStartFrame, binEndFrame)
    nodes.push({ segment, level: level - 1, startFrame: binStartFrame, endFrame: binEndFrame, maxAmplitude })
    binStartFrame = binEndFrame
  }
  return nodes
}

async function readAmplitude (audioFiles, { segment, startFrame, endFrame }) {
  const { audio } = segment
  const samples = await audioFiles.readSamples({ audio, startFrame, frameCount: endFrame - startFrame })
  return samples.reduce((amplitude, sample, index) => (
    Math.max(amplitude, Math.abs(sample) * getSegmentGain(segment, startFrame + Math.floor(index / audio.channels)))
  ), 0) / MAX_SAMPLE_VALUE
}

// The largest magnitude after gains and fades, to 0.01 dB. It can exceed 1.
export async function measurePeakAmplitude ({ audioFiles, segments }) {
  let peakAmplitude = 0
  async function searchNodes (nodes) {
    for (const node of nodes.sort((first, second) => second.maxAmplitude - first.maxAmplitude)) {
      if (node.maxAmplitude <= peakAmplitude * PEAK_TOLERANCE) return
      if (node.level >= 0) await searchNodes(await readChildNodes(audioFiles, node))
      else peakAmplitude = Math.max(peakAmplitude, await readAmplitude(audioFiles, node))
    }
  }
  await searchNodes(segments.map(createRootNode))
  return peakAmplitude
}

// The first (or last) finest bin that reaches `threshold`.
async function findLoudNode ({ audioFiles, nodes, threshold, isReversed }) {
  for (const node of isReversed ? [...nodes].reverse() : nodes) {
    if (node.maxAmplitude < threshold) continue
    if (node.level >= 0) {
      const loudNode = await findLoudNode({ audioFiles, nodes: await readChildNodes(audioFiles, node), threshold, isReversed })
      if (loudNode) return loudNode
    } else if (await readAmplitude(audioFiles, node) >= threshold) {
      return node
    }
  }
  return null
}

// Silence is 40 dB under the peak. A quiet recording has its room noise closer
// to the peak, so there it is -50 dBFS, or 20 dB under the peak if that is lower.
function getSilenceThreshold (peakAmplitude) {
  return Math.max(peakAmplitude * dbToGain(-40), Math.min(dbToGain(-50), peakAmplitude * dbToGain(-20)))
}

// The range from the first sound to the last, with margins, or null if every sample is 0.
export async function findAudibleRange ({ audioFiles, segments }) {
  const peakAmplitude = await measurePeakAmplitude({ audioFiles, segments })
  if (peakAmplitude === 0) return null

  const search = { audioFiles, nodes: positionSegments(segments).map(createRootNode), threshold: getSilenceThreshold(peakAmplitude) }
  const first = await findLoudNode({ ...search, isReversed: false })
  const last = await findLoudNode({ ...search, isReversed: true })
  const getOffset = ({ segment }) => segment.startFrame - segment.sourceStartFrame
  return {
    startFrame: Math.max(0, first.startFrame + getOffset(first) - ATTACK_MARGIN_FRAME_COUNT),
    endFrame: Math.min(getFrameCount(segments), last.endFrame + getOffset(last) + DECAY_MARGIN_FRAME_COUNT)
  }
}
