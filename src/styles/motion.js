// Animation timings. Reanimated skips these animations when the system asks for reduced motion.

import { Easing } from 'react-native-reanimated'

export const MOVEMENT_DURATION_MS = 280

export const feedbackTiming = { duration: 150 }
export const movementTiming = { duration: MOVEMENT_DURATION_MS, easing: Easing.out(Easing.cubic) }
