// What a node shows inside its border: name, waveform, duration and badges.

import CloudDownload from 'lucide-react-native/icons/cloud-download'
import Star from 'lucide-react-native/icons/star'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Icon } from '#src/components/common/Icon.jsx'
import { Text } from '#src/components/common/Text.jsx'
import { WaveformBars } from '#src/components/common/WaveformBars.jsx'
import { formatDuration } from '#src/formatting/durations.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { useClipProgress } from '#src/hooks/usePlayhead.js'
import { NODE_WIDTH } from '#src/project/placement.js'
import { BORDER_WIDTH } from '#src/styles/metrics.js'

/** A node has a fixed size on the map, so zooming enlarges its text instead of the font scale. */
const MAX_NODE_FONT_SCALE = 1.15

export const FACE_PADDING = 9
const WAVEFORM_WIDTH = NODE_WIDTH - 2 * (FACE_PADDING + BORDER_WIDTH)
const WAVEFORM_HEIGHT = 22

function Waveform ({ clip, color }) {
  return <WaveformBars thumbnailPeaks={clip.thumbnailPeaks} width={WAVEFORM_WIDTH} height={WAVEFORM_HEIGHT} color={color} barWidth={1.75} gap={0.75} />
}

/** Slides a clipping view over a counter-shifted waveform, so that progress needs no layout pass. */
function PlayedWaveform ({ clip }) {
  const { colors } = useAppTheme()
  const progress = useClipProgress(clip.id)
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (progress.get() - 1) * WAVEFORM_WIDTH }] }))
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - progress.get()) * WAVEFORM_WIDTH }] }))
  return (
    <Animated.View style={[styles.playedWaveform, clipStyle]}>
      <Animated.View style={[{ backgroundColor: colors.surface }, contentStyle]}>
        <Waveform clip={clip} color={colors.primary} />
      </Animated.View>
    </Animated.View>
  )
}

function ClipWaveform ({ clip, isSounding }) {
  const { clipColors } = useAppTheme()
  const waveform = <Waveform clip={clip} color={clipColors[clip.color]} />
  return isSounding ? <View style={styles.waveform}>{waveform}<PlayedWaveform clip={clip} /></View> : waveform
}

function AudioStatus ({ audioStatus }) {
  const { t } = useTranslation()
  const isDownloading = audioStatus === 'downloading'
  const color = isDownloading ? 'onSurfaceVariant' : 'error'
  return (
    <View style={[styles.row, styles.waveform]}>
      <Icon icon={isDownloading ? CloudDownload : TriangleAlert} size={14} color={color} />
      <Text variant='caption' color={color} numberOfLines={1} maxFontSizeMultiplier={1}>{t(`map.audioStatus.${audioStatus}`)}</Text>
    </View>
  )
}

function Badges ({ clip }) {
  const { t } = useTranslation()
  const badges = [clip.repeatCount > 1 && `×${clip.repeatCount}`, clip.effects && t('map.effectsBadge')].filter(Boolean)
  return <Text variant='caption' numberOfLines={1} maxFontSizeMultiplier={1}>{badges.join(' ')}</Text>
}

/** The name and the duration get a row view only when they share their line. */
export function NodeFace ({ clip, audioStatus, isSounding }) {
  const name = (
    <Text variant='bodySmall' isBold color={isSounding ? 'primaryText' : 'onSurface'} numberOfLines={1} maxFontSizeMultiplier={MAX_NODE_FONT_SCALE} style={clip.isFavorite && styles.name}>
      {clip.name}
    </Text>
  )
  const duration = <Text variant='caption' maxFontSizeMultiplier={1}>{formatDuration(clip.frameCount)}</Text>
  return (
    <>
      {clip.isFavorite
        ? <View style={styles.row}>{name}<Icon icon={Star} size={11} color='onSurfaceVariant' isFilled /></View>
        : name}
      {audioStatus === 'available'
        ? <ClipWaveform clip={clip} isSounding={isSounding} />
        : <AudioStatus audioStatus={audioStatus} />}
      {clip.repeatCount > 1 || clip.effects
        ? <View style={styles.footer}>{duration}<Badges clip={clip} /></View>
        : duration}
    </>
  )
}

/** The face at low zoom: the clip's colour and a name large enough to stay legible. */
export function CompactNodeFace ({ clip, audioStatus, isSounding }) {
  const { clipColors } = useAppTheme()
  return (
    <>
      <Text isBold color={isSounding ? 'primaryText' : 'onSurface'} numberOfLines={2} maxFontSizeMultiplier={1} style={styles.compactName}>{clip.name}</Text>
      {audioStatus === 'available'
        ? <View style={[styles.colorBar, { backgroundColor: clipColors[clip.color] }]} />
        : <AudioStatus audioStatus={audioStatus} />}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1 },
  waveform: { width: WAVEFORM_WIDTH, height: WAVEFORM_HEIGHT },
  playedWaveform: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  footer: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: 19 },
  compactName: { fontSize: 20, lineHeight: 23 },
  colorBar: { height: 14, marginBottom: 3 }
})
