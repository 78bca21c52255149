import type { DayHours } from '@/types/settings'

export const DEFAULT_DAY_HOURS: DayHours = { dayStartHour: 7, dayEndHour: 23, endsNextDay: false }

/** Returns the message shown to the user, or null when `hours` is valid. */
export const getDayHoursError = (hours: DayHours): string | null => {
  const isEndAfterStart = hours.dayEndHour > hours.dayStartHour
  if (hours.endsNextDay) return isEndAfterStart ? 'A day can’t be longer than 24 hours' : null
  return isEndAfterStart ? null : 'End must be after start'
}
