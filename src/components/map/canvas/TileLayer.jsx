// Draws edges, layer group frames and, in the overview, nodes, as fixed-size tiles.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { createTilePaths, listTiles } from '../geometry/tiles.js'
import { TILE_SIZE } from '../geometry/viewport.js'
import { getLineStyles } from './lineStyles.js'

function EdgePaths ({ paths, lineStyle, color }) {
  if (!paths.curves) return null
  return (
    <>
      <Path d={paths.curves} {...lineStyle} stroke={color} />
      <Path d={paths.arrows} fill={color} />
    </>
  )
}

const Tile = memo(function Tile ({ shapes, column, row, tileScale, activeEdgeId }) {
  const { colors, clipColors } = useAppTheme()
  const paths = createTilePaths({ shapes, column, row, tileScale, activeEdgeId })
  if (!paths) return null
  const lineStyles = getLineStyles({ colors, scale: tileScale })
  const extent = TILE_SIZE / tileScale
  return (
    <View style={[styles.tile, { left: column * extent, top: row * extent, transform: [{ scale: 1 / tileScale }] }]}>
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        {paths.frames !== '' && <Path d={paths.frames} {...lineStyles.frame} />}
        <EdgePaths paths={paths.edges} lineStyle={lineStyles.edge} color={colors.outline} />
        <EdgePaths paths={paths.activeEdge} lineStyle={lineStyles.edge} color={colors.primary} />
        {Object.entries(paths.nodesByColor).map(([color, path]) => <Path key={color} d={path} fill={clipColors[color]} />)}
        {paths.selectedNodes !== '' && <Path d={paths.selectedNodes} fill='none' stroke={colors.selected} strokeWidth={2} />}
      </Svg>
    </View>
  )
})

export function TileLayer ({ shapes, renderWindow, activeEdgeId }) {
  const { tileScale } = renderWindow
  return (
    <View style={styles.layer} aria-hidden>
      {listTiles(renderWindow).map(({ column, row }) => (
        <Tile key={`${tileScale}/${column}/${row}`} shapes={shapes} column={column} row={row} tileScale={tileScale} activeEdgeId={activeEdgeId} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE, transformOrigin: 'left top' }
})
