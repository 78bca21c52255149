import { CREATE_EVENT_STATES } from './createEventStates'
import { DRAW_STATES } from './drawStates'
import { MONTH_SHEET_STATES } from './monthSheetStates'
import { SETTINGS_STATES } from './settingsStates'
import { TIMELINE_STATES } from './timelineStates'
import { WIDGET_STATES } from './widgetStates'

export const SCREEN_STATES = [
  ...DRAW_STATES,
  ...TIMELINE_STATES,
  ...MONTH_SHEET_STATES,
  ...CREATE_EVENT_STATES,
  ...SETTINGS_STATES,
  ...WIDGET_STATES,
]
