// The Editor's display: overview, ruler, waveform, selection and transport.
// It scrolls when a short screen or large text leaves too little room.

import { useMemo, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { moveCursor, moveSelectionEdge, nudgeCursor, nudgeSelectionEdge, selectRange } from '#src/actions/editorPreview.js'
import { DisplayPanel } from '#src/components/common/DisplayPanel.jsx'
import { getPreviewSegments, getSessionFrameCount } from '#src/editor/editSession.js'
import { getNudgeFrameCount, MIN_VISIBLE_FRAME_COUNT } from '#src/editor/viewport.js'
import { useEditorViewport } from '#src/hooks/useEditorViewport.js'
import { useMirroredValue } from '#src/hooks/useMirroredValue.js'
import { useRunAction } from '#src/hooks/useRunAction.js'
import { useStableCallback } from '#src/hooks/useStableCallback.js'
import { selectIsPreviewPlaying } from '#src/store/editor.js'
import { spacing } from '#src/styles/metrics.js'

import { EdgeTimeDialog } from './EdgeTimeDialog.jsx'
import { OverviewStrip } from './OverviewStrip.jsx'
import { PreviewControls } from './PreviewControls.jsx'
import { Ruler } from './Ruler.jsx'
import { SelectionControls } from './SelectionControls.jsx'
import { Waveform } from './Waveform.jsx'

const MIN_WAVEFORM_HEIGHT = 120

export function EditorPanel ({ session, isCompact }) {
  const runAction = useRunAction()
  const insets = useSafeAreaInsets()
  const width = useWindowDimensions().width - insets.left - insets.right
  const isPlaying = useSelector(selectIsPreviewPlaying)
  const [waveformHeight, setWaveformHeight] = useState(MIN_WAVEFORM_HEIGHT)
  const [typedEdge, setTypedEdge] = useState(null)

  const { editDocument: { segments: editedSegments }, selection, cursorFrame, pendingGainDb, previewRange } = session
  const segments = useMemo(
    () => getPreviewSegments({ editDocument: { segments: editedSegments }, selection, pendingGainDb }),
    [editedSegments, selection, pendingGainDb]
  )
  const totalFrameCount = getSessionFrameCount(session)
  const view = useEditorViewport({ totalFrameCount, selection, cursorFrame, previewStartFrame: previewRange?.startFrame ?? 0, isPlaying })
  const { viewport, draggedSelection, playheadFrame, revealFrame, zoomBy } = view
  const { nudgeFrameCount, ...zoom } = useMirroredValue(useDerivedValue(() => ({
    nudgeFrameCount: getNudgeFrameCount(viewport.get()),
    canZoomIn: viewport.get().frameCount > MIN_VISIBLE_FRAME_COUNT,
    canZoomOut: viewport.get().frameCount < totalFrameCount
  })))

  // For the actions that resolve with the frame that they moved something to.
  async function runAndReveal (action, parameters) {
    const { isSuccess, value: frame } = await runAction(action, parameters)
    if (isSuccess) revealFrame(frame)
  }
  const handleNudgeEdge = (edge, direction) => runAndReveal(nudgeSelectionEdge, { edge, frameCount: direction * nudgeFrameCount })
  const handleSelect = useStableCallback((range) => { runAction(selectRange, range) })
  const handleMoveCursor = useStableCallback((frame) => { runAction(moveCursor, { frame }) })

  function handleTypedFrame (frame) {
    setTypedEdge(null)
    runAndReveal(moveSelectionEdge, { edge: typedEdge, frame })
  }

  const gap = isCompact ? spacing.xs : spacing.md
  return (
    <>
      <DisplayPanel style={styles.panel}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingVertical: gap }]}>
          <OverviewStrip {...{ segments, totalFrameCount, viewport, playheadFrame, width }} style={{ marginBottom: gap }} />
          <Ruler {...{ viewport, totalFrameCount, width }} />
          <View style={[styles.waveform, { marginBottom: gap }]} onLayout={({ nativeEvent }) => setWaveformHeight(Math.floor(nativeEvent.layout.height))}>
            <Waveform
              {...{ session, segments, totalFrameCount, view, width }}
              height={waveformHeight}
              onSelect={handleSelect}
              onMoveCursor={handleMoveCursor}
              onNudgeCursor={(direction) => runAndReveal(nudgeCursor, { frameCount: direction * nudgeFrameCount })}
              onNudgeEdge={handleNudgeEdge}
            />
          </View>
          <SelectionControls {...{ session, draggedSelection, totalFrameCount, nudgeFrameCount, width }} onNudgeEdge={handleNudgeEdge} onTypeEdge={setTypedEdge} />
          <PreviewControls {...{ session, totalFrameCount, isPlaying, zoom }} playButtonSize={isCompact ? 48 : 56} onZoom={zoomBy} onMovePlayhead={runAndReveal} />
        </ScrollView>
      </DisplayPanel>
      {typedEdge && <EdgeTimeDialog session={session} edge={typedEdge} onSubmit={handleTypedFrame} onCancel={() => setTypedEdge(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flexGrow: 1 },
  waveform: { flexGrow: 1, minHeight: MIN_WAVEFORM_HEIGHT }
})
