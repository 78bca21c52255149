import { createRestartScheduler } from './createRestartScheduler'

const reload = jest.fn()

test('an unblocked request reloads at once', () => {
  createRestartScheduler(reload).requestRestart()
  expect(reload).toHaveBeenCalledTimes(1)
})

test('a blocked request reloads when the block is released', () => {
  const scheduler = createRestartScheduler(reload)
  const releaseBlock = scheduler.blockRestart()
  scheduler.requestRestart()
  expect(reload).not.toHaveBeenCalled()
  releaseBlock()
  expect(reload).toHaveBeenCalledTimes(1)
})

test('releasing a block without a request does not reload', () => {
  createRestartScheduler(reload).blockRestart()()
  expect(reload).not.toHaveBeenCalled()
})
