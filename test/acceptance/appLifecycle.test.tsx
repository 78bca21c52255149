import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import * as timelineLayout from '@/features/timeline/layout/computeTimelineLayout'
import { createEvent } from '../builders'
import {
  advanceTime,
  getDotTitles,
  pressControl,
  relaunchApp,
  renderApp,
  returnToForeground,
  setViewSize,
} from '../renderApp'
import { getDotFractions } from '../timelineQueries'

const expectTitle = (title: string) =>
  expect(screen.getByRole('heading', { name: title })).toBeTruthy()

describe('storage', () => {
  test('the last mode is restored', async () => {
    const services = await renderApp()
    await pressControl('Month')
    await relaunchApp(services)
    expectTitle('February')
  })

  test('onboarding appears on the first launch only', async () => {
    const services = await renderApp({ settings: { onboarded: false } })
    await pressControl('Continue')
    await relaunchApp(services)
    expectTitle('Wednesday')
  })

  test('a failed read writes no defaults', async () => {
    const services = await renderApp({ settings: { lastMode: 'month' } })
    services.storage.failsReads = true
    const setItem = jest.spyOn(services.storage, 'setItem')
    await relaunchApp(services)
    expectTitle('Couldn’t open your drawings')
    expect(setItem).not.toHaveBeenCalled()
  })

  test('a failed read can be retried', async () => {
    const services = await renderApp({ settings: { lastMode: 'month' } })
    services.storage.failsReads = true
    await relaunchApp(services)
    services.storage.failsReads = false
    await pressControl('Try again')
    expectTitle('February')
  })

  test('a failed settings write can be retried', async () => {
    const services = await renderApp()
    services.storage.failsWrites = true
    await pressControl('Month')
    services.storage.failsWrites = false
    await pressControl('Try again')
    await relaunchApp(services)
    expectTitle('February')
  })

  test('a failed drawing write keeps the stroke for another attempt', async () => {
    const { storage } = await renderApp({ drawings: [] })
    await pressControl('Start drawing')
    await setViewSize('draw-canvas')
    await pressControl('Ring')
    storage.failsWrites = true
    await pressControl('Save')
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/)
    storage.failsWrites = false
    await pressControl('Save')
    expect(storage.items.has('meander.drawing.day')).toBe(true)
  })
})

describe('the error boundary', () => {
  const recoverFromRenderError = async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
    const computeLayout = jest
      .spyOn(timelineLayout, 'computeTimelineLayout')
      .mockImplementation(() => {
        throw new Error('Layout failed')
      })
    await pressControl('Year')
    computeLayout.mockRestore()
    consoleError.mockRestore()
    await pressControl('Try again')
  }

  test('leads back to the Timeline', async () => {
    await renderApp()
    await recoverFromRenderError()
    expectTitle('Wednesday')
  })

  test('does not read the launch link again', async () => {
    await renderApp()
    jest.mocked(Linking.getInitialURL).mockClear()
    await recoverFromRenderError()
    expect(Linking.getInitialURL).not.toHaveBeenCalled()
  })
})

describe('time', () => {
  test('the Timeline shows the new day at midnight', async () => {
    await renderApp({
      now: '2027-02-10T23:59:30',
      events: [createEvent('Market', '2027-02-11T10:00', '2027-02-11T11:00')],
    })
    await advanceTime(30_000)
    expect(getDotTitles()).toEqual(['Market'])
  })

  test('a change of time zone moves the dots', async () => {
    await renderApp({ events: [createEvent('Call', '2027-02-10T14:00Z', '2027-02-10T15:00Z')] })
    setTimeZone('America/New_York')
    await returnToForeground()
    expect(getDotFractions()).toEqual([expect.closeTo(0.125, 3)])
  })

  test.each(['Redraw', 'Add event'])(
    'a restart for a stale time zone waits until %s is closed',
    async buttonName => {
      const { system, reloadJavaScript } = await renderApp()
      await pressControl(buttonName)
      system.isTimeZoneStale.mockReturnValue(true)
      setTimeZone('America/New_York')
      await returnToForeground()
      expect(reloadJavaScript).not.toHaveBeenCalled()
      await pressControl('Cancel')
      expect(reloadJavaScript).toHaveBeenCalledTimes(1)
    },
  )
})

describe('a widget link', () => {
  const openLink = async (url: string) => {
    const [, listener] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)
    await act(async () => listener({ url }))
    await advanceTime()
  }

  test('opens its mode on a cold start', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('meander://timeline?mode=week')
    await renderApp()
    expectTitle('8 – 14 Feb')
  })

  test('returns from another period and tab to the current period', async () => {
    await renderApp({ settings: { lastMode: 'year' } })
    await pressControl('Next year')
    await pressControl('Settings')
    await openLink('meander://timeline?mode=month')
    expect(screen.getByRole('button', { name: /^February, 2027/ })).toBeTruthy()
  })

  test('that is invalid opens the Timeline', async () => {
    await renderApp()
    await pressControl('Settings')
    await openLink('meander://elsewhere?mode=decade')
    expectTitle('Wednesday')
  })

  test('closes an open sheet', async () => {
    await renderApp({ events: [createEvent('Call', '15:00', '15:30')] })
    await pressControl(/^Call,/)
    await openLink('meander://timeline?mode=day')
    expect(screen.queryByText('Open in Calendar')).toBeNull()
  })
})
