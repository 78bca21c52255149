import type { Period } from '@/types/time'
import { type FormatOptions, formatTime, getWeekdayName } from '@/utils/dateFormat'

/** Says what the two ends of the line stand for. */
export const getDrawingHint = ({ mode, start, end }: Period, options: FormatOptions): string => {
  switch (mode) {
    case 'day':
      return `It runs from ${formatTime(start, options)} to ${formatTime(end, options)}.`
    case 'week':
      return `It runs from ${getWeekdayName(start)} to ${getWeekdayName(end - 1)}.`
    case 'month':
      return 'It runs from the 1st to the last day.'
    case 'year':
      return 'It runs from January to December.'
  }
}
