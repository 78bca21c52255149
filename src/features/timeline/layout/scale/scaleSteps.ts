import { format } from 'date-fns/format'
import type { Mode } from '@/types/mode'
import type { Period } from '@/types/time'
import {
  formatDate,
  type FormatOptions,
  formatTwelveHour,
  getShortWeekdayName,
} from '@/utils/dateFormat'
import { HOUR_MS } from '@/utils/timeRange'

export interface ScaleStep {
  time: number
  text: string
}

interface ScaleUnit {
  /** Candidate distances between marks, in units, shortest first. */
  strides: readonly number[]
  /** The usual number of units in a period; Day mode counts its own hours. */
  getCount: (period: Period) => number
  maxMarkCount: number
  /** The least length of line per mark, in multiples of the font size. */
  minSpacing: number
  /** Returns the local time of unit `index`, counted from the start of the period. */
  getDate: (start: Date, index: number) => Date
  /** Returns the number that a stride must divide for unit `index` to be marked. */
  getOrdinal: (start: Date, index: number) => number
  formatText: (date: Date, options: FormatOptions) => string
}

const getDayAfter = (start: Date, dayCount: number): Date =>
  new Date(start.getFullYear(), start.getMonth(), start.getDate() + dayCount)

const formatHour = (hour: number, options: FormatOptions): string =>
  options.uses24HourClock ? String(hour) : formatTwelveHour(hour)

const SCALE_UNITS: Record<Mode, ScaleUnit> = {
  day: {
    strides: [1, 2, 3, 4, 6, 12],
    getCount: period => Math.round((period.end - period.start) / HOUR_MS),
    maxMarkCount: 7,
    minSpacing: 4.4,
    getDate: (start, index) =>
      new Date(start.getFullYear(), start.getMonth(), start.getDate(), start.getHours() + index),
    getOrdinal: (start, index) => start.getHours() + index,
    formatText: (date, options) => formatHour(date.getHours(), options),
  },
  week: {
    strides: [1, 2, 3],
    getCount: () => 7,
    maxMarkCount: 7,
    minSpacing: 3,
    getDate: getDayAfter,
    getOrdinal: (_, index) => index,
    formatText: getShortWeekdayName,
  },
  month: {
    strides: [7, 14],
    getCount: () => 30,
    maxMarkCount: 5,
    minSpacing: 4.4,
    getDate: getDayAfter,
    getOrdinal: (_, index) => index,
    formatText: (date, options) => formatDate(date, 'shortDayMonth', options),
  },
  year: {
    strides: [1, 2, 3, 6],
    getCount: () => 12,
    maxMarkCount: 12,
    minSpacing: 4.4,
    getDate: (start, index) => new Date(start.getFullYear(), index),
    getOrdinal: (_, index) => index,
    formatText: date => format(date, 'MMM'),
  },
}

/** Returns the times to mark in `period`, thinned to fit a line of `lengthInEms` font sizes. */
export const getScaleSteps = (
  period: Period,
  lengthInEms: number,
  options: FormatOptions,
): ScaleStep[] => {
  const unit = SCALE_UNITS[period.mode]
  const maxMarkCount = Math.min(unit.maxMarkCount, lengthInEms / unit.minSpacing)
  const stride = unit.strides.find(candidate => unit.getCount(period) / candidate <= maxMarkCount)
  if (stride === undefined) return []

  const start = new Date(period.start)
  const steps: ScaleStep[] = []
  let index = (stride - (unit.getOrdinal(start, 0) % stride)) % stride
  for (; ; index += stride) {
    const date = unit.getDate(start, index)
    const time = date.getTime()
    if (time >= period.end) return steps
    // An hour that daylight saving skips resolves to the next one, which may be marked too.
    if (time !== steps[steps.length - 1]?.time) {
      steps.push({ time, text: unit.formatText(date, options) })
    }
  }
}
