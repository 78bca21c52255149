import type { Mode } from '@/types/mode'
import type { PeriodSettings } from '@/types/settings'
import { getPeriod } from '@/utils/period'
import { HOUR_MS } from '@/utils/timeRange'
import { FORMAT_OPTIONS } from '../../../../../test/builders'
import { getScaleSteps } from './scaleSteps'

const SETTINGS: PeriodSettings = {
  dayStartHour: 7,
  dayEndHour: 23,
  endsNextDay: false,
  weekStart: 1,
}
const LONG_LINE = 100

const getSteps = (
  mode: Mode,
  date: string,
  settings: Partial<PeriodSettings> = {},
  length = LONG_LINE,
  options = FORMAT_OPTIONS,
) => getScaleSteps(getPeriod(mode, date, { ...SETTINGS, ...settings }), length, options)
const getTexts = (...parameters: Parameters<typeof getSteps>) =>
  getSteps(...parameters)
    .map(step => step.text)
    .join(', ')

describe('getScaleSteps', () => {
  it.each<[Mode, string]>([
    ['day', '9, 12, 15, 18, 21'],
    ['week', 'Mon, Tue, Wed, Thu, Fri, Sat, Sun'],
    ['month', '1 Feb, 8 Feb, 15 Feb, 22 Feb'],
    ['year', 'Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec'],
  ])('marks a %s', (mode, expected) => {
    expect(getTexts(mode, '2027-02-10')).toBe(expected)
  })

  it('thins the marks on a short line', () => {
    expect(getTexts('year', '2027-02-10', {}, 20)).toBe('Jan, Apr, Jul, Oct')
  })

  it('follows the 12-hour clock', () => {
    const options = { ...FORMAT_OPTIONS, uses24HourClock: false }
    expect(getTexts('day', '2027-02-10', {}, LONG_LINE, options)).toBe(
      '9 AM, 12 PM, 3 PM, 6 PM, 9 PM',
    )
  })

  it('continues past midnight in a night shift', () => {
    expect(
      getTexts('day', '2027-02-10', { dayStartHour: 21, dayEndHour: 6, endsNextDay: true }),
    ).toBe('22, 0, 2, 4')
  })

  it('leaves out the hour that daylight saving skips', () => {
    expect(getTexts('day', '2027-03-28', { dayStartHour: 0, dayEndHour: 5 })).toBe('0, 1, 3, 4')
  })

  it('marks wall-clock hours when daylight saving repeats one', () => {
    const steps = getSteps('day', '2027-10-31', { dayStartHour: 0, dayEndHour: 5 })
    expect(steps.map(step => (step.time - steps[0].time) / HOUR_MS)).toEqual([0, 1, 2, 4, 5])
  })
})
