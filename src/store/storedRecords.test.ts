import { createDrawing } from '../../test/builders'
import { FakeStorage } from '../../test/FakeStorage'
import { readDrawings, writeDrawing } from './drawingRecord'
import { applyDefaults, readSettings, writeSettings } from './settingsRecord'

const createStorage = items => {
  const storage = new FakeStorage()
  Object.entries(items).forEach(([key, value]) => storage.items.set(key, value))
  return storage
}

describe('settings', () => {
  test('every field of format version 1 is read', async () => {
    const value = {
      selectedCalendarIds: ['7'],
      selectedCalendarIdentities: [{ id: '7', title: 'Work', sourceName: 'Google' }],
      dayStartHour: 18,
      dayEndHour: 8,
      endsNextDay: true,
      weekStart: 6,
      hideDuplicates: true,
      lastCalendarId: '7',
      lastMode: 'month',
      onboarded: true,
    }
    const storage = createStorage({ 'meander.settings': JSON.stringify({ version: 1, value }) })
    expect(await readSettings(storage)).toEqual(value)
  })

  test('an invalid field is dropped without resetting the others', async () => {
    const storage = new FakeStorage()
    await writeSettings(storage, { dayStartHour: 99, lastMode: 'decade', weekStart: 6 })
    expect(await readSettings(storage)).toEqual({ weekStart: 6 })
  })

  test.each(['{"version":1,"val', 'null', '[]', '{"version":1,"value":7}'])(
    'the record %s reads as empty',
    async text => {
      expect(await readSettings(createStorage({ 'meander.settings': text }))).toEqual({})
    },
  )

  test('reversed hours fall back to the default hours', () => {
    expect(applyDefaults({ dayStartHour: 18, dayEndHour: 9 }, 1)).toMatchObject({
      dayStartHour: 7,
      dayEndHour: 23,
    })
  })

  test('the week start follows the device until it is set', () => {
    expect(applyDefaults({}, 6).weekStart).toBe(6)
  })
})

describe('drawings', () => {
  test('a written drawing is read back unchanged', async () => {
    const storage = new FakeStorage()
    await writeDrawing(storage, createDrawing('week'))
    expect(await readDrawings(storage)).toEqual({ week: createDrawing('week') })
  })

  test('a corrupt drawing does not affect the other modes', async () => {
    const storage = createStorage({
      'meander.drawing.day': '{"version":1,"value":{"points":[{"x":',
    })
    await writeDrawing(storage, createDrawing('week'))
    expect(Object.keys(await readDrawings(storage))).toEqual(['week'])
  })

  test.each([
    ['no points', []],
    [
      'zero length',
      [
        { x: 0.5, y: 0.5 },
        { x: 0.5, y: 0.5 },
      ],
    ],
    [
      'a point outside 0–1',
      [
        { x: 0, y: 0 },
        { x: 7, y: 0 },
      ],
    ],
  ])('a drawing with %s is omitted', async (_, points) => {
    const storage = new FakeStorage()
    await writeDrawing(storage, { ...createDrawing('day'), points })
    expect(await readDrawings(storage)).toEqual({})
  })
})
