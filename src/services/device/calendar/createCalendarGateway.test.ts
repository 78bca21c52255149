import {
  buildAndroidAllDayRow,
  buildCalendarRow,
  buildEventRow,
} from '../../../../test/native/calendarRowBuilders'
import { createCalendarGateway } from './createCalendarGateway'
import { androidConventions, iosConventions } from './platformConventions'

const WEEK = [new Date('2027-02-08T00:00+01:00'), new Date('2027-02-15T00:00+01:00')]

/** `device` is the state behind the native module. Like both platforms, it matches raw times. */
const setUpGateway = ({
  status = 'fullAccess',
  rows = [],
  conventions = androidConventions,
} = {}) => {
  const device = { status, statusAfterPrompt: status, isObserving: false }
  const listeners = new Set()
  const calendarModule = {
    getAuthorizationStatus: async () => device.status,
    requestFullAccess: jest.fn(async () => (device.status = device.statusAfterPrompt)),
    queryCalendars: jest.fn(async () => [buildCalendarRow()]),
    queryEvents: jest.fn(async (_calendarIds, startTime, endTime) =>
      rows.filter(row => row.startTime <= endTime && row.endTime >= startTime),
    ),
    insertEvent: async row => {
      rows.push({ ...row, eventId: '43' })
      return '43'
    },
    showEvent: jest.fn(async () => {}),
    startObserving: () => (device.isObserving = true),
    onStoreChanged: listener => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
  }
  const emitChange = () => device.isObserving && listeners.forEach(listener => listener())
  const gateway = createCalendarGateway(calendarModule, conventions, () => 'Europe/Berlin')
  return { gateway, calendarModule, device, emitChange }
}

describe('access', () => {
  test.each([
    ['fullAccess', 'full'],
    ['writeOnly', 'denied'],
    ['denied', 'denied'],
    ['restricted', 'restricted'],
    ['notDetermined', 'undetermined'],
    ['addedInALaterVersion', 'denied'],
  ])('reports %s as %s without prompting', async (status, expected) => {
    const { gateway, calendarModule } = setUpGateway({ status })
    expect(await gateway.getAccessStatus()).toBe(expected)
    expect(calendarModule.requestFullAccess).not.toHaveBeenCalled()
  })

  test('reports a dismissed prompt as denied', async () => {
    expect(await setUpGateway({ status: 'notDetermined' }).gateway.requestAccess()).toBe('denied')
  })

  test('reads events straight after a grant', async () => {
    const rows = [buildEventRow('2027-02-10T15:00', '2027-02-10T15:30')]
    const { gateway, device } = setUpGateway({
      status: 'notDetermined',
      rows,
      conventions: iosConventions,
    })
    device.statusAfterPrompt = 'fullAccess'
    expect(await gateway.requestAccess()).toBe('full')
    expect(await gateway.listEvents(['1'], ...WEEK)).toHaveLength(1)
  })

  test.each(['writeOnly', 'denied', 'notDetermined'])('queries nothing with %s', async status => {
    const { gateway, calendarModule } = setUpGateway({ status })
    expect(await gateway.listCalendars()).toEqual([])
    expect(await gateway.listEvents(['1'], ...WEEK)).toEqual([])
    expect(calendarModule.queryCalendars).not.toHaveBeenCalled()
    expect(calendarModule.queryEvents).not.toHaveBeenCalled()
  })
})

describe('listEvents', () => {
  test('queries nothing for an empty list of calendars', async () => {
    const { gateway, calendarModule } = setUpGateway()
    expect(await gateway.listEvents([], ...WEEK)).toEqual([])
    expect(calendarModule.queryEvents).not.toHaveBeenCalled()
  })

  test.each([
    ['America/Los_Angeles', '18:00', '23:00'],
    ['Pacific/Kiritimati', '00:00', '06:00'],
  ])('finds only the all-day event of the local date in %s, %s–%s', async (zone, from, to) => {
    setTimeZone(zone)
    const rows = [10, 11, 12].map(day =>
      buildAndroidAllDayRow(`2027-02-${day}`, `2027-02-${day + 1}`),
    )
    const events = await setUpGateway({ rows }).gateway.listEvents(
      ['1'],
      new Date(`2027-02-11T${from}`),
      new Date(`2027-02-11T${to}`),
    )
    expect(events.map(event => event.start)).toEqual(['2027-02-11'])
  })

  test('rejects when the query fails', async () => {
    const { gateway, calendarModule } = setUpGateway()
    calendarModule.queryEvents.mockRejectedValue(new Error('provider unavailable'))
    await expect(gateway.listEvents(['1'], ...WEEK)).rejects.toThrow('provider unavailable')
  })
})

describe('occurrence ids', () => {
  const eventId = 'A1B2:stand-up|daily/RID=1'
  const buildSeries = () =>
    ['08', '09', '10', '11', '12'].map(day =>
      buildEventRow(`2027-02-${day}T09:00`, `2027-02-${day}T09:15`, { eventId }),
    )

  test('differ between the occurrences of a series', async () => {
    const events = await setUpGateway({ rows: buildSeries() }).gateway.listEvents(['1'], ...WEEK)
    expect(new Set(events.map(event => event.id)).size).toBe(5)
  })

  test('open the chosen occurrence of a series', async () => {
    const { gateway, calendarModule } = setUpGateway({ rows: buildSeries() })
    await gateway.openEvent((await gateway.listEvents(['1'], ...WEEK))[3].id)
    expect(calendarModule.showEvent).toHaveBeenCalledWith(
      eventId,
      Date.parse('2027-02-11T09:00'),
      Date.parse('2027-02-11T09:15'),
    )
  })

  test('open an Android all-day event with its UTC times', async () => {
    const rows = [buildAndroidAllDayRow('2027-02-11', '2027-02-12')]
    const { gateway, calendarModule } = setUpGateway({ rows })
    await gateway.openEvent((await gateway.listEvents(['1'], ...WEEK))[0].id)
    expect(calendarModule.showEvent).toHaveBeenCalledWith(
      '42',
      Date.UTC(2027, 1, 11),
      Date.UTC(2027, 1, 12),
    )
  })

  test('are the same from createEvent and from listEvents', async () => {
    const { gateway } = setUpGateway()
    const id = await gateway.createEvent({
      calendarId: '1',
      title: 'Workshop',
      start: '2027-02-10',
      end: '2027-02-12',
      allDay: true,
      location: null,
      notes: null,
    })
    expect(await gateway.listEvents(['1'], ...WEEK)).toMatchObject([{ id }])
  })

  test('are validated by openEvent', async () => {
    await expect(setUpGateway().gateway.openEvent('42')).rejects.toThrow('id must have the form')
  })
})

describe('onChange', () => {
  test('does not observe before a grant', async () => {
    const { gateway, device } = setUpGateway({ status: 'writeOnly' })
    gateway.onChange(() => {})
    await gateway.requestAccess()
    expect(device.isObserving).toBe(false)
  })

  test('reports changes after a grant in the system settings', async () => {
    const { gateway, device, emitChange } = setUpGateway({ status: 'denied' })
    const listener = jest.fn()
    gateway.onChange(listener)
    device.status = 'fullAccess'
    await gateway.getAccessStatus()
    emitChange()
    expect(listener).toHaveBeenCalledTimes(1)
  })

  test('stops reporting to a removed listener', async () => {
    const { gateway, emitChange } = setUpGateway()
    const listener = jest.fn()
    const removeListener = gateway.onChange(listener)
    await gateway.requestAccess()
    removeListener()
    emitChange()
    expect(listener).not.toHaveBeenCalled()
  })
})
