import { createTimeSlicer } from './timeSlicer'

function* createTask(stepCount, stepDurationMs) {
  for (let step = 0; step < stepCount; step++) {
    jest.advanceTimersByTime(stepDurationMs)
    yield
  }
  return 'result'
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('pauses each time that the budget of a slice is used up', async () => {
  const pause = jest.fn().mockResolvedValue(undefined)
  await expect(createTimeSlicer(pause, () => false).runTask(createTask(10, 0.5))).resolves.toBe(
    'result',
  )
  expect(pause).toHaveBeenCalledTimes(5)
})

test('abandons a task that is superseded during a pause', async () => {
  const pause = jest.fn().mockResolvedValue(undefined)
  const slicer = createTimeSlicer(pause, () => pause.mock.calls.length > 0)
  await expect(slicer.runTask(createTask(10, 5))).rejects.toThrow('superseded')
  expect(pause).toHaveBeenCalledTimes(1)
})
