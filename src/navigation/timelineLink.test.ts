import { parseLinkMode } from './timelineLink'

test.each([
  ['meander://timeline?mode=week', 'week'],
  ['meander://timeline/?source=widget&mode=year#top', 'year'],
  ['meander://timeline?mode=decade', undefined],
  ['meander://timeline?othermode=week', undefined],
  ['meander://settings?mode=week', undefined],
  ['meander://timeline?mode=%E0%A4', undefined],
])('%s has the mode %s', (url, expected) => {
  expect(parseLinkMode(url)).toBe(expected)
})
