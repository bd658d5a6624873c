// The numbered square that drags one EQ band: sideways for frequency, up and down for gain.

import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { Text } from '#src/components/common/Text.jsx'
import { clamp } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, TOUCH_TARGET_SIZE } from '#src/styles/metrics.js'

const SQUARE_SIZE = 26

export function BandHandle ({ band, index, scale, width, isSelected, isDisabled, onSelect, onChange, onCommit }) {
  const { colors } = useAppTheme()
  const startPositionRef = useRef(null)
  const position = { x: scale.getX(band.freqHz), y: scale.getY(band.gainDb) }

  const getDraggedBand = ({ translationX, translationY }) =>
    scale.getBandAt({ x: startPositionRef.current.x + translationX, y: startPositionRef.current.y + translationY })

  const pan = usePanGesture({
    disableReanimated: true,
    enabled: !isDisabled,
    minDistance: 3,
    testID: `band-drag-${index}`,
    onBegin: () => {
      startPositionRef.current = position
      onSelect()
    },
    onUpdate: (event) => onChange(getDraggedBand(event)),
    onDeactivate: (event) => onCommit(getDraggedBand(event))
  })

  const left = clamp(position.x, SQUARE_SIZE / 2, width - SQUARE_SIZE / 2) - TOUCH_TARGET_SIZE / 2
  const squareStyle = { borderColor: colors.primary, backgroundColor: isSelected ? colors.primary : colors.background }

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} testID={`band-handle-${index}`} style={[styles.target, { left, top: position.y - TOUCH_TARGET_SIZE / 2, zIndex: isSelected ? 1 : 0 }]}>
        <View style={[styles.square, squareStyle]}>
          <Text variant='meta' color={isSelected ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={1.2}>{String(index + 1)}</Text>
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  square: { width: SQUARE_SIZE, height: SQUARE_SIZE, alignItems: 'center', justifyContent: 'center', borderWidth: BORDER_WIDTH, pointerEvents: 'none' }
})
