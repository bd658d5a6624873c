// The time labels above the lanes.

import { StyleSheet, View } from 'react-native'

import { Text } from '#src/components/common/Text.jsx'
import { formatTime, getFractionDigitCount } from '#src/editor/timeText.js'
import { getRulerFrameCount } from '#src/editor/viewport.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH, spacing } from '#src/styles/metrics.js'

const MIN_TICK_SPACING = 68
const LABEL_WIDTH = 44

export function LayerRuler ({ width, pointsPerFrame }) {
  const { colors } = useAppTheme()
  const stepFrameCount = getRulerFrameCount(MIN_TICK_SPACING / pointsPerFrame)
  const tickCount = Math.floor((width - LABEL_WIDTH) / (stepFrameCount * pointsPerFrame)) + 1

  return (
    <View aria-hidden style={[styles.ruler, { borderBottomColor: colors.outlineVariant }]}>
      {Array.from({ length: tickCount }, (_, index) => index * stepFrameCount).map((frame) => (
        <View key={frame} style={[styles.tick, { left: frame * pointsPerFrame, borderLeftColor: colors.outlineVariant }]}>
          <Text variant='caption' maxFontSizeMultiplier={1.1} numberOfLines={1}>{formatTime(frame, getFractionDigitCount(stepFrameCount))}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { height: 21, overflow: 'hidden', borderBottomWidth: BORDER_WIDTH },
  tick: { position: 'absolute', top: 0, bottom: 0, paddingLeft: spacing.xs, borderLeftWidth: BORDER_WIDTH }
})
