import { createRestartGate } from './createRestartGate'

const reload = jest.fn()

test('an unblocked request reloads at once', () => {
  createRestartGate(reload).requestRestart()
  expect(reload).toHaveBeenCalledTimes(1)
})

test('a blocked request reloads when the block is released', () => {
  const gate = createRestartGate(reload)
  const releaseBlock = gate.blockRestart()
  gate.requestRestart()
  expect(reload).not.toHaveBeenCalled()
  releaseBlock()
  expect(reload).toHaveBeenCalledTimes(1)
})

test('releasing a block without a request does not reload', () => {
  createRestartGate(reload).blockRestart()()
  expect(reload).not.toHaveBeenCalled()
})
