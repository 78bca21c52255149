import { AccessibilityInfo, Alert } from 'react-native'
import { createSystemGateway } from './createSystemGateway'

let mockDevice

jest.mock('react-native-localize', () => ({
  getTimeZone: () => mockDevice.timeZone,
  getLocales: () => [{ languageCode: mockDevice.language }],
  getCountry: () => mockDevice.country,
}))
jest.mock('@/specs/NativeMeanderSystem', () => ({
  getFirstWeekday: () => mockDevice.firstWeekday,
  uses24HourClock: () => mockDevice.uses24HourClock,
}))

beforeEach(() => {
  mockDevice = {
    timeZone: 'America/New_York',
    uses24HourClock: false,
    language: 'en',
    country: 'US',
    firstWeekday: 1,
  }
})

test('reads the regional settings afresh on each call', () => {
  const system = createSystemGateway()
  system.getRegionalSettings()
  Object.assign(mockDevice, { timeZone: 'Africa/Cairo', uses24HourClock: true, firstWeekday: 7 })
  expect(system.getRegionalSettings()).toEqual({
    timeZone: 'Africa/Cairo',
    uses24HourClock: true,
    isMonthFirst: true,
    firstWeekday: 6,
  })
})

test.each([
  ['en', 'US', true],
  ['en', 'CA', true],
  ['ja', 'JP', true],
  ['hu', 'HU', true],
  ['en', 'GB', false],
  ['en', 'DE', false],
  ['sv', 'SE', false],
  ['he', 'IL', false],
  ['ar', 'EG', false],
  ['fa', 'IR', false],
  ['es', 'UN', false],
])('%s-%s puts the month first: %s', (language, country, expected) => {
  Object.assign(mockDevice, { language, country })
  expect(createSystemGateway().getRegionalSettings().isMonthFirst).toBe(expected)
})

test('the time zone becomes stale when the device changes zone', () => {
  const system = createSystemGateway()
  expect(system.isTimeZoneStale()).toBe(false)
  mockDevice.timeZone = 'Asia/Tokyo'
  expect(system.isTimeZoneStale()).toBe(true)
})

test.each([
  ['Discard', true],
  ['Keep editing', false],
  ['outside the alert', false],
])('confirm resolves after a tap on %s with %s', async (label, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons, options) => {
    const handleTap = buttons.find(button => button.text === label)?.onPress ?? options.onDismiss
    handleTap()
  })
  const isConfirmed = await createSystemGateway().confirm({
    title: 'Discard this event?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  })
  expect(isConfirmed).toBe(expected)
})

test.each([
  ['a mounted', true, 1],
  ['an unmounted', false, 0],
])('moveAccessibilityFocus handles %s view after a delay', (_name, isConnected, expectedCount) => {
  jest.useFakeTimers()
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent')
  createSystemGateway().moveAccessibilityFocus({ isConnected })
  expect(sendEvent).not.toHaveBeenCalled()
  jest.runAllTimers()
  expect(sendEvent).toHaveBeenCalledTimes(expectedCount)
})
