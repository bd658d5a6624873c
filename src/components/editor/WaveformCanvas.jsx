// The drawn layers of the waveform: selection, bar grid, bars, markers and split points.

import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { createBarPaths, createGridPaths, createLinesPath, createSelectionPath } from '#src/editor/waveformPaths.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'

const AnimatedPath = Animated.createAnimatedComponent(Path)

function Layer ({ paths, name, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }))
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />
}

export function WaveformCanvas ({ tile, grid, markerFrames, splitFrames, viewport, shownSelection, totalFrameCount, width, height }) {
  const { colors } = useAppTheme()
  const audioPaths = useDerivedValue(() => {
    const view = { viewport: viewport.get(), selection: shownSelection.get(), totalFrameCount, width, height }
    return { ...createBarPaths({ ...view, tile }), selection: createSelectionPath(view) }
  })
  const linePaths = useDerivedValue(() => {
    const view = { viewport: viewport.get(), totalFrameCount, width, height }
    return {
      ...createGridPaths({ ...view, grid }),
      markers: createLinesPath({ ...view, frames: markerFrames, hasFlags: true }),
      splits: createLinesPath({ ...view, frames: splitFrames, hasFlags: false })
    }
  })

  return (
    <Svg width={width} height={height} testID={tile ? 'editor-waveform' : undefined}>
      <Layer paths={audioPaths} name='selection' fill={colors.primaryContainer} stroke={colors.primary} />
      <Layer paths={linePaths} name='beats' stroke={colors.outlineVariant} strokeDasharray='2 4' />
      <Layer paths={linePaths} name='bars' stroke={colors.outline} />
      <Layer paths={audioPaths} name='unselected' fill={colors.primaryMuted} />
      <Layer paths={audioPaths} name='selected' fill={colors.primary} />
      <Layer paths={linePaths} name='markers' fill={colors.playhead} stroke={colors.playhead} strokeOpacity={0.45} />
      <Layer paths={linePaths} name='splits' stroke={colors.playhead} strokeWidth={2} strokeDasharray='6 5' />
    </Svg>
  )
}
