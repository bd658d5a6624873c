// Haptic feedback, selected by the event that it confirms.

const FEEDBACK_TYPES = {
  record: 'impactMedium',
  connect: 'notificationSuccess',
  refusal: 'notificationError',
  selection: 'selection'
}

export function createHaptics ({ loadHapticFeedback }) {
  return {
    trigger: (eventName) => loadHapticFeedback().trigger(FEEDBACK_TYPES[eventName])
  }
}
