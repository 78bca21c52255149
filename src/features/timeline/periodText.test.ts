import { getPeriod } from '@/utils/period'
import {
  DEFAULT_NOW,
  DEFAULT_PERIOD_SETTINGS,
  FORMAT_OPTIONS,
  NIGHT_SHIFT_HOURS,
} from '../../../test/builders'
import { getPeriodTitle } from './periodText'

const formatTitle = (mode, date, { settings = {}, options = {} } = {}) => {
  const period = getPeriod(mode, date, { ...DEFAULT_PERIOD_SETTINGS, ...settings })
  const rangeEvents = { status: 'ready', events: Array(2500) }
  const { title, subtitle } = getPeriodTitle(period, rangeEvents, Date.parse(DEFAULT_NOW), {
    ...FORMAT_OPTIONS,
    ...options,
  })
  return `${title} | ${subtitle}`
}

test.each([
  ['day', '2027-02-10', 'Wednesday | 10 February'],
  ['day', '2028-02-29', 'Tuesday | 29 Feb 2028'],
  ['week', '2027-02-10', '8 – 14 Feb | 2027'],
  ['week', '2027-01-01', '28 Dec – 3 Jan | 2026 – 2027'],
  ['month', '2027-03-15', 'March | 2027'],
  ['year', '2027-03-15', '2027 | 2,500 events'],
])('the %s of %s is titled "%s"', (mode, date, expected) => {
  expect(formatTitle(mode, date)).toBe(expected)
})

test('a week follows a month-first date order', () => {
  expect(formatTitle('week', '2027-02-10', { options: { isMonthFirst: true } })).toBe(
    'Feb 8 – 14 | 2027',
  )
})

test('a night shift names both dates', () => {
  const settings = NIGHT_SHIFT_HOURS
  expect(formatTitle('day', '2027-02-10', { settings })).toBe('Wednesday | 10 – 11 Feb')
})
