import { useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/components/Screen'
import { PeriodAgendaSheet } from '@/features/event/agenda/PeriodAgendaSheet'
import { EventSheet } from '@/features/event/details/EventSheet'
import { MonthSheet } from '@/features/month/MonthSheet'
import { PermissionPanel } from '@/features/permission/PermissionPanel'
import { NowAndNextCard } from '@/features/timeline/components/NowAndNextCard'
import { StatusBanner } from '@/features/timeline/components/StatusBanner'
import { TimelineBody } from '@/features/timeline/components/TimelineBody'
import { TimelineFooter } from '@/features/timeline/components/TimelineFooter'
import { TimelineHeader } from '@/features/timeline/components/TimelineHeader'
import { usePrefetch } from '@/features/timeline/hooks/usePrefetch'
import { useSelectedPeriod } from '@/features/timeline/hooks/useSelectedPeriod'
import { useDrawingStore } from '@/store/appContext'
import { useRangeEvents } from '@/store/useRangeEvents'
import { spacing } from '@/theme/metrics'
import type { TimelineEvent } from '@/types/calendar'
import type { ScreenProps } from '@/types/navigation'

/** A named sheet, or the events that a tap selected. */
type OpenSheet = 'month' | 'agenda' | readonly TimelineEvent[] | null

export const TimelineScreen = ({ navigation, route }: ScreenProps<'Timeline'>) => {
  const period = useSelectedPeriod()
  const rangeEvents = useRangeEvents(period.extent)
  const hasDrawing = useDrawingStore(state => state.drawings[period.mode] !== undefined)
  const hasAccess = rangeEvents.status !== 'noAccess'
  usePrefetch(period, rangeEvents.status === 'ready')

  const [sheet, setSheet] = useState<OpenSheet>(null)
  const closeSheet = useCallback(() => setSheet(null), [])
  // A widget link shows the line itself, and revoked access leaves no event on screen.
  useEffect(closeSheet, [closeSheet, route.params?.linkOpenedAt, hasAccess])
  const selectedEvents = typeof sheet === 'string' ? null : sheet

  const openDraw = () => navigation.navigate('Draw')

  return (
    <Screen edges={EDGES_WITHOUT_BOTTOM}>
      <TimelineHeader
        period={period}
        rangeEvents={rangeEvents}
        onChooseDate={() => setSheet('month')}
      />
      <View style={styles.banner}>
        {!hasAccess && <PermissionPanel />}
        <StatusBanner
          rangeEvents={rangeEvents}
          onChooseCalendars={() => navigation.navigate('Settings')}
        />
      </View>
      <TimelineBody
        period={period}
        rangeEvents={rangeEvents}
        onDraw={openDraw}
        onSelectEvents={setSheet}
        onAddEventAt={start => navigation.navigate('CreateEvent', { start })}
      />
      {(hasDrawing || hasAccess) && (
        <TimelineFooter
          onRedraw={hasDrawing ? openDraw : undefined}
          onAddEvent={() => navigation.navigate('CreateEvent')}>
          <NowAndNextCard
            period={period}
            rangeEvents={rangeEvents}
            onPress={() => setSheet('agenda')}
          />
        </TimelineFooter>
      )}

      {sheet === 'month' && <MonthSheet onClose={closeSheet} />}
      {sheet === 'agenda' && (
        <PeriodAgendaSheet period={period} events={rangeEvents.events} onClose={closeSheet} />
      )}
      {selectedEvents?.length === 1 && (
        <EventSheet event={selectedEvents[0]} onClose={closeSheet} />
      )}
      {selectedEvents && selectedEvents.length > 1 && (
        <PeriodAgendaSheet period={period} events={selectedEvents} isSubset onClose={closeSheet} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
