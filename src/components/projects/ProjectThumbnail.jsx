// A project's map in miniature.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'

import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { BORDER_WIDTH } from '#src/styles/metrics.js'

const SIZE = 64
const NODE_SIZE = { x: 18, y: 7 }
const MARGIN = 8
const MAX_SCALE = { x: 0.145, y: 0.14 }

/** Returns a function that maps a node's position on `axis` to its centre in the thumbnail. */
function createAxisScale (nodes, axis) {
  const values = nodes.map((node) => node[axis])
  const minimum = Math.min(...values)
  const range = Math.max(...values) - minimum
  const scale = Math.min(MAX_SCALE[axis], (SIZE - 2 * MARGIN - NODE_SIZE[axis]) / range)
  return (node) => SIZE / 2 + (node[axis] - minimum - range / 2) * scale
}

export const ProjectThumbnail = memo(function ProjectThumbnail ({ thumbnail: { nodes, edges } }) {
  const { colors, clipColors } = useAppTheme()
  const getX = createAxisScale(nodes, 'x')
  const getY = createAxisScale(nodes, 'y')

  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.outlineVariant, backgroundColor: colors.surface }]}>
      <Svg width={SIZE} height={SIZE}>
        {edges.map(([fromIndex, toIndex]) => (
          <Line key={fromIndex} x1={getX(nodes[fromIndex])} y1={getY(nodes[fromIndex])} x2={getX(nodes[toIndex])} y2={getY(nodes[toIndex])} stroke={colors.outline} />
        ))}
        {nodes.map((node, index) => (
          <Rect key={index} x={getX(node) - NODE_SIZE.x / 2} y={getY(node) - NODE_SIZE.y / 2} width={NODE_SIZE.x} height={NODE_SIZE.y} fill={clipColors[node.color]} />
        ))}
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { borderWidth: BORDER_WIDTH }
})
