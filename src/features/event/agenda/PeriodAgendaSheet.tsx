import { useMemo } from 'react'
import type { TimelineEvent } from '@/types/calendar'
import type { Period } from '@/types/time'
import { formatCount } from '@/utils/text'
import { listByDate, listWithGaps, toEventItem } from './agendaItems'
import { AgendaSheet } from './AgendaSheet'

interface PeriodAgendaSheetProps {
  period: Period
  events: readonly TimelineEvent[]
  /** True when `events` are only some of the period's, so that the time between them is not free. */
  isSubset?: boolean
  onClose: () => void
}

export const PeriodAgendaSheet = ({
  period,
  events,
  isSubset,
  onClose,
}: PeriodAgendaSheetProps) => {
  const items = useMemo(() => {
    if (period.mode !== 'day') return listByDate(events, period)
    return isSubset ? events.map(toEventItem) : listWithGaps(events)
  }, [period, events, isSubset])
  return <AgendaSheet title={formatCount(events.length, 'event')} items={items} onClose={onClose} />
}
