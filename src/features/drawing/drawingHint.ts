import type { Period, Weekday } from '@/types/time'
import { formatTime, WEEKDAY_NAMES, type FormatOptions } from '@/utils/dateFormat'

const getWeekdayName = (time: number): string => WEEKDAY_NAMES[new Date(time).getDay() as Weekday]

/** Says what the two ends of the line stand for. */
export const getDrawingHint = ({ mode, start, end }: Period, options: FormatOptions): string => {
  switch (mode) {
    case 'day':
      return `It starts at ${formatTime(start, options)} and ends at ${formatTime(end, options)}.`
    case 'week':
      return `It runs from ${getWeekdayName(start)} to ${getWeekdayName(end - 1)}.`
    case 'month':
      return 'It runs from the 1st to the last day.'
    case 'year':
      return 'It runs from January to December.'
  }
}
