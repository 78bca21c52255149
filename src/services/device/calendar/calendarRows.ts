import type { CalendarRow } from '@/specs/NativeMeanderCalendar'
import { DEFAULT_CALENDAR_COLOR } from '@/theme/colors'
import type { CalendarRef } from '@/types/calendar'
import { MISSING_TITLE } from '@/utils/text'
import { isIdentifier, readText } from './rowFields'

const GOOGLE_ACCOUNT_TYPE = 'com.google'
const MISSING_ACCOUNT_NAME = 'Other'
const RGB_VALUE_COUNT = 2 ** 24

/** Keeps the low 24 bits of `color`, which is negative when Android's alpha sets the sign bit. */
const toHexColor = (color: number | null): string => {
  if (color === null || !Number.isInteger(color)) return DEFAULT_CALENDAR_COLOR
  const rgb = ((color % RGB_VALUE_COUNT) + RGB_VALUE_COUNT) % RGB_VALUE_COUNT
  return `#${rgb.toString(16).padStart(6, '0')}`
}

const toCalendarRef = (row: CalendarRow): CalendarRef => ({
  id: row.id,
  title: readText(row.title) ?? MISSING_TITLE,
  color: toHexColor(row.color),
  sourceName: readText(row.accountName) ?? MISSING_ACCOUNT_NAME,
  allowsModifications: row.isWritable === true,
  isSyncDisabled: row.isSynced === false,
  isGoogle: row.accountType === GOOGLE_ACCOUNT_TYPE,
})

/** Skips rows without an id. */
export const toCalendarRefs = (rows: CalendarRow[]): CalendarRef[] =>
  rows.filter(row => isIdentifier(row?.id)).map(toCalendarRef)
