// The input level in blocks, with a held peak and a word when the input clips.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { gainToDb } from '#src/audio/constants.js'
import { Text } from '#src/components/common/Text.jsx'
import { formatDecibels } from '#src/formatting/quantities.js'
import { useAnnouncement } from '#src/hooks/useAnnouncement.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'

const MIN_LEVEL_DB = -54
const BLOCK_WIDTH = 4.5
const BLOCK_PITCH = 6.5
const HEIGHT = 10

const toLevelDb = (amplitude) => Math.max(MIN_LEVEL_DB, Math.round(gainToDb(amplitude)))

function createBlocksPath (startIndex, endIndex) {
  let path = ''
  for (let index = Math.max(0, startIndex); index < endIndex; index++) path += `M${index * BLOCK_PITCH} 0h${BLOCK_WIDTH}v${HEIGHT}h-${BLOCK_WIDTH}z`
  return path
}

export function LevelMeter ({ level = 0, heldLevel = 0, isClipping = false, style }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const [width, setWidth] = useState(0)
  const blockCount = Math.floor(width / BLOCK_PITCH)
  const countBlocks = (amplitude) => Math.round(blockCount * (1 - toLevelDb(amplitude) / MIN_LEVEL_DB))
  const heldCount = countBlocks(heldLevel)
  const heldLevelDb = toLevelDb(heldLevel)
  const levelText = heldLevelDb > MIN_LEVEL_DB ? formatDecibels(heldLevelDb) : '-- dB'
  const valueText = isClipping ? t('recorder.clipping') : levelText
  useAnnouncement(isClipping ? valueText : null)

  return (
    <View accessible role='progressbar' aria-label={t('recorder.level')} aria-valuetext={valueText} style={[styles.row, style]}>
      <Text variant='label' maxFontSizeMultiplier={1.3}>{t('recorder.level')}</Text>
      <View style={styles.blocks} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={createBlocksPath(0, blockCount)} fill={colors.primaryContainer} />
          <Path d={createBlocksPath(0, countBlocks(level)) + createBlocksPath(heldCount - 1, heldCount)} fill={isClipping ? colors.playhead : colors.primary} />
        </Svg>
      </View>
      <Text variant='caption' color={isClipping ? 'playhead' : undefined} isBold={isClipping} align='right' maxFontSizeMultiplier={1.3} style={styles.value}>{valueText}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  blocks: { flex: 1, height: HEIGHT },
  value: { minWidth: 54 }
})
