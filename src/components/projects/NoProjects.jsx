// Home before the first project.

import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { createBarsPath } from '#src/components/common/waveformPath.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { spacing } from '#src/styles/metrics.js'

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700

// Two plucked notes, each with a quick attack and a slow decay.
const AMPLITUDES = Array.from({ length: 37 }, (_, index) => index < 21 ? Math.min(index / 5, Math.exp((5 - index) / 9)) : 0.85 * Math.exp((21 - index) / 13))

function MapIllustration () {
  const { colors, clipColors } = useAppTheme()
  return (
    <Svg width='100%' height={130} viewBox='0 0 320 130' fill='none'>
      <Rect x={0.5} y={0.5} width={130} height={64} fill={colors.surface} stroke={colors.outline} />
      <G transform='translate(10 17)'>
        <Path d={createBarsPath({ amplitudes: AMPLITUDES, width: 111, height: 32, barWidth: 2, gap: 1 })} fill={clipColors.teal} />
      </G>
      <Path d='M131 33C165 33 155 97 188 97M188.5 64.5h130v64h-130z' stroke={colors.outline} strokeDasharray='3 3' />
      <Path d='M245 96.5h17M253.5 88v17' stroke={colors.onSurfaceVariant} />
    </Svg>
  )
}

export function NoProjects ({ onCreateProject, onJoinProject }) {
  const { t } = useTranslation()
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT

  return (
    <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} illustration={isIllustrated && <MapIllustration />}>
      <View style={styles.buttons}>
        <Button icon={Plus} label={t('home.newProject')} onPress={onCreateProject} style={styles.button} />
        <Button label={t('home.joinWithCode')} onPress={onJoinProject} style={styles.button} />
      </View>
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 }
})
