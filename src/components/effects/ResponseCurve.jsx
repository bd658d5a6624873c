// The combined response of the high-pass and the EQ, with a handle for each band. Screen readers use the
// sliders below it, which set the same values.

import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Text } from '#src/components/common/Text.jsx'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'
import { BandHandle } from './BandHandle.jsx'
import { createCurveScale } from './curveScale.js'

const GRID_LINES = [{ frequencyHz: 100, label: '100' }, { frequencyHz: 1000, label: '1k' }, { frequencyHz: 10000, label: '10k' }]

export function ResponseCurve ({ effects, width, height, selectedIndex, isBypassed, isDisabled, onSelectBand, onChangeBand, onCommitBand }) {
  const { colors } = useAppTheme()
  const scale = createCurveScale({ width, height })
  const curvePath = scale.createCurvePath(effects)
  const gridPath = GRID_LINES.map(({ frequencyHz }) => `M${Math.round(scale.getX(frequencyHz)) + 0.5} 0V${height}`).join('')

  return (
    <View aria-hidden style={[styles.graph, { height }]}>
      <View style={isBypassed && styles.bypassed}>
        <Svg width={width} height={height}>
          <Path d={`${curvePath}V${height}H0z`} fill={colors.primaryContainer} />
          <Path d={gridPath} stroke={colors.primaryContainer} />
          <Path d={`M0 ${scale.getY(0)}H${width}`} stroke={colors.outlineVariant} />
          <Path d={curvePath} fill='none' stroke={colors.primary} strokeWidth={2} strokeLinejoin='round' />
        </Svg>
      </View>
      {GRID_LINES.map(({ frequencyHz, label }) => (
        <Text key={label} variant='caption' maxFontSizeMultiplier={1.2} style={[styles.gridLabel, { left: scale.getX(frequencyHz) + spacing.xs }]}>{label}</Text>
      ))}
      {effects.eq.map((band, index) => (
        <BandHandle
          key={index}
          band={band}
          index={index}
          scale={scale}
          width={width}
          isSelected={index === selectedIndex}
          isDisabled={isDisabled}
          onSelect={() => onSelectBand(index)}
          onChange={(fields) => onChangeBand(index, fields)}
          onCommit={(fields) => onCommitBand(index, fields)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  graph: { overflow: 'hidden' },
  bypassed: { opacity: 0.3 },
  gridLabel: { position: 'absolute', bottom: 2 }
})
