import widgetsModule from '@/specs/NativeMeanderWidgets'
import { runBackgroundRefresh } from './backgroundRefresh'

jest.mock('@/specs/NativeMeanderWidgets', () => ({ finishBackgroundRefresh: jest.fn() }))

const createSystem = isStale => ({ isTimeZoneStale: () => isStale, requestRestart: jest.fn() })

test('reports success once the snapshots are written', async () => {
  await runBackgroundRefresh(createSystem(false), async () => {
    expect(widgetsModule.finishBackgroundRefresh).not.toHaveBeenCalled()
  })
  expect(widgetsModule.finishBackgroundRefresh.mock.calls).toEqual([[true]])
})

test('reports a failed refresh without rejecting', async () => {
  await runBackgroundRefresh(createSystem(false), () => Promise.reject(new Error('disk full')))
  expect(widgetsModule.finishBackgroundRefresh.mock.calls).toEqual([[false]])
})

test('writes no snapshot with a stale time zone', async () => {
  const refreshSnapshots = jest.fn()
  await runBackgroundRefresh(createSystem(true), refreshSnapshots)
  expect(refreshSnapshots).not.toHaveBeenCalled()
  expect(widgetsModule.finishBackgroundRefresh.mock.calls).toEqual([[false]])
})

test('requests a restart with a stale time zone', async () => {
  const system = createSystem(true)
  await runBackgroundRefresh(system, jest.fn())
  expect(system.requestRestart).toHaveBeenCalledTimes(1)
})
