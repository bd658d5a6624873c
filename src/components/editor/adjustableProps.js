// Accessibility props for a position on the waveform that a screen reader can step through.

import { formatTime } from '#src/editor/timeText.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

// `onNudge` receives 1 or -1.
export function getAdjustableProps ({ label, frame, totalFrameCount, onNudge }) {
  return {
    accessible: true,
    // On iOS, `role: 'slider'` does not set the trait that enables VoiceOver's swipes.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * frame / totalFrameCount),
    'aria-valuetext': formatTime(frame, 3),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onNudge(nativeEvent.actionName === 'increment' ? 1 : -1)
  }
}
