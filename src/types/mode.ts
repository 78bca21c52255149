export const MODES = ['day', 'week', 'month', 'year'] as const

export type Mode = (typeof MODES)[number]

export const MODE_NAMES: Record<Mode, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
}
