import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '@/services/Services'
import { readDrawings } from '@/store/drawingRecord'
import { applyDefaults, readSettings } from '@/store/settingsRecord'
import type { DrawingsByMode } from '@/types/drawing'
import type { Mode } from '@/types/mode'
import type { CalendarSelection, Settings } from '@/types/settings'
import type { RegionalSettings } from '@/types/time'
import type { WidgetRecord } from '@/types/widget'
import { getSelectedCalendars } from '@/utils/calendarSelection'
import { getVisibleEvents } from '@/utils/timelineEvents'
import { readCalendarData, type CalendarData } from './readCalendarData'
import { createRecordWriter, type RecordInputs } from './recordWriter'
import { createTimeSlicer, waitForTimer, type TimeSlicer } from './timeSlicer'

export type WidgetServices = Pick<Services, 'calendar' | 'storage' | 'system' | 'widgets'>

interface UserState {
  settings: Settings
  drawings: DrawingsByMode
}

/** Where an update gets the user's state from, and how it pauses between time slices. */
interface UpdateHost {
  loadUserState: () => Promise<UserState>
  pause: () => Promise<void>
}

export interface WidgetUpdaterState {
  /** The last built record of each mode. */
  records: Partial<Record<Mode, WidgetRecord>>
  /** True when the last update could not read or write everything. */
  hasFailed: boolean
  /** Replaces any running update. Settles when the latest update does, and never rejects. */
  updateWidgets: () => Promise<void>
  /** Makes updates use the running app, whose state may be newer than storage. Returns the undo. */
  attachHost: (host: UpdateHost) => () => void
}

/** Yields records without snapshots, for which widgets show "Open to refresh". */
const EXPIRED_DATA: CalendarData = { hasAccess: true, calendars: [], events: [], coverageEnd: 0 }

const createStorageHost = ({ storage, system }: WidgetServices): UpdateHost => ({
  loadUserState: async () => {
    const [stored, drawings] = await Promise.all([readSettings(storage), readDrawings(storage)])
    return { settings: applyDefaults(stored, system.getRegionalSettings().firstWeekday), drawings }
  },
  pause: waitForTimer,
})

const hasDeselectedCalendar = (previous: CalendarSelection, current: CalendarSelection): boolean =>
  current.selectedCalendarIds.length > 0 &&
  (previous.selectedCalendarIds.length === 0 ||
    previous.selectedCalendarIds.some(id => !current.selectedCalendarIds.includes(id)))

const getRecordInputs = (
  { settings, drawings }: UserState,
  { hasAccess, calendars, events, coverageEnd }: CalendarData,
  { timeZone, uses24HourClock, isMonthFirst }: RegionalSettings,
): RecordInputs => {
  const { dayStartHour, dayEndHour, endsNextDay, weekStart, hideDuplicates } = settings
  return {
    pointsByMode: {
      day: drawings.day?.points ?? [],
      week: drawings.week?.points ?? [],
      month: drawings.month?.points ?? [],
      year: drawings.year?.points ?? [],
    },
    settings: { dayStartHour, dayEndHour, endsNextDay, weekStart },
    formatOptions: { uses24HourClock, isMonthFirst },
    timeZone,
    hasAccess,
    events: getVisibleEvents(events, getSelectedCalendars(calendars, settings), hideDuplicates),
    now: Date.now(),
    coverageEnd,
  }
}

const createWidgetUpdater = (services: WidgetServices): StoreApi<WidgetUpdaterState> =>
  createStore((set, get) => {
    const storageHost = createStorageHost(services)
    const writeRecords = createRecordWriter(services.widgets, record =>
      set({ records: { ...get().records, [record.mode]: record } }),
    )
    let host = storageHost
    let latestRunId = 0
    let latestRun = Promise.resolve()
    let lastData: CalendarData | null = null
    let lastSelection: CalendarSelection | null = null

    /** Resolves with false if a write failed. Rejects if a read failed. */
    const runUpdate = async (slicer: TimeSlicer): Promise<boolean> => {
      const userState = await host.loadUserState()
      const { settings } = userState
      const writeData = (data: CalendarData) =>
        writeRecords(
          getRecordInputs(userState, data, services.system.getRegionalSettings()),
          slicer,
        )
      await slicer.pauseIfDue()

      // The last read is reused first, so that the titles of a deselected calendar are removed
      // however long the next read takes, and even if it fails.
      if (lastSelection && hasDeselectedCalendar(lastSelection, settings)) lastData ??= EXPIRED_DATA
      lastSelection = settings
      if (lastData) await writeData(lastData)

      const data = await readCalendarData(services.calendar, settings, Date.now(), slicer)
      await slicer.pauseIfDue()
      lastData = data
      return writeData(data)
    }

    const startRun = async (runId: number): Promise<void> => {
      const isSuperseded = () => runId !== latestRunId
      const slicer = createTimeSlicer(() => host.pause(), isSuperseded)
      const succeeded = await runUpdate(slicer).catch(() => false)
      if (!isSuperseded()) set({ hasFailed: !succeeded })
    }

    return {
      records: {},
      hasFailed: false,
      updateWidgets: async () => {
        latestRun = startRun(++latestRunId)
        let awaitedRun
        while (awaitedRun !== latestRun) {
          awaitedRun = latestRun
          await awaitedRun
        }
      },
      attachHost: appHost => {
        host = appHost
        return () => {
          host = storageHost
        }
      },
    }
  })

const updaters = new WeakMap<WidgetServices['widgets'], StoreApi<WidgetUpdaterState>>()

/** The app and the background task share one updater for each bridge, which orders their writes. */
export const getWidgetUpdater = (services: WidgetServices): StoreApi<WidgetUpdaterState> => {
  const updater = updaters.get(services.widgets) ?? createWidgetUpdater(services)
  updaters.set(services.widgets, updater)
  return updater
}
