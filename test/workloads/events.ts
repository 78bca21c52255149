import type { TimelineEvent } from '@/types/calendar'
import type { Mode } from '@/types/mode'
import type { Period } from '@/types/time'
import { getPeriod } from '@/utils/period'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/timeRange'
import { DEFAULT_PERIOD_SETTINGS } from '../builders'
import { createRandom, pickItem, type Random } from './random'

/** 5–40 characters. */
const TITLES = [
  'Lunch',
  'Physio',
  'Dentist',
  'Haircut',
  'Standup',
  'Pay rent',
  'All hands',
  'Book club',
  'Call home',
  'Focus time',
  'Team retro',
  'Yoga class',
  'Car service',
  'Grocery run',
  'Morning run',
  'Movie night',
  'Piano lesson',
  'Vet: Biscuit',
  'Design review',
  'School pickup',
  'Swim practice',
  'Coffee catch-up',
  'Sprint planning',
  'Budget review Q3',
  'Roadmap workshop',
  'Weekly one-to-one',
  'Weekly product sync',
  'Pick up dry cleaning',
  'School birthday party',
  'Dinner in the old town',
  'Flight to Lisbon TP 1351',
  'Parent-teacher conference',
  'Interview: senior iOS engineer',
  'Customer call: Northwind renewal',
  'Quarterly business review with the board',
]

const ALL_DAY_TITLES = [
  'Lisbon',
  'Wedding',
  'Ski trip',
  'Moving house',
  'Team offsite',
  'Half marathon',
  'Music festival',
  'Summer holiday',
  'Grandparents visit',
  'Developer conference',
]

const COLORS = ['#1e96f0', '#1e96f0', '#1e96f0', '#af52de', '#30c0a0', '#ff9500']
const DURATIONS_IN_MINUTES = [15, 30, 30, 45, 60, 60, 60, 90, 120]
const ALL_DAY_COUNTS = { day: 0, week: 1, month: 2, year: 10 }

/** Returns the period of `mode` around 10 February 2027, with the default hours. */
export const getWorkloadPeriod = (mode: Mode): Period =>
  getPeriod(mode, '2027-02-10', DEFAULT_PERIOD_SETTINGS)

export const createWorkloadEvent = (
  fields: Partial<TimelineEvent> & Pick<TimelineEvent, 'id' | 'start' | 'end'>,
): TimelineEvent => ({
  calendarId: 'calendar',
  title: 'Dentist',
  allDay: false,
  location: null,
  color: COLORS[0],
  ...fields,
})

const pickDayStart = (random: Random, period: Period): number => {
  const dayCount = Math.round((period.extent.end - period.extent.start) / DAY_MS)
  const date = new Date(period.extent.start)
  return date.setDate(date.getDate() + Math.floor(random() * dayCount))
}

/** Starts on a quarter hour between 07:00 and 21:45. */
const createTimedEvent = (random: Random, period: Period, id: string): TimelineEvent => {
  const start = pickDayStart(random, period) + (7 + Math.floor(random() * 60) / 4) * HOUR_MS
  const end = start + pickItem(random, DURATIONS_IN_MINUTES) * MINUTE_MS
  const title = pickItem(random, TITLES)
  return createWorkloadEvent({ id, start, end, title, color: pickItem(random, COLORS) })
}

const createAllDayEvent = (random: Random, period: Period, index: number): TimelineEvent => {
  const start = pickDayStart(random, period)
  const dayCount = 1 + Math.floor(random() ** 2 * (period.mode === 'year' ? 14 : 3))
  return createWorkloadEvent({
    id: `event-${index}`,
    start,
    end: start + dayCount * DAY_MS,
    title: ALL_DAY_TITLES[index],
    color: pickItem(random, COLORS),
    allDay: true,
  })
}

/** Returns `eventCount` events sorted by start: timed ones and, outside Day, a few all-day ones. */
export const generateEvents = (
  period: Period,
  eventCount: number,
  seed: number,
): TimelineEvent[] => {
  const random = createRandom(seed)
  return Array.from({ length: eventCount }, (_, index) =>
    index < ALL_DAY_COUNTS[period.mode]
      ? createAllDayEvent(random, period, index)
      : createTimedEvent(random, period, `event-${index}`),
  ).sort((first, second) => first.start - second.start)
}
