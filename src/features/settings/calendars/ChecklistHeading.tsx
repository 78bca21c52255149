import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useCalendarStore } from '@/store/appContext'
import { spacing } from '@/theme/metrics'

export const ChecklistHeading = () => {
  const calendarCount = useCalendarStore(state => state.calendars.length)
  const selectedCount = useCalendarStore(state => state.selectedCalendars.length)
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="bodyStrong">
        Calendars
      </AppText>
      {calendarCount > 0 && (
        <AppText variant="callout" color="textSecondary">
          {`${selectedCount} of ${calendarCount} shown`}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
})
