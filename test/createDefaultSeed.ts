import { MODES } from '@/types/mode'
import { createDrawing, HOME_CALENDAR, WORK_CALENDAR } from './builders'
import type { Seed } from './seed'

/** An onboarded user with two empty calendars and a horizontal line in every mode. */
export const createDefaultSeed = <Overrides extends Partial<Seed>>(overrides: Overrides) => ({
  calendars: [HOME_CALENDAR, WORK_CALENDAR],
  events: [],
  drawings: MODES.map(mode => createDrawing(mode)),
  ...overrides,
  settings: { onboarded: true, ...overrides.settings },
})
