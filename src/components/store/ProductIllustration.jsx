// The decorative picture at the top of an add-on's card.

import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Fragment, memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { Icon } from '#src/components/common/Icon.jsx'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'

const EQ_CURVE = 'M1 48C24 48 26 26 48 22S72 10 88 10S114 20 130 20S146 30 154 30S166 20 184 19S216 3 235 3S268 19 299 19'
const SAMPLE_COUNT = 96

/** The envelope of `noteCount` plucked notes. */
const createAmplitudes = (noteCount) => Array.from({ length: SAMPLE_COUNT }, (_, index) => {
  const position = index * noteCount / SAMPLE_COUNT
  const notePhase = position % 1
  const noteLevel = 0.8 + 0.2 * Math.cos(Math.floor(position) * 2.1 + noteCount)
  return noteLevel * Math.min(1, 0.2 + notePhase * 7) * Math.exp(-1.5 * notePhase) * (1.05 + 0.12 * Math.sin(index * 2.3))
})

const CHAIN_CLIPS = [2, 3, 4].map(createAmplitudes)
const LAYERS = [11, 9, 10, 8].map(createAmplitudes)

function EqCurve () {
  const { colors } = useAppTheme()
  return (
    <View>
      <Svg width='100%' height={51} viewBox='0 0 300 51' preserveAspectRatio='none'>
        <Path d={EQ_CURVE} fill='none' stroke={colors.primary} strokeWidth={1.75} />
      </Svg>
    </View>
  )
}

function ChainedClips () {
  return (
    <View style={styles.chain}>
      {CHAIN_CLIPS.map((amplitudes, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon icon={ChevronRight} size={14} />}
          <WaveformBars amplitudes={amplitudes} height={42} style={styles.clip} />
        </Fragment>
      ))}
    </View>
  )
}

function StackedLayers () {
  return LAYERS.map((amplitudes, index) => (
    <WaveformBars key={index} amplitudes={amplitudes} height={12} style={{ marginLeft: index * 17, marginRight: index * 5, opacity: 1 - index * 0.18 }} />
  ))
}

const PICTURES = { effects: EqCurve, chain_export: ChainedClips, unlimited_layers: StackedLayers }

export const ProductIllustration = memo(function ProductIllustration ({ productId }) {
  const Picture = PICTURES[productId]
  return <DisplayPanel aria-hidden style={styles.panel}><Picture /></DisplayPanel>
})

const styles = StyleSheet.create({
  panel: { height: 72, justifyContent: 'center', paddingHorizontal: 14, gap: 1 },
  chain: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  clip: { flex: 1 }
})
