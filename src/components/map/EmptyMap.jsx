// The map of a project without clips.

import Circle from 'lucide-react-native/icons/circle'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileInput from 'lucide-react-native/icons/file-input'
import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { Button } from '#src/components/common/Button.jsx'
import { EmptyState } from '#src/components/common/EmptyState.jsx'
import { createBarsPath } from '#src/components/common/waveformPath.js'
import { useAppTheme } from '#src/hooks/useAppTheme.js'
import { getLineStyles } from './canvas/lineStyles.js'
import { selectCanPaste } from './clipStatus.js'
import { createEdgeCurve, getHandlePoint, HANDLE_SIZE } from './geometry/edgeCurves.js'
import { expandRectangle, getNodeRectangle } from './geometry/rectangles.js'
import { createArrowPath, createCurvePath, createRectanglePath } from './geometry/svgPaths.js'

const VIEWPORT = { x: 1, y: 1, scale: 0.74 }
const FIRST_NODE = { x: 0, y: 0 }
const SECOND_NODE = { x: 200, y: 44 }
const AMPLITUDES = Array.from({ length: 28 }, (_, index) => 0.9 * 0.72 ** (index % 7) * (1 - index / 60))

function Illustration () {
  const { colors, clipColors } = useAppTheme()
  const lineStyles = getLineStyles({ colors, scale: 1 })
  const curve = createEdgeCurve(FIRST_NODE, SECOND_NODE)
  const { x, y } = getHandlePoint(FIRST_NODE)
  const handleX = x - HANDLE_SIZE / 2
  const handle = expandRectangle({ left: handleX, top: y, right: handleX, bottom: y }, HANDLE_SIZE / 2)
  return (
    <Svg width={256} height={96}>
      <Path d={createRectanglePath(VIEWPORT, getNodeRectangle(FIRST_NODE))} fill={colors.surface} stroke={colors.outline} />
      <Path d={createBarsPath({ amplitudes: AMPLITUDES, width: 82, height: 32, barWidth: 2, gap: 1 })} transform='translate(11 15)' fill={clipColors.teal} />
      <Path d={createCurvePath(VIEWPORT, curve)} {...lineStyles.edge} />
      <Path d={createArrowPath(VIEWPORT, curve)} fill={colors.outline} />
      <Path d={createRectanglePath(VIEWPORT, handle)} fill={colors.surface} stroke={colors.onSurface} />
      <Path d={createRectanglePath(VIEWPORT, getNodeRectangle(SECOND_NODE))} {...lineStyles.frame} />
    </Svg>
  )
}

export function EmptyMap ({ onRecord, onImport, onPaste }) {
  const { t } = useTranslation()
  const canPaste = useSelector(selectCanPaste)
  return (
    <EmptyState title={t('map.empty.title')} message={t('map.empty.message')} illustration={<Illustration />}>
      <Button variant='primary' icon={Circle} isIconFilled label={t('common.record')} onPress={onRecord} />
      <Button icon={FileInput} label={t('map.importFile')} onPress={onImport} />
      {canPaste && <Button icon={ClipboardPaste} label={t('common.paste')} onPress={onPaste} />}
    </EmptyState>
  )
}
