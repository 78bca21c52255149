import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { AppState } from 'react-native'
import { App } from '../App'
import { DEFAULT_NOW } from './builders'
import { createTestServices, type TestServiceOptions } from './createTestServices'

/** Advances the fake clock and lets promises, effects and animations run. */
export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Reports a size to the view with `testID`, since Jest runs no layout. */
export const setViewSize = async (testID: string, width = 390, height = 520) => {
  const view = screen.queryByTestId(testID)
  if (view) fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } })
  await advanceTime()
}

/** Called for each React commit of the app. */
export const onAppCommit = jest.fn()

export const mountApp = async services => {
  render(
    <Profiler id="app" onRender={onAppCommit}>
      <App services={services} />
    </Profiler>,
  )
  await advanceTime()
  await setViewSize('timeline-body')
}

/** Renders the whole app on fake services, with a fake clock at `options.now`. */
export const renderApp = async (options: TestServiceOptions & { now?: string } = {}) => {
  jest.useFakeTimers({ now: new Date(options.now ?? DEFAULT_NOW) })
  const services = await createTestServices(options)
  await mountApp(services)
  return services
}

export const relaunchApp = async services => {
  screen.unmount()
  await mountApp(services)
}

export const pressControl = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

export const returnToForeground = async () => {
  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener('active')
    }
  })
  await advanceTime()
}

/** Returns the titles of the dots on the Timeline, in time order. */
export const getDotTitles = () =>
  screen
    .queryAllByTestId('event-dot')
    .map(dot => (dot.props['aria-label'] ?? dot.props.accessibilityLabel).split(', ')[0])
