import { FormRow } from '@/components/FormRow'
import { useCalendarStore } from '@/store/appContext'
import { useCalendarAccessAction } from '@/store/useCalendarAccessAction'
import type { AccessStatus } from '@/types/calendar'
import { ActionRow } from '../components/ActionRow'
import { Section } from '../components/Section'

const ACCESS_LABELS: Record<AccessStatus, string> = {
  full: 'Full access',
  denied: 'Not allowed',
  restricted: 'Restricted',
  undetermined: 'Not set up',
}

export const AccessSection = () => {
  const access = useCalendarStore(state => state.access)
  const accessAction = useCalendarAccessAction()
  return (
    <Section title="Privacy">
      <FormRow label="Calendar access" value={access ? ACCESS_LABELS[access] : 'Unknown'} />
      <ActionRow {...accessAction} />
    </Section>
  )
}
