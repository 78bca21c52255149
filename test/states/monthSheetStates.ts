import type { ScreenState } from './screenState'

export const MONTH_SHEET_STATES: ScreenState[] = []
