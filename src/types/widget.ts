import type { Mode } from './mode'

export interface WidgetRecord {
  mode: Mode
}
