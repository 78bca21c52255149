import type { CalendarRef } from '@/types/calendar'
import { createCalendar } from './builders'

const COLORS = ['#ff9500', '#30c0a0', '#2196f3', '#af52de', '#e9508f', '#8e8e93', '#ffcc00']
const ACCOUNTS = ['Company', 'Google', 'iCloud']

/** Creates "Project 1" to "Project `count`", assigned to three accounts in turn. */
export const createManyCalendars = (count: number): CalendarRef[] =>
  Array.from({ length: count }, (_, index) =>
    createCalendar(`Project ${index + 1}`, {
      color: COLORS[index % COLORS.length],
      sourceName: ACCOUNTS[index % ACCOUNTS.length],
    }),
  )
