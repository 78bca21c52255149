import { describeDayLength, getHourSpans } from './dayHoursSummary'

test('overnight hours are split at midnight', () => {
  expect(getHourSpans({ dayStartHour: 18, dayEndHour: 8, endsNextDay: true })).toEqual([
    { startHour: 18, endHour: 24 },
    { startHour: 0, endHour: 8 },
  ])
})

test.each([
  [7, 23, false, '16 hours'],
  [23, 24, false, '1 hour'],
  [18, 8, true, '14 hours, overnight'],
  [6, 6, true, '24 hours, overnight'],
])('hours %i to %i with endsNextDay %s cover %s', (dayStartHour, dayEndHour, endsNextDay, text) => {
  expect(describeDayLength({ dayStartHour, dayEndHour, endsNextDay })).toBe(`Covers ${text}`)
})
