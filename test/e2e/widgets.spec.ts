import { expect, test, type Page } from '@playwright/test'
import { MODES } from '@/types/mode'
import { CIRCLE, createDrawing, createEvent, NIGHT_SHIFT_HOURS } from '../builders'
import { getButton, getTab, openPreview, openWidgetPreview } from './preview'

const EVENTS = [
  createEvent('Dentist', '10:00', '11:00'),
  createEvent('Review', '14:00', '15:00', { calendarId: 'work' }),
]

const getSnapshots = (page: Page) => page.evaluate(() => window.previewWidgetSnapshots ?? [])

/** Returns the titles in the first snapshot of each mode. */
const getCurrentTitles = async (page: Page) => {
  const snapshots = await getSnapshots(page)
  return MODES.map(mode =>
    snapshots.find(snapshot => snapshot.mode === mode)?.events.map(event => event.title),
  )
}

const expectTitlesInEveryMode = (page: Page, titles: string[]) =>
  expect.poll(() => getCurrentTitles(page)).toEqual(MODES.map(() => titles))

test('the preview exposes complete snapshots of all modes', async ({ page }) => {
  await openPreview(page, { events: EVENTS })
  await expectTitlesInEveryMode(page, ['Dentist', 'Review'])
  const [snapshot] = await getSnapshots(page)
  expect(snapshot).toMatchObject({
    version: 1,
    mode: 'day',
    periodStart: '2027-02-10T06:00:00Z',
    periodEnd: '2027-02-10T22:00:00Z',
    generatedAt: expect.stringMatching(/^2027-02-10T08:0\d:\d\dZ$/),
    points: createDrawing('day').points,
  })
  expect(snapshot.events[0]).toMatchObject({
    title: 'Dentist',
    color: '#ff9500',
    start: '2027-02-10T09:00:00Z',
    end: '2027-02-10T10:00:00Z',
  })
})

test('acceptance check 5: Calendar filter, on the widget', async ({ page }) => {
  await openPreview(page, { events: EVENTS })
  await expectTitlesInEveryMode(page, ['Dentist', 'Review'])
  await getTab(page, 'Settings').click()
  await page.getByRole('checkbox', { name: 'Work', exact: true }).click()
  await expectTitlesInEveryMode(page, ['Dentist'])
  await getButton(page, /^Widgets/).click()
  await expect(page.getByTestId('widget-medium')).toHaveText('DentistWED 10')
})

test('acceptance check 10: Widget mode', async ({ page }) => {
  const drawings = [createDrawing('day', CIRCLE), createDrawing('month')]
  await openPreview(page, { events: EVENTS, drawings })
  await openWidgetPreview(page)
  const widget = page.getByTestId('widget-medium')
  const getDrawingHeight = async () =>
    (await widget.getByTestId('widget-line').boundingBox())?.height
  await getTab(page, 'Month').click()
  await expect(widget).toContainText('FEBRUARY')
  expect(await getDrawingHeight()).toBeLessThan(10)
  await getTab(page, 'Day').click()
  await expect(widget).toContainText(/Dentist.*WED 10/)
  await expect(widget).toContainText('Review')
  expect(await getDrawingHeight()).toBeGreaterThan(80)
})

test('the widgets follow the clock', async ({ page }) => {
  await openPreview(page, { events: EVENTS })
  await openWidgetPreview(page)
  const lockScreen = page.getByTestId('widget-lockScreen')
  await expect(lockScreen).toHaveText('10:00Dentist14:00Review')
  await page.clock.fastForward('03:00:00')
  await expect(lockScreen).toHaveText('14:00Review')
  await expect(lockScreen.getByTestId('widget-tick')).toBeAttached()
  await page.clock.fastForward('13:00:00')
  await expect(lockScreen).toHaveText('Thu 11Nothing planned')
  await expect(lockScreen.getByTestId('widget-tick')).not.toBeAttached()
})

test('a night-shift widget shows the shift after midnight', async ({ page }) => {
  await openPreview(page, {
    now: '2027-02-11T02:00:00+01:00',
    events: [createEvent('Shift', '19:00', '2027-02-11T07:00')],
    settings: NIGHT_SHIFT_HOURS,
  })
  await openWidgetPreview(page)
  await expect(page.getByTestId('widget-small')).toContainText(/Shift.*WED 10/)
})

test('a mode without a drawing leads to Draw', async ({ page }) => {
  await openPreview(page, { drawings: [createDrawing('day')] })
  await openWidgetPreview(page)
  await getTab(page, 'Year').click()
  await expect(page.getByTestId('widget-large')).toHaveText('Open to draw')
  await getButton(page, /^Draw your Year line/).click()
  await expect(page.getByTestId('draw-canvas')).toBeVisible()
})
