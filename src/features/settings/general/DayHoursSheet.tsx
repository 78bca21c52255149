import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ErrorText } from '@/components/ErrorText'
import { HeaderAction } from '@/components/ScreenHeader'
import { Sheet, SheetContent } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { useCloseSheet } from '@/components/useCloseSheet'
import { spacing } from '@/theme/metrics'
import type { DayHours } from '@/types/settings'
import { getDayHoursError } from '@/utils/dayHours'
import { playHaptic } from '@/utils/haptics'
import { SheetHeader } from '../components/SheetHeader'
import { DayHoursBar } from './DayHoursBar'
import { describeDayLength, getHourSpans } from './dayHoursSummary'
import { HourField } from './HourField'

const TITLE = 'Day hours'

interface DayHoursFormProps {
  initialHours: DayHours
  onSave: (hours: DayHours) => void
}

const DayHoursForm = ({ initialHours, onSave }: DayHoursFormProps) => {
  const closeSheet = useCloseSheet()
  const [hours, setHours] = useState(initialHours)
  const error = getDayHoursError(hours)

  const updateHours = (changes: Partial<DayHours>) =>
    setHours(current => ({ ...current, ...changes }))

  const saveHours = () => {
    onSave(hours)
    playHaptic('success')
    closeSheet()
  }

  return (
    <SheetContent>
      <SheetHeader
        title={TITLE}
        leading={<HeaderAction label="Cancel" onPress={closeSheet} />}
        trailing={<HeaderAction label="Save" isPrimary disabled={!!error} onPress={saveHours} />}
      />
      <View>
        <Card>
          <View style={styles.editor}>
            <View style={styles.fields}>
              <HourField
                label="Start"
                minHour={0}
                hour={hours.dayStartHour}
                onChange={dayStartHour => updateHours({ dayStartHour })}
              />
              <HourField
                label="End"
                minHour={1}
                hour={hours.dayEndHour}
                onChange={dayEndHour => updateHours({ dayEndHour })}
              />
            </View>
            <DayHoursBar spans={error ? [] : getHourSpans(hours)} />
          </View>
        </Card>
        <View style={styles.footer}>
          <ErrorText message={error} />
          {!error && (
            <AppText variant="label" color="textSecondary">
              {describeDayLength(hours)}
            </AppText>
          )}
        </View>
      </View>
      <Card>
        <SwitchRow
          label="Ends next day"
          detail="For night shifts"
          value={hours.endsNextDay}
          onChange={endsNextDay => updateHours({ endsNextDay })}
        />
      </Card>
    </SheetContent>
  )
}

interface DayHoursSheetProps extends DayHoursFormProps {
  onClose: () => void
}

export const DayHoursSheet = ({ onClose, ...formProps }: DayHoursSheetProps) => (
  <Sheet accessibilityLabel={TITLE} hasDraggableContent onClose={onClose}>
    <DayHoursForm {...formProps} />
  </Sheet>
)

const styles = StyleSheet.create({
  editor: { gap: spacing.md, padding: spacing.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
})
