// The whole of a paused take, with its markers and the listening position.

import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { MAX_SAMPLE_VALUE } from '#src/audio/constants.js'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { PAGE_MARGIN } from '#src/styles/metrics.js'

import { BAR_GAP, BAR_PITCH, BAR_WIDTH, createMarkersPath, toDisplayAmplitude } from './waveformShapes.js'

async function readAmplitudes ({ audioFiles }, { audio, binCount }) {
  const peaks = await audioFiles.readPeaks({ audio, binCount })
  return Array.from({ length: peaks.length / 2 }, (_, index) =>
    toDisplayAmplitude(Math.max(0, -peaks[2 * index], peaks[2 * index + 1]) / MAX_SAMPLE_VALUE))
}

function Overview ({ audio, markerFrames, positionFrame, width, height }) {
  const { colors } = useAppTheme()
  const runAction = useRunAction()
  const [amplitudes, setAmplitudes] = useState([])
  const toX = (frame) => frame / audio.frameCount * (width - BAR_WIDTH)

  useEffect(() => {
    // Save moves the file, and may do so during this read.
    runAction(readAmplitudes, { audio, binCount: Math.ceil(width / BAR_PITCH) }, { isErrorShown: false })
      .then(({ value }) => value && setAmplitudes(value))
  }, [runAction, audio, width])

  return (
    <View style={StyleSheet.absoluteFill}>
      <WaveformBars amplitudes={amplitudes} width={width} height={height} color='primary' barWidth={BAR_WIDTH} gap={BAR_GAP} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={createMarkersPath({ xs: markerFrames.map(toX), height })} fill={colors.playhead} />
      </Svg>
      {positionFrame !== null && <View style={[styles.playhead, { left: toX(positionFrame), backgroundColor: colors.playhead }]} />}
    </View>
  )
}

export function TakeOverview (props) {
  const [size, setSize] = useState(null)

  return (
    <View aria-hidden style={styles.container} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size?.width > 0 && <Overview {...props} width={size.width} height={size.height} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 2, minHeight: 56, marginHorizontal: PAGE_MARGIN, pointerEvents: 'none' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2 }
})
