import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Sheet, SheetContent } from '@/components/Sheet'
import { useCloseSheet } from '@/components/useCloseSheet'
import { useSettingsStore, useTimelineStore } from '@/store/appContext'
import { useRangeEvents } from '@/store/useRangeEvents'
import type { DateKey } from '@/types/time'
import { playHaptic } from '@/utils/haptics'
import { getPeriod, shiftDate } from '@/utils/period'
import { DateGrid } from './DateGrid'
import { MonthMarkersContext } from './DayButton'
import { getDayMarkers } from './dayMarkers'
import { MonthFooter } from './MonthFooter'
import { MonthTitleBar } from './MonthTitleBar'

const MonthBrowser = () => {
  const closeSheet = useCloseSheet()
  const settings = useSettingsStore(state => state.settings)
  const { today, selectedDate, showDay } = useTimelineStore(state => state)
  const [visibleDate, setVisibleDate] = useState(selectedDate)

  const month = getPeriod('month', visibleDate, settings)
  const isCurrentMonth = month.date === getPeriod('month', today, settings).date
  const { status, events } = useRangeEvents(month)
  const monthMarkers = useMemo(
    () => ({ markers: getDayMarkers(month.date, events), status }),
    [month.date, events, status],
  )

  const shiftMonth = (monthCount: number) =>
    setVisibleDate(date => shiftDate('month', date, monthCount))

  const selectDate = (date: DateKey) => {
    playHaptic('selection')
    showDay(date)
    closeSheet()
  }

  const footerAction = isCurrentMonth
    ? { label: 'Go to today', onPress: () => selectDate(today) }
    : { label: 'This month', onPress: () => setVisibleDate(today) }

  return (
    <View>
      <MonthTitleBar monthStart={month.start} onShiftMonth={shiftMonth} />
      <MonthMarkersContext value={monthMarkers}>
        <Card>
          <DateGrid firstDate={month.date} onSelectDate={selectDate} onShiftMonth={shiftMonth} />
        </Card>
      </MonthMarkersContext>
      <MonthFooter status={status} eventCount={events.length} action={footerAction} />
    </View>
  )
}

interface MonthSheetProps {
  onClose: () => void
}

export const MonthSheet = ({ onClose }: MonthSheetProps) => (
  <Sheet accessibilityLabel="Choose a date" onClose={onClose}>
    <SheetContent>
      <MonthBrowser />
    </SheetContent>
  </Sheet>
)
