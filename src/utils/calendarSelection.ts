import type { CalendarRef } from '@/types/calendar'
import type { CalendarSelection } from '@/types/settings'

export const SELECT_ALL_CALENDARS: CalendarSelection = {
  selectedCalendarIds: [],
  selectedCalendarIdentities: [],
}

export const createSelection = (calendars: readonly CalendarRef[]): CalendarSelection => ({
  selectedCalendarIds: calendars.map(calendar => calendar.id),
  selectedCalendarIdentities: calendars.map(({ id, title, sourceName }) => ({
    id,
    title,
    sourceName,
  })),
})

/** Matches by id, and by account and title for a selected id that no longer exists. */
export const getSelectedCalendars = (
  calendars: readonly CalendarRef[],
  selection: CalendarSelection,
): readonly CalendarRef[] => {
  if (selection.selectedCalendarIds.length === 0) return calendars
  const missingIdentities = selection.selectedCalendarIdentities.filter(
    identity => !calendars.some(calendar => calendar.id === identity.id),
  )
  return calendars.filter(
    calendar =>
      selection.selectedCalendarIds.includes(calendar.id) ||
      missingIdentities.some(
        ({ title, sourceName }) => title === calendar.title && sourceName === calendar.sourceName,
      ),
  )
}

/**
 * Drops deleted calendars from `selection` and records changed ids and names. The selection is kept
 * when none of its calendars remains, because an empty one would reveal the unticked calendars.
 */
export const reconcileSelection = (
  calendars: readonly CalendarRef[],
  { selectedCalendarIds, selectedCalendarIdentities }: CalendarSelection,
): CalendarSelection => {
  const selection = { selectedCalendarIds, selectedCalendarIdentities }
  if (selectedCalendarIds.length === 0) return selection
  const remainingCalendars = getSelectedCalendars(calendars, selection)
  return remainingCalendars.length > 0 ? createSelection(remainingCalendars) : selection
}

interface SelectionState {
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
  { calendars, selectedCalendars }: SelectionState,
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
