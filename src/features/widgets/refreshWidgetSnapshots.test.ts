import { writeSettings } from '@/store/settingsRecord'
import { MODES } from '@/types/mode'
import { createDrawing, createEvent, DEFAULT_NOW } from '../../../test/builders'
import { createTestServices } from '../../../test/createTestServices'
import {
  getSnapshotAt,
  getTitles,
  getWrittenRecord,
  getWrittenTitles,
} from '../../../test/fixtures/widgets/writtenRecords'
import { refreshWidgetSnapshots } from './refreshWidgetSnapshots'

const EVENTS = [
  createEvent('Dentist', '10:00', '11:00'),
  createEvent('Review', '14:00', '15:00', { calendarId: 'work' }),
]

const getWrittenText = services =>
  JSON.stringify(MODES.map(mode => getWrittenRecord(services, mode)))

/** Returns services whose records are already written, with the write calls cleared. */
const createRefreshedServices = async () => {
  const services = await createTestServices({ events: EVENTS })
  await refreshWidgetSnapshots(services)
  services.widgets.writeRecord.mockClear()
  return services
}

beforeEach(() => jest.useFakeTimers({ now: new Date(DEFAULT_NOW) }))
afterEach(() => jest.useRealTimers())

test('writes a record for each of the four modes', async () => {
  const services = await createTestServices({ events: EVENTS })
  await refreshWidgetSnapshots(services)
  for (const mode of MODES) expect(getWrittenTitles(services, mode)).toEqual(['Dentist', 'Review'])
})

test('a Year widget names events that are months away', async () => {
  const services = await createTestServices({
    events: [createEvent('Wedding', '2027-11-20', '2027-11-21')],
  })
  await refreshWidgetSnapshots(services)
  expect(getWrittenTitles(services, 'year')).toEqual(['Wedding'])
})

test('an event that spans several reads appears once', async () => {
  const services = await createTestServices({
    events: [createEvent('Term', '2027-01-04', '2027-04-01')],
  })
  await refreshWidgetSnapshots(services)
  expect(getWrittenTitles(services, 'year')).toEqual(['Term'])
})

test('writes nothing when nothing changed', async () => {
  const services = await createRefreshedServices()
  jest.setSystemTime(new Date('2027-02-10T18:00'))
  await refreshWidgetSnapshots(services)
  expect(services.widgets.writeRecord).not.toHaveBeenCalled()
})

test('extends the records on the next day', async () => {
  const services = await createRefreshedServices()
  jest.setSystemTime(new Date('2027-02-11T09:00'))
  await refreshWidgetSnapshots(services)
  expect(getWrittenRecord(services).snapshots.at(-1).validUntil).toBe('2027-02-25T23:00:00Z')
})

test.each(['storage', 'calendar'])('writes nothing when the %s read fails', async service => {
  const services = await createTestServices({ events: EVENTS })
  services[service].failsReads = true
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  expect(services.widgets.writeRecord).not.toHaveBeenCalled()
})

test('a failed read keeps the stored records', async () => {
  const services = await createRefreshedServices()
  services.calendar.failsReads = true
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  expect(services.widgets.writeRecord).not.toHaveBeenCalled()
})

test('revoked access removes every title without a calendar read', async () => {
  const services = await createRefreshedServices()
  services.calendar.access = 'denied'
  services.calendar.failsReads = true
  await refreshWidgetSnapshots(services)
  expect(services.widgets.writeRecord).toHaveBeenCalledTimes(4)
  expect(getWrittenText(services)).not.toMatch(/Dentist|Review/)
})

test('a deselected calendar loses its titles although the next read fails', async () => {
  const services = await createRefreshedServices()
  await writeSettings(services.storage, { selectedCalendarIds: ['home'] })
  services.calendar.failsReads = true
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  for (const mode of MODES) expect(getWrittenTitles(services, mode)).toEqual(['Dentist'])
})

test('deselecting a calendar before any read has succeeded expires the records', async () => {
  const services = await createTestServices({ events: EVENTS })
  services.calendar.failsReads = true
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  await writeSettings(services.storage, { selectedCalendarIds: ['home'] })
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  expect(MODES.map(mode => getWrittenRecord(services, mode).snapshots)).toEqual([[], [], [], []])
})

test('a failed write does not stop the other modes, and only it is repeated', async () => {
  const services = await createTestServices({ events: EVENTS })
  services.widgets.writeRecord.mockRejectedValueOnce(new Error('disk full'))
  await expect(refreshWidgetSnapshots(services)).rejects.toThrow()
  await refreshWidgetSnapshots(services)
  const writtenModes = services.widgets.writeRecord.mock.calls.map(([record]) => record.mode)
  expect(writtenModes).toEqual([...MODES, 'day'])
})

test('a slow older read never overwrites a newer one', async () => {
  const services = await createTestServices({ events: EVENTS })
  services.calendar.delayMs = 1000
  const olderRefresh = refreshWidgetSnapshots(services)
  await jest.advanceTimersByTimeAsync(1)
  services.calendar.delayMs = 0
  services.calendar.events = [createEvent('Moved', '12:00', '13:00')]
  await refreshWidgetSnapshots(services)
  await jest.runAllTimersAsync()
  await olderRefresh
  expect(services.widgets.writeRecord).toHaveBeenCalledTimes(4)
  expect(getWrittenTitles(services)).toEqual(['Moved'])
})

test('a slow older write lands before a newer one starts', async () => {
  const services = await createTestServices({ events: EVENTS, drawings: [createDrawing('day')] })
  let storedRecord
  const delays = [1000]
  services.widgets.writeRecord.mockImplementation(async record => {
    await new Promise(resolve => setTimeout(resolve, delays.shift() ?? 0))
    if (record.mode === 'day') storedRecord = record
  })
  const olderRefresh = refreshWidgetSnapshots(services)
  await jest.advanceTimersByTimeAsync(1)
  services.calendar.access = 'denied'
  const newerRefresh = refreshWidgetSnapshots(services)
  await jest.runAllTimersAsync()
  await Promise.all([olderRefresh, newerRefresh])
  expect(getTitles(getSnapshotAt(storedRecord))).toEqual([])
})
