// Animation timings. Reanimated skips these animations when the system asks for reduced motion.

import { Easing } from 'react-native-reanimated'

export const COLOR_DURATION_MS = 150
export const MOVEMENT_DURATION_MS = 280

export const colorTiming = { duration: COLOR_DURATION_MS }
export const movementTiming = { duration: MOVEMENT_DURATION_MS, easing: Easing.out(Easing.cubic) }
