import { useRef, useState } from 'react'
import { useAppStores, useServices } from '@/store/appContext'
import type { CalendarRef } from '@/types/calendar'
import { playHaptic } from '@/utils/haptics'
import { createDraft, type FormValues } from './formRules'
import { revealEvent } from './revealEvent'

export type SaveStatus = 'idle' | 'saving' | 'failed' | 'saved'

interface EventSaver {
  saveStatus: SaveStatus
  /** Ignores calls during and after a successful save. Never rejects. */
  saveEvent: (values: FormValues, calendar: CalendarRef) => Promise<void>
}

export const useSaveEvent = (): EventSaver => {
  const gateway = useServices().calendar
  const stores = useAppStores()
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle')
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false)

  const saveEvent = async (values: FormValues, calendar: CalendarRef) => {
    if (isLocked.current) return
    isLocked.current = true
    setSaveStatus('saving')
    try {
      await gateway.createEvent(createDraft(values, calendar.id))
    } catch {
      isLocked.current = false
      playHaptic('warning')
      setSaveStatus('failed')
      // The cause may be revoked access or a deleted calendar, which the form then shows.
      return stores.calendar.getState().refreshCalendars()
    }
    playHaptic('success')
    stores.settings.getState().updateSettings({ lastCalendarId: calendar.id })
    revealEvent(stores, values.schedule, calendar)
    setSaveStatus('saved')
  }

  return { saveStatus, saveEvent }
}
