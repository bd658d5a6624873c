// Copies of the dragged nodes, moved together by one transform on the UI thread.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { selectIsClipSounding } from '#src/store/playback.js'
import { selectAudioStatus } from '../clipStatus.js'
import { getNodeCardStyle, NodeCardContent } from './NodeCard.jsx'

function MovingNode ({ clip, isCompact, isChainStart }) {
  const { colors } = useAppTheme()
  const audioStatus = useSelector((state) => selectAudioStatus(state, clip))
  const isSounding = useSelector((state) => selectIsClipSounding(state, clip.id))
  return (
    <View testID={`moving-node-${clip.id}`} style={getNodeCardStyle({ clip, colors })} aria-hidden>
      <NodeCardContent clip={clip} audioStatus={audioStatus} isCompact={isCompact} isChainStart={isChainStart} isSounding={isSounding} isOutlined />
    </View>
  )
}

export function MovingNodes ({ clips, chainStartId, isCompact, motion }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { offset } = motion.get()
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }] }
  })
  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      {clips.map((clip) => <MovingNode key={clip.id} clip={clip} isCompact={isCompact} isChainStart={clip.id === chainStartId} />)}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' }
})
