import { useCalendarStore, useNoticeStore, useServices } from './appContext'

export interface CalendarAccessAction {
  label: string
  onPress: () => void
}

/** Prompts while the system still allows a prompt; afterwards opens the system settings. */
export const useCalendarAccessAction = (): CalendarAccessAction => {
  const { system } = useServices()
  const canPrompt = useCalendarStore(state => state.access === 'undetermined')
  const requestAccess = useCalendarStore(state => state.requestAccess)
  const showNotice = useNoticeStore(state => state.showNotice)

  const openSettings = () =>
    system.openSettings().catch(() => showNotice({ text: 'Settings couldn’t be opened.' }))

  return canPrompt
    ? { label: 'Allow access', onPress: requestAccess }
    : { label: 'Open Settings', onPress: openSettings }
}
