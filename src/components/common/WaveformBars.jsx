// A decorative bar waveform, drawn as one path.

import { memo, useMemo, useState } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { createBarsPath, parseThumbnailPeaks } from './waveformPath.js'

export const WaveformBars = memo(function WaveformBars ({ amplitudes, thumbnailPeaks = '', width, height, color = 'onSurface', barWidth, gap, style, testID }) {
  const { colors } = useAppTheme()
  const [measuredWidth, setMeasuredWidth] = useState(0)
  const drawnWidth = width ?? measuredWidth
  const path = useMemo(
    () => createBarsPath({ amplitudes: amplitudes ?? parseThumbnailPeaks(thumbnailPeaks), width: drawnWidth, height, barWidth, gap }),
    [amplitudes, thumbnailPeaks, drawnWidth, height, barWidth, gap]
  )
  const handleLayout = width === undefined ? ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width) : undefined

  return (
    <View aria-hidden testID={testID} onLayout={handleLayout} style={[{ width, height, pointerEvents: 'none' }, style]}>
      {path !== '' && (
        <Svg width={drawnWidth} height={height} style={{ position: 'absolute' }}>
          <Path d={path} fill={colors[color] ?? color} />
        </Svg>
      )}
    </View>
  )
})
