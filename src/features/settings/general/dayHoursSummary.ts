import type { DayHours } from '@/types/settings'
import { formatClockTime, type FormatOptions, formatTwelveHour } from '@/utils/dateFormat'
import { formatCount } from '@/utils/text'

export const HOURS_PER_DAY = 24

export interface HourSpan {
  startHour: number
  endHour: number
}

/** Returns the wall-clock hours that valid `hours` cover, split at midnight. */
export const getHourSpans = ({ dayStartHour, dayEndHour, endsNextDay }: DayHours): HourSpan[] =>
  endsNextDay
    ? [
        { startHour: dayStartHour, endHour: HOURS_PER_DAY },
        { startHour: 0, endHour: dayEndHour },
      ]
    : [{ startHour: dayStartHour, endHour: dayEndHour }]

/** Returns "07:00" or "7 AM". */
export const formatHour = (hour: number, options: FormatOptions): string =>
  options.uses24HourClock ? formatClockTime(hour, 0, options) : formatTwelveHour(hour)

export const formatHourRange = (hours: DayHours, options: FormatOptions): string =>
  `${formatHour(hours.dayStartHour, options)} – ${formatHour(hours.dayEndHour, options)}`

export const describeDayLength = (hours: DayHours): string => {
  const hourCount = getHourSpans(hours).reduce(
    (sum, { startHour, endHour }) => sum + endHour - startHour,
    0,
  )
  const suffix = hours.endsNextDay ? ', overnight' : ''
  return `Covers ${formatCount(hourCount, 'hour')}${suffix}`
}
