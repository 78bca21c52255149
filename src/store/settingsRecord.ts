import * as v from 'valibot'
import type { KeyValueStorage } from '@/services/Services'
import { MODES } from '@/types/mode'
import type { Settings } from '@/types/settings'
import type { Weekday } from '@/types/time'
import { SELECT_ALL_CALENDARS } from '@/utils/calendarSelection'
import { DEFAULT_DAY_HOURS, getDayHoursError } from '@/utils/dayHours'
import { readRecord, writeRecord } from './storedRecord'

const SETTINGS_KEY = 'meander.settings'

const createHourSchema = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max))

const fieldSchemas: { [Field in keyof Settings]: v.GenericSchema<Settings[Field]> } = {
  selectedCalendarIds: v.array(v.string()),
  selectedCalendarIdentities: v.array(
    v.object({ id: v.string(), title: v.string(), sourceName: v.string() }),
  ),
  dayStartHour: createHourSchema(0, 23),
  dayEndHour: createHourSchema(1, 24),
  endsNextDay: v.boolean(),
  weekStart: v.picklist([0, 1, 2, 3, 4, 5, 6]),
  hideDuplicates: v.boolean(),
  lastCalendarId: v.nullable(v.string()),
  lastMode: v.picklist(MODES),
  onboarded: v.boolean(),
}

/** Only fields that the user has set are stored, so the other ones follow their defaults. */
export type StoredSettings = Partial<Settings>

export const applyDefaults = (stored: StoredSettings, firstWeekday: Weekday): Settings => {
  const settings = {
    ...SELECT_ALL_CALENDARS,
    ...DEFAULT_DAY_HOURS,
    weekStart: firstWeekday,
    hideDuplicates: false,
    lastCalendarId: null,
    lastMode: 'day' as const,
    onboarded: false,
    ...stored,
  }
  return getDayHoursError(settings) ? { ...settings, ...DEFAULT_DAY_HOURS } : settings
}

/** Omits each invalid field and keeps the others. */
export const readSettings = async (storage: KeyValueStorage): Promise<StoredSettings> => {
  const record = await readRecord(storage, SETTINGS_KEY)
  if (!v.is(v.record(v.string(), v.unknown()), record)) return {}
  const validFields = Object.entries(fieldSchemas).filter(([field, schema]) =>
    v.is(schema, record[field]),
  )
  return Object.fromEntries(validFields.map(([field]) => [field, record[field]]))
}

export const writeSettings = (storage: KeyValueStorage, settings: StoredSettings): Promise<void> =>
  writeRecord(storage, SETTINGS_KEY, settings)
