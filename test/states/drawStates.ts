import type { ScreenState } from './screenState'

export const DRAW_STATES: ScreenState[] = [
  { name: 'onboarding', seed: { settings: { onboarded: false } } },
]
