import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { FormRow } from '@/components/FormRow'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { SwitchRow } from '@/components/SwitchRow'
import { useSettingsStore } from '@/store/appContext'
import { MODES, type Mode } from '@/types/mode'
import { Section } from '../components/Section'
import { StatusCard } from '../components/StatusCard'
import { AccessSection } from './AccessSection'
import { DayHoursRow } from './DayHoursRow'
import { DrawingRow } from './DrawingRow'
import { WeekStartRow } from './WeekStartRow'

interface GeneralSettingsProps {
  onDraw: (mode: Mode) => void
  onOpenWidgets: () => void
}

/** Everything on the Settings tab except the calendar checklist. */
export const GeneralSettings = ({ onDraw, onOpenWidgets }: GeneralSettingsProps) => {
  const hideDuplicates = useSettingsStore(state => state.settings.hideDuplicates)
  const updateSettings = useSettingsStore(state => state.updateSettings)

  return (
    <>
      <Section footer="An event with the same title and time in two calendars shows once.">
        <SwitchRow
          label="Hide duplicates"
          value={hideDuplicates}
          onChange={value => updateSettings({ hideDuplicates: value })}
        />
      </Section>
      <Section title="Day and week">
        <DayHoursRow />
        <WeekStartRow />
      </Section>
      <Section title="Drawings">
        {MODES.map(mode => (
          <DrawingRow key={mode} mode={mode} onDraw={onDraw} />
        ))}
      </Section>
      <Section>
        <FormRow
          label="Widgets"
          detail="Preview them and see how to add one"
          leading={
            <IconTile fill="accentFill">
              <Icon glyph={LayoutGrid} size={18} color="accent" />
            </IconTile>
          }
          onPress={onOpenWidgets}
        />
      </Section>
      <AccessSection />
      <StatusCard
        glyph={ShieldCheck}
        title="All data stays on this device"
        message="Meander has no account, no tracking and no server. It never sends your events or drawings anywhere."
      />
    </>
  )
}
