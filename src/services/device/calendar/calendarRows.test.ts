import { DEFAULT_CALENDAR_COLOR } from '@/theme/colors'
import { buildCalendarRow } from '../../../../test/native/calendarRowBuilders'
import { toCalendarRefs } from './calendarRows'

const convertRow = overrides => toCalendarRefs([buildCalendarRow(overrides)])[0]

test('converts an iOS row', () => {
  expect(convertRow({ isWritable: false })).toEqual({
    id: '1',
    title: 'Work',
    color: '#0074b0',
    sourceName: 'iCloud',
    allowsModifications: false,
    isSyncDisabled: false,
    isGoogle: false,
  })
})

test.each([
  ['a negative Android ARGB value', -16_548_891, '#037be5'],
  ['an unsigned ARGB value', 0xff039be5, '#039be5'],
  ['black', 0, '#000000'],
  ['opaque Android black', -16_777_216, '#000000'],
  ['opaque Android white', -1, '#ffffff'],
  ['null', null, DEFAULT_CALENDAR_COLOR],
  ['a missing column', undefined, DEFAULT_CALENDAR_COLOR],
  ['NaN', NaN, DEFAULT_CALENDAR_COLOR],
])('converts the colour from %s', (_name, color, expected) => {
  expect(convertRow({ color }).color).toBe(expected)
})

test('lists a calendar that is not synced, and marks it', () => {
  expect(convertRow({ isSynced: false }).isSyncDisabled).toBe(true)
})

test('marks the calendars of a Google account', () => {
  expect(convertRow({ accountType: 'com.google' }).isGoogle).toBe(true)
})

test('names a calendar without a title or an account', () => {
  expect(convertRow({ title: ' ', accountName: null })).toMatchObject({
    title: 'Untitled',
    sourceName: 'Other',
  })
})

test('skips malformed rows and keeps the others', () => {
  const rows = [null, buildCalendarRow({ id: null }), buildCalendarRow({ id: '7' })]
  expect(toCalendarRefs(rows).map(calendar => calendar.id)).toEqual(['7'])
})
