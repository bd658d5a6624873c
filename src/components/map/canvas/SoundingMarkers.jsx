// Marks the sounding nodes in the overview, where nodes are only rectangles in a tile.

import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { expandRectangle, getNodeRectangle } from '../geometry/rectangles.js'

const LINE_WIDTH = 2

export function SoundingMarkers ({ clips, tileScale }) {
  const { colors } = useAppTheme()
  const soundingClipIds = useSelector((state) => state.playback.soundingClipIds)
  const borderWidth = LINE_WIDTH / tileScale
  return soundingClipIds.filter((clipId) => clips[clipId]).map((clipId) => {
    const { left, top, right, bottom } = expandRectangle(getNodeRectangle(clips[clipId]), 2 * borderWidth)
    const frameStyle = { position: 'absolute', left, top, width: right - left, height: bottom - top }
    return <View key={clipId} style={[frameStyle, { borderWidth, borderColor: colors.primary, pointerEvents: 'none' }]} />
  })
}
