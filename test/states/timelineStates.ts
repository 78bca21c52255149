import type { ScreenState } from './screenState'

export const TIMELINE_STATES: ScreenState[] = []
