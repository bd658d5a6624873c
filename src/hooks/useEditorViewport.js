// The Editor's per-frame values, as shared values: the viewport, the playhead
// and the selection during a drag. The viewport follows edits and playback.

import { useCallback, useEffect, useRef } from 'react'
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated'

import { clampViewport, isFrameVisible, moveViewport, zoomViewport } from '#src/editor/viewport.js'

import { usePlayhead } from './usePlayhead.js'

export function useEditorViewport ({ totalFrameCount, selection, cursorFrame, previewStartFrame, isPlaying }) {
  const viewport = useSharedValue({ startFrame: 0, frameCount: totalFrameCount })
  const draggedSelection = useSharedValue(null)
  const playhead = usePlayhead()
  const shownSelection = useDerivedValue(() => draggedSelection.get() ?? selection)
  const playheadFrame = useDerivedValue(() => isPlaying ? previewStartFrame + playhead.get() : cursorFrame)
  const previousFrameCountRef = useRef(totalFrameCount)

  useEffect(() => draggedSelection.set(null), [draggedSelection, selection])

  useEffect(() => {
    const wasWholeClipVisible = viewport.get().frameCount >= previousFrameCountRef.current
    previousFrameCountRef.current = totalFrameCount
    viewport.set(wasWholeClipVisible ? { startFrame: 0, frameCount: totalFrameCount } : clampViewport(viewport.get(), totalFrameCount))
  }, [viewport, totalFrameCount])

  // Turns the page when the playhead leaves it, but not when the user has scrolled away.
  useAnimatedReaction(() => playheadFrame.get(), (frame, previousFrame) => {
    const current = viewport.get()
    if (!isPlaying || previousFrame === null || draggedSelection.get()) return
    if (isFrameVisible(current, previousFrame) && !isFrameVisible(current, frame)) viewport.set(moveViewport(current, frame, totalFrameCount))
  })

  const revealFrame = useCallback((frame) => {
    const current = viewport.get()
    if (!isFrameVisible(current, frame)) viewport.set(moveViewport(current, frame - current.frameCount / 2, totalFrameCount))
  }, [viewport, totalFrameCount])

  const zoomBy = useCallback((factor) => {
    const current = viewport.get()
    const anchorFrame = isFrameVisible(current, playheadFrame.get()) ? playheadFrame.get() : current.startFrame + current.frameCount / 2
    viewport.set(zoomViewport(current, { factor, anchorFrame, totalFrameCount }))
  }, [viewport, playheadFrame, totalFrameCount])

  return { viewport, draggedSelection, shownSelection, playheadFrame, revealFrame, zoomBy }
}
