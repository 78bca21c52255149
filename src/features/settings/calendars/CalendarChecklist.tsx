import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo } from 'react'
import { useCalendarStore } from '@/store/appContext'
import { getCalendarIds } from '@/utils/calendarSelection'
import { truncateText } from '@/utils/text'
import { StatusCard } from '../components/StatusCard'
import { filterAccounts, groupByAccount } from './accounts'
import { AccountSection } from './AccountSection'
import { ChecklistHeading } from './ChecklistHeading'
import { ChecklistStatus } from './ChecklistStatus'
import { GoogleSharingHint } from './GoogleSharingHint'

const MAX_QUOTED_QUERY_LENGTH = 40

interface CalendarChecklistProps {
  query?: string
}

export const CalendarChecklist = ({ query = '' }: CalendarChecklistProps) => {
  const calendars = useCalendarStore(state => state.calendars)
  const selectedIds = getCalendarIds(useCalendarStore(state => state.selectedCalendars))
  const accounts = useMemo(() => groupByAccount(calendars), [calendars])
  const matchingAccounts = useMemo(() => filterAccounts(accounts, query), [accounts, query])

  return (
    <>
      <ChecklistHeading />
      <ChecklistStatus />
      {matchingAccounts.map(account => (
        <AccountSection key={account.name} account={account} selectedIds={selectedIds} />
      ))}
      {accounts.length > 0 && matchingAccounts.length === 0 && (
        <StatusCard
          glyph={SearchX}
          tone="result"
          title="No matching calendars"
          message={`No calendar or account is named “${truncateText(query.trim(), MAX_QUOTED_QUERY_LENGTH)}”. Try a shorter search.`}
        />
      )}
      <GoogleSharingHint />
    </>
  )
}
