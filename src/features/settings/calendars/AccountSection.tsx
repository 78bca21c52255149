import { TextButton } from '@/components/TextButton'
import { Section } from '../components/Section'
import type { Account } from './accounts'
import { CalendarRow } from './CalendarRow'
import { useToggleCalendars } from './useToggleCalendars'

const SYNC_HINT =
  'A calendar that isn’t synced has no events on this phone. Turn on Sync for it in your calendar app.'

interface AccountSectionProps {
  account: Account
  selectedIds: ReadonlySet<string>
}

export const AccountSection = ({ account, selectedIds }: AccountSectionProps) => {
  const { name, calendars } = account
  const toggleCalendars = useToggleCalendars()
  const toggleLabel = calendars.every(({ id }) => selectedIds.has(id)) ? 'Hide all' : 'Show all'

  return (
    <Section
      title={name}
      footer={calendars.some(calendar => calendar.isSyncDisabled) ? SYNC_HINT : undefined}
      action={
        calendars.length > 1 && (
          <TextButton
            variant="label"
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} in ${name}`}
            onPress={() => toggleCalendars(calendars)}
          />
        )
      }>
      {calendars.map(calendar => (
        <CalendarRow
          key={calendar.id}
          calendar={calendar}
          isSelected={selectedIds.has(calendar.id)}
          isLastSelected={selectedIds.has(calendar.id) && selectedIds.size === 1}
          onToggle={toggleCalendars}
        />
      ))}
    </Section>
  )
}
