import type { CalendarRef } from '@/types/calendar'

export interface Account {
  name: string
  calendars: CalendarRef[]
}

const COMBINING_MARKS = /[\u0300-\u036f]/g

/** Sorts accounts and calendars by name, since neither system guarantees a stable order. */
export const groupByAccount = (calendars: readonly CalendarRef[]): Account[] => {
  const collator = new Intl.Collator(undefined, { numeric: true })
  const calendarsByAccount = new Map<string, CalendarRef[]>()
  for (const calendar of [...calendars].sort((a, b) => collator.compare(a.title, b.title))) {
    const { sourceName } = calendar
    calendarsByAccount.set(sourceName, [...(calendarsByAccount.get(sourceName) ?? []), calendar])
  }
  return [...calendarsByAccount]
    .map(([name, accountCalendars]) => ({ name, calendars: accountCalendars }))
    .sort((a, b) => collator.compare(a.name, b.name))
}

const normalizeText = (text: string): string =>
  text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase()

/** Keeps the calendars whose title or account has each word of `query`, ignoring case and accents. */
export const filterAccounts = (accounts: readonly Account[], query: string): Account[] => {
  const words = normalizeText(query).split(/\s+/)
  const matchesQuery = ({ title, sourceName }: CalendarRef) => {
    const text = normalizeText(`${title} ${sourceName}`)
    return words.every(word => text.includes(word))
  }
  return accounts
    .map(({ name, calendars }) => ({ name, calendars: calendars.filter(matchesQuery) }))
    .filter(account => account.calendars.length > 0)
}
