import { addDays } from 'date-fns/addDays'
import { addMinutes } from 'date-fns/addMinutes'
import { set } from 'date-fns/set'
import type { CalendarRef, EventRef } from '@/types/calendar'
import { toDateKey } from '@/utils/dateKey'
import { createCalendar } from '../test/builders'
import type { Seed } from '../test/seed'

const CALENDARS: CalendarRef[] = [
  createCalendar('Home', { color: '#ff9500' }),
  createCalendar('Health', { color: '#30c0a0' }),
  createCalendar('Work', { color: '#2196f3', sourceName: 'Google', isGoogle: true }),
  createCalendar('Friends', { color: '#af52de', sourceName: 'Google', isGoogle: true }),
  createCalendar('Birthdays', {
    color: '#e9508f',
    sourceName: 'Other',
    allowsModifications: false,
  }),
]

type TimedTemplate = [
  title: string,
  calendarId: string,
  time: string,
  durationMinutes: number,
  location?: string,
]

const TODAY: TimedTemplate[] = [
  ['Morning run', 'health', '07:30', 45, 'Riverside park'],
  ['Standup', 'work', '09:30', 30],
  ['Design review', 'work', '11:00', 75, 'Room 4'],
  ['Lunch', 'friends', '13:00', 60],
  ['Dentist', 'health', '16:00', 60, '12 Harbour Street'],
  ['School pickup', 'home', '16:30', 45],
  ['Dinner in town', 'friends', '19:30', 120, 'The old market'],
]

/** Events of the other days: weekday (0 is Sunday), interval in weeks, and the event. */
const ROUTINE: [weekday: number, weekInterval: number, template: TimedTemplate][] = [
  [1, 1, ['Planning', 'work', '10:00', 90, 'Room 2']],
  [1, 1, ['Swim', 'health', '18:30', 60, 'City pool']],
  [2, 2, ['Interview', 'work', '11:00', 60]],
  [2, 1, ['Piano', 'home', '17:00', 45]],
  [3, 1, ['Standup', 'work', '09:30', 30]],
  [3, 3, ['Customer call', 'work', '15:00', 45]],
  [4, 2, ['Budget review', 'work', '14:00', 60]],
  [4, 1, ['Yoga', 'health', '07:30', 60]],
  [4, 4, ['Book club', 'friends', '19:30', 120, 'The library']],
  [5, 1, ['Team retro', 'work', '15:30', 60]],
  [5, 3, ['Cinema', 'friends', '20:00', 150]],
  [6, 2, ['Farmers’ market', 'home', '10:00', 90]],
  [0, 1, ['Call home', 'home', '18:00', 45]],
]

const ALL_DAY: [title: string, calendarId: string, dayOffset: number, dayCount: number][] = [
  ['Ski trip', 'friends', -24, 5],
  ['Anniversary', 'friends', 0, 1],
  ['Bin day', 'home', 0, 1],
  ['Weekend in Lisbon', 'friends', 3, 2],
  ['Mum’s birthday', 'birthdays', 12, 1],
  ['Conference', 'work', 47, 3],
  ['Half marathon', 'health', 74, 1],
  ['Moving day', 'home', 121, 1],
  ['Summer holiday', 'home', 172, 14],
  ['Wedding', 'friends', 236, 1],
  ['Team offsite', 'work', 281, 3],
]

const DAY_RANGE = 400

const createTimedEvent = (date: Date, template: TimedTemplate): EventRef => {
  const [title, calendarId, time, durationMinutes, location = null] = template
  const [hours, minutes] = time.split(':').map(Number)
  const start = set(date, { hours, minutes, seconds: 0, milliseconds: 0 })
  return {
    id: `${title}/${toDateKey(date)}`,
    calendarId,
    title,
    start: start.toISOString(),
    end: addMinutes(start, durationMinutes).toISOString(),
    allDay: false,
    location,
  }
}

const getTemplates = (date: Date, dayOffset: number): TimedTemplate[] => {
  if (dayOffset === 0) return TODAY
  const weekIndex = Math.floor(dayOffset / 7)
  return ROUTINE.filter(
    ([weekday, weekInterval]) => weekday === date.getDay() && weekIndex % weekInterval === 0,
  ).map(([, , template]) => template)
}

/** Generates a little over a year of events on each side of `today`. */
export const createSampleCalendar = (today: Date): Seed => {
  const events: EventRef[] = ALL_DAY.map(([title, calendarId, dayOffset, dayCount]) => ({
    id: title,
    calendarId,
    title,
    start: toDateKey(addDays(today, dayOffset)),
    end: toDateKey(addDays(today, dayOffset + dayCount)),
    allDay: true,
    location: null,
  }))
  for (let dayOffset = -DAY_RANGE; dayOffset <= DAY_RANGE; dayOffset++) {
    const date = addDays(today, dayOffset)
    events.push(...getTemplates(date, dayOffset).map(template => createTimedEvent(date, template)))
  }
  return { calendars: CALENDARS, events }
}
