export const ENTRY_SPRING = { mass: 0.6, damping: 15, stiffness: 120 }

export const EXIT_DURATION_MS = 350

export const REPOSITION_DURATION_MS = 200
