// The take's elapsed time, with hundredths in a smaller size.

import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Text } from '#src/components/common/Text.jsx'
import { formatPreciseDuration } from '#src/formatting/durations.js'

// "00:00.00" at the full size needs this much room, and each further character one digit's width.
const FULL_SIZE_WIDTH = 300
const DIGIT_WIDTH = 42
const MIN_FULL_SIZE_HEIGHT = 700

export function TakeTimer ({ frameCount, isCompact = false }) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const [clock, hundredths] = formatPreciseDuration(frameCount).split('.')
  const text = clock.padStart(5, '0')
  const isFullSize = !isCompact && height >= MIN_FULL_SIZE_HEIGHT && width >= FULL_SIZE_WIDTH + (text.length - 5) * DIGIT_WIDTH

  return (
    <View style={[styles.container, isFullSize && styles.fullSize]}>
      <View accessible role='timer' aria-label={t('recorder.elapsedTime', { time: clock })} style={styles.digits}>
        <Text variant={isFullSize ? 'timer' : 'displayLarge'} isGlowing>{text}</Text>
        <Text variant={isFullSize ? 'display' : 'readout'} color='onSurfaceVariant' maxFontSizeMultiplier={1}>.{hundredths}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  fullSize: { paddingVertical: 20 },
  digits: { flexDirection: 'row', alignItems: 'baseline' }
})
