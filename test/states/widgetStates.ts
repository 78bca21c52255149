import type { ScreenState } from './screenState'

export const WIDGET_STATES: ScreenState[] = []
