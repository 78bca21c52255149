import { AccessibilityInfo } from 'react-native'
import type { AppStores } from '@/store/createAppStores'
import type { Notice } from '@/store/noticeStore'
import type { CalendarRef } from '@/types/calendar'
import { toggleCalendars } from '@/utils/calendarSelection'
import { toDateKey } from '@/utils/dateKey'
import { getDateAt, getPeriod } from '@/utils/period'
import { truncateText } from '@/utils/text'
import { overlapsRange } from '@/utils/timeRange'
import type { Schedule } from './schedule'

const MAX_CALENDAR_TITLE_LENGTH = 40

const isCalendarShown = (stores: AppStores, calendar: CalendarRef): boolean =>
  stores.calendar.getState().selectedCalendars.some(({ id }) => id === calendar.id)

const showCalendar = (stores: AppStores, calendar: CalendarRef): void => {
  if (isCalendarShown(stores, calendar)) return
  stores.settings.getState().updateSettings(toggleCalendars(stores.calendar.getState(), [calendar]))
}

const getCalendarNotice = (stores: AppStores, calendar: CalendarRef): Notice | null => {
  const title = truncateText(calendar.title, MAX_CALENDAR_TITLE_LENGTH)
  if (!isCalendarShown(stores, calendar)) {
    return {
      text: `Event added to “${title}”, which is hidden.`,
      action: { label: 'Show', onPress: () => showCalendar(stores, calendar) },
    }
  }
  if (!calendar.isSyncDisabled) return null
  return { text: `Event added to “${title}”, which isn’t synced to this phone.` }
}

const getHoursNotice = (stores: AppStores, schedule: Schedule): Notice | null => {
  const { settings, updateSettings } = stores.settings.getState()
  const period = getPeriod(settings.lastMode, stores.timeline.getState().selectedDate, settings)
  if (schedule.allDay || overlapsRange(schedule, period)) return null
  return {
    text: 'Event added outside your day hours.',
    action: { label: 'Show week', onPress: () => updateSettings({ lastMode: 'week' }) },
  }
}

const selectEventDate = (stores: AppStores, schedule: Schedule): void => {
  const { settings } = stores.settings.getState()
  const { selectedDate, selectDate } = stores.timeline.getState()
  if (!schedule.allDay) return selectDate(getDateAt(settings.lastMode, schedule.start, settings))
  // A night shift shows the all-day events of both of its dates.
  const shownPeriod = getPeriod(settings.lastMode, selectedDate, settings)
  if (toDateKey(shownPeriod.end - 1) !== schedule.firstDate) selectDate(schedule.firstDate)
}

/** Moves the Timeline to a saved event, and shows a notice if the event is hidden there. */
export const revealEvent = (stores: AppStores, schedule: Schedule, calendar: CalendarRef): void => {
  selectEventDate(stores, schedule)
  stores.calendar.getState().refreshCalendars()

  const notice = getCalendarNotice(stores, calendar) ?? getHoursNotice(stores, schedule)
  if (notice) stores.notice.getState().showNotice(notice)
  else AccessibilityInfo.announceForAccessibility('Event added')
}
