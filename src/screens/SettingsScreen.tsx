import { CalendarChecklist } from '@/features/settings/calendars/CalendarChecklist'
import { SettingsLayout } from '@/features/settings/components/SettingsLayout'
import { SettingsTitle } from '@/features/settings/components/SettingsTitle'
import { GeneralSettings } from '@/features/settings/general/GeneralSettings'
import { PagedSettings } from '@/features/settings/PagedSettings'
import { useCalendarStore, useTimelineStore } from '@/store/appContext'
import type { Mode } from '@/types/mode'
import type { ScreenProps } from '@/types/navigation'

const MAX_INLINE_CALENDAR_COUNT = 12

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>) => {
  const hasLongChecklist = useCalendarStore(
    state => state.calendars.length > MAX_INLINE_CALENDAR_COUNT,
  )
  const showToday = useTimelineStore(state => state.showToday)
  const openDraw = (mode: Mode) => {
    showToday(mode)
    navigation.navigate('Draw')
  }
  const generalSettings = (
    <GeneralSettings onDraw={openDraw} onOpenWidgets={() => navigation.navigate('WidgetPreview')} />
  )

  if (hasLongChecklist) return <PagedSettings generalSettings={generalSettings} />
  return (
    <SettingsLayout>
      <SettingsTitle />
      <CalendarChecklist />
      {generalSettings}
    </SettingsLayout>
  )
}
