import { useState, type ReactNode } from 'react'
import { SegmentedControl } from '@/components/SegmentedControl'
import { CalendarChecklist } from './calendars/CalendarChecklist'
import { SearchField } from './calendars/SearchField'
import { SettingsLayout } from './components/SettingsLayout'
import { SettingsTitle } from './components/SettingsTitle'

const PAGES = ['calendars', 'general'] as const

type Page = (typeof PAGES)[number]

const PAGE_NAMES: Record<Page, string> = { calendars: 'Calendars', general: 'General' }

interface PagedSettingsProps {
  generalSettings: ReactNode
}

/** Gives a long checklist its own searchable page, so the other settings stay one tap away. */
export const PagedSettings = ({ generalSettings }: PagedSettingsProps) => {
  const [page, setPage] = useState<Page>('calendars')
  const [query, setQuery] = useState<string | null>(null)
  // A search hides the title and the pages to leave space for results above the keyboard.
  const isSearching = query !== null

  const header = (
    <>
      {!isSearching && <SettingsTitle />}
      {!isSearching && (
        <SegmentedControl
          values={PAGES}
          labels={PAGE_NAMES}
          selectedValue={page}
          onChange={setPage}
        />
      )}
      {page === 'calendars' && <SearchField query={query} onChange={setQuery} />}
    </>
  )

  return (
    <SettingsLayout header={header} contentKey={`${page}/${query}`}>
      {page === 'calendars' ? <CalendarChecklist query={query ?? ''} /> : generalSettings}
    </SettingsLayout>
  )
}
