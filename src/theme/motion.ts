export const ENTRY_SPRING = { mass: 0.6, damping: 15, stiffness: 120 }

/** Ends on reaching its target. `ENTRY_SPRING` settles invisibly for another 400 ms. */
export const CLAMPED_ENTRY_SPRING = { ...ENTRY_SPRING, overshootClamping: true }

export const EXIT_DURATION_MS = 350

export const REPOSITION_DURATION_MS = 200
