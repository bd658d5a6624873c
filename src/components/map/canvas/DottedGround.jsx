// The dot grid behind the map. It is drawn once, then shifted by less than a
// cell and scaled within one factor of two to follow the viewport.

import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

const DOT_SPACING = 22
const DOT_SIZE = 1.5
const MIN_GRID_SCALE = 0.75

function getGridOffset (translation, spacing) {
  'worklet'
  return ((translation % spacing) - spacing) % spacing
}

export const DottedGround = memo(function DottedGround ({ viewportValues, size }) {
  const { colors } = useAppTheme()
  const width = size.width / MIN_GRID_SCALE + DOT_SPACING
  const height = size.height / MIN_GRID_SCALE + DOT_SPACING
  const rowPaths = Array.from({ length: Math.ceil(height / DOT_SPACING) }, (_, rowIndex) => `M0 ${rowIndex * DOT_SPACING + DOT_SIZE}h${width}`)

  const animatedStyle = useAnimatedStyle(() => {
    const scale = viewportValues.scale.get()
    const gridScale = scale / 2 ** Math.floor(Math.log2(scale / MIN_GRID_SCALE))
    const spacing = DOT_SPACING * gridScale
    return {
      transform: [
        { translateX: getGridOffset(viewportValues.x.get(), spacing) },
        { translateY: getGridOffset(viewportValues.y.get(), spacing) },
        { scale: gridScale }
      ]
    }
  })

  return (
    <Animated.View style={[styles.ground, { width, height }, animatedStyle]} aria-hidden>
      <Svg width={width} height={height}>
        <Path d={rowPaths.join('')} stroke={colors.outlineVariant} strokeWidth={DOT_SIZE} strokeDasharray={[DOT_SIZE, DOT_SPACING - DOT_SIZE]} />
      </Svg>
    </Animated.View>
  )
})

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none', transformOrigin: 'left top' }
})
