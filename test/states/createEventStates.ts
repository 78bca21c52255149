import type { ScreenState } from './screenState'

export const CREATE_EVENT_STATES: ScreenState[] = []
