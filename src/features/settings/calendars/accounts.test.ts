import { createCalendar } from '../../../../test/builders'
import { filterAccounts, groupByAccount } from './accounts'

const accounts = groupByAccount([
  createCalendar('Team 10', { sourceName: 'Office' }),
  createCalendar('Fêtes'),
  createCalendar('team 2', { sourceName: 'Office' }),
  createCalendar('家族 (共有)'),
])

const getMatchingTitles = query =>
  filterAccounts(accounts, query).flatMap(({ calendars }) => calendars.map(({ title }) => title))

test('accounts are sorted by name, ignoring case', () => {
  expect(accounts.map(account => account.name)).toEqual(['iCloud', 'Office'])
})

test('numbers in titles are sorted by value', () => {
  expect(accounts[1].calendars.map(calendar => calendar.title)).toEqual(['team 2', 'Team 10'])
})

test.each([
  ['ignores case and accents', 'FETES', ['Fêtes']],
  ['matches the account name', 'office', ['team 2', 'Team 10']],
  ['matches words in any order', ' 10  office ', ['Team 10']],
  ['matches non-Latin text', '家族', ['家族 (共有)']],
  ['treats punctuation as text', '(', ['家族 (共有)']],
  ['keeps everything for a blank query', ' ', ['Fêtes', '家族 (共有)', 'team 2', 'Team 10']],
])('search %s', (_description, query, expectedTitles) => {
  expect(getMatchingTitles(query)).toEqual(expectedTitles)
})

test('search omits accounts without a match', () => {
  expect(filterAccounts(accounts, 'team').map(account => account.name)).toEqual(['Office'])
})
