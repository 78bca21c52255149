import { getPeriod } from '@/utils/period'
import { createTimelineEvent, DEFAULT_PERIOD_SETTINGS } from '../../../test/builders'
import { getNowAndNext } from './nowAndNext'

const NOW = Date.parse('2027-02-10T14:20+01:00')
const dentist = createTimelineEvent('Dentist', '16:00', '17:00')
const lunch = createTimelineEvent('Lunch', '13:00', '14:00')

const getCardText = (events, { status = 'ready', date = '2027-02-10' } = {}) => {
  const { caption, title } = getNowAndNext(
    getPeriod('day', date, DEFAULT_PERIOD_SETTINGS),
    { status, events },
    NOW,
  )
  return `${caption} | ${title}`
}

test('counts down to the next event', () => {
  expect(getCardText([lunch, dentist])).toBe('Next · in 1 h 40 min | Dentist')
})

test('shows the remaining time of a running event', () => {
  expect(getCardText([createTimelineEvent('Review', '14:00', '15:00'), dentist])).toBe(
    'Now · 40 min left | Review',
  )
})

test('prefers the meeting inside a longer block', () => {
  const events = [
    createTimelineEvent('Office', '09:00', '17:00'),
    createTimelineEvent('Call', '14:15', '14:30'),
  ]
  expect(getCardText(events)).toBe('Now · 10 min left | Call')
})

test('shows the next event that starts inside a running shift', () => {
  const events = [createTimelineEvent('Shift', '09:00', '21:00'), dentist]
  expect(getCardText(events)).toBe('Next · in 1 h 40 min | Dentist')
})

test('shows a running shift once nothing else starts inside it', () => {
  const events = [createTimelineEvent('Shift', '07:00', '15:00'), lunch, dentist]
  expect(getCardText(events)).toBe('Now · 40 min left | Shift')
})

test('says that the day is done', () => {
  expect(getCardText([lunch])).toBe('Today | Done for the day')
})

test('does not call the day done after a failed read', () => {
  expect(getCardText([lunch], { status: 'failed' })).toBe('Today | 1 event')
})

test('counts the events of another period', () => {
  expect(getCardText([lunch, dentist], { date: '2027-02-09' })).toBe('Past day | 2 events')
})

test.each([
  ['ready', 'Nothing planned'],
  ['loading', 'Loading…'],
  ['failed', 'Couldn’t load'],
  ['noAccess', 'No access'],
])('an empty period with status %s reads "%s"', (status, expected) => {
  expect(getCardText([], { status })).toBe(`Today | ${expected}`)
})
