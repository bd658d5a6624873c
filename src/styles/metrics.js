// Spacing and sizes, in points.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const PAGE_MARGIN = 16
export const BORDER_WIDTH = 1
export const TOUCH_TARGET_SIZE = 44
export const CONTROL_HEIGHT = 48
export const MAX_CONTENT_WIDTH = 600
