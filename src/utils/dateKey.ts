import { addDays } from 'date-fns/addDays'
import { lightFormat } from 'date-fns/lightFormat'
import type { DateKey, TimeRange } from '@/types/time'

/** Returns the local date that contains `time`. */
export const toDateKey = (time: number | Date): DateKey => lightFormat(time, 'yyyy-MM-dd')

/**
 * Returns `hour` o'clock on `date` in the local zone. `hour` may exceed 23. An hour that daylight
 * saving skips resolves to the first instant after the gap.
 */
export const parseDateKey = (date: DateKey, hour = 0): Date => {
  const [year, month, day] = date.split('-').map(Number)
  return new Date(year, month - 1, day, hour)
}

/** Returns the range from the start of `date` to the start of the next date. */
export const getDateRange = (date: DateKey): TimeRange => ({
  start: parseDateKey(date).getTime(),
  end: parseDateKey(date, 24).getTime(),
})

/** Returns noon on `date`. Daylight saving never skips noon, so date arithmetic uses it. */
export const getNoon = (date: DateKey): Date => parseDateKey(date, 12)

export const addDaysToDateKey = (date: DateKey, dayCount: number): DateKey =>
  toDateKey(addDays(getNoon(date), dayCount))
