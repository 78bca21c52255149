import type { CalendarRef } from '@/types/calendar'
import type { CalendarSelection } from '@/types/settings'
import { createSelection, SELECT_ALL_CALENDARS } from '@/utils/calendarSelection'

interface ChecklistState {
  calendars: readonly CalendarRef[]
  selectedCalendars: readonly CalendarRef[]
}

export const getCalendarIds = (calendars: readonly CalendarRef[]): Set<string> =>
  new Set(calendars.map(calendar => calendar.id))

/**
 * Deselects `targets` if all of them are selected, and selects them otherwise. The first target
 * stays selected if no other calendar would, because an empty selection means every calendar.
 */
export const toggleCalendars = (
  { calendars, selectedCalendars }: ChecklistState,
  targets: readonly CalendarRef[],
): CalendarSelection => {
  const selectedIds = getCalendarIds(selectedCalendars)
  const shouldSelect = targets.some(target => !selectedIds.has(target.id))
  for (const { id } of targets) {
    if (shouldSelect) selectedIds.add(id)
    else selectedIds.delete(id)
  }
  if (selectedIds.size === 0) selectedIds.add(targets[0].id)

  const selection = calendars.filter(calendar => selectedIds.has(calendar.id))
  return selection.length === calendars.length ? SELECT_ALL_CALENDARS : createSelection(selection)
}
