import { NIGHT_SHIFT_HOURS } from '../../test/builders'
import { createTestStores } from '../../test/createTestStores'

const setUpTimeline = async (now: string, settings = {}) => {
  const { stores } = await createTestStores({ now, settings })
  const setClock = (time: string) => {
    jest.setSystemTime(new Date(time))
    stores.clock.getState().refreshClock()
  }
  return {
    ...stores.timeline.getState(),
    setClock,
    getDate: () => stores.timeline.getState().selectedDate,
  }
}

test('the current day follows the clock past midnight', async () => {
  const { setClock, getDate } = await setUpTimeline('2027-02-10T23:59')
  setClock('2027-02-11T00:00')
  expect(getDate()).toBe('2027-02-11')
})

test('a day that was browsed to stays at midnight', async () => {
  const { shiftPeriod, setClock, getDate } = await setUpTimeline('2027-02-10T23:59')
  shiftPeriod(5)
  setClock('2027-02-11T00:00')
  expect(getDate()).toBe('2027-02-15')
})

test('the current week follows the clock although another of its days is selected', async () => {
  const { selectDate, setClock, getDate } = await setUpTimeline('2027-02-14T23:59', {
    lastMode: 'week',
  })
  selectDate('2027-02-09')
  setClock('2027-02-15T00:00')
  expect(getDate()).toBe('2027-02-15')
})

test('paging back to the current month selects today', async () => {
  const { shiftPeriod, getDate } = await setUpTimeline('2027-01-31T12:00', { lastMode: 'month' })
  shiftPeriod(1)
  shiftPeriod(-1)
  expect(getDate()).toBe('2027-01-31')
})

test('a night shift stays on screen past midnight', async () => {
  const { setClock, getDate } = await setUpTimeline('2027-02-10T23:59', NIGHT_SHIFT_HOURS)
  setClock('2027-02-11T02:00')
  expect(getDate()).toBe('2027-02-10')
})

test('Week mode shows the calendar week during the early hours of a night shift', async () => {
  const { showToday, getDate } = await setUpTimeline('2027-02-15T02:00', NIGHT_SHIFT_HOURS)
  showToday('week')
  expect(getDate()).toBe('2027-02-15')
})
