import { createElement } from 'react'
import { View } from 'react-native'
import { createRestartScheduler } from '@/services/createRestartScheduler'
import type { DatePickerProps } from '@/services/Services'
import type { RegionalSettings } from '@/types/time'
import { createDefaultSeed } from './createDefaultSeed'
import { FakeCalendarGateway } from './FakeCalendarGateway'
import { FakeStorage } from './FakeStorage'
import { writeSeedToStorage, type Seed } from './seed'

export interface TestServiceOptions extends Partial<Seed> {
  platform?: 'ios' | 'android'
  regional?: Partial<RegionalSettings>
}

/** Tests pick a value with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
const DatePicker = (props: DatePickerProps) =>
  createElement(View, { testID: 'date-picker', ...props })

/** Returns fake services that hold `createDefaultSeed(options)`. */
export const createTestServices = async (options: TestServiceOptions = {}) => {
  const seed = createDefaultSeed(options)
  const storage = new FakeStorage()
  await writeSeedToStorage(storage, seed)
  const reloadJavaScript = jest.fn()
  return {
    reloadJavaScript,
    calendar: new FakeCalendarGateway(seed),
    storage,
    widgets: { writeRecord: jest.fn().mockResolvedValue(undefined) },
    system: {
      platform: options.platform ?? 'ios',
      getRegionalSettings: jest.fn(() => ({
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        uses24HourClock: true,
        isMonthFirst: false,
        firstWeekday: 1 as const,
        ...options.regional,
      })),
      isTimeZoneStale: jest.fn(() => false),
      ...createRestartScheduler(reloadJavaScript),
      openSettings: jest.fn().mockResolvedValue(undefined),
      moveAccessibilityFocus: jest.fn(),
      confirm: jest.fn().mockResolvedValue(true),
    },
    DatePicker,
  }
}
