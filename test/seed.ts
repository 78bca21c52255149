import type { KeyValueStorage } from '@/services/Services'
import { writeDrawing } from '@/store/drawingRecord'
import { writeSettings } from '@/store/settingsRecord'
import type { AccessStatus, CalendarRef, EventRef } from '@/types/calendar'
import type { Drawing } from '@/types/drawing'
import type { Settings } from '@/types/settings'

/** The initial content of the calendar and of storage, in tests and in the browser preview. */
export interface Seed {
  access?: AccessStatus
  calendars: CalendarRef[]
  events: EventRef[]
  settings?: Partial<Settings>
  drawings?: Drawing[]
}

export const writeSeedToStorage = async (storage: KeyValueStorage, seed: Seed): Promise<void> => {
  if (seed.settings) await writeSettings(storage, seed.settings)
  await Promise.all((seed.drawings ?? []).map(drawing => writeDrawing(storage, drawing)))
}
