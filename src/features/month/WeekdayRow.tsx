import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { spacing } from '@/theme/metrics'
import type { Weekday } from '@/types/time'
import { WEEKDAY_NAMES } from '@/utils/dateFormat'

interface WeekdayRowProps {
  firstDay: Weekday
}

/** Hidden from screen readers, since each day's label names its weekday. */
export const WeekdayRow = ({ firstDay }: WeekdayRowProps) => {
  const names = Object.values(WEEKDAY_NAMES)
  return (
    <View aria-hidden style={styles.row}>
      {[...names.slice(firstDay), ...names.slice(0, firstDay)].map(name => (
        <AppText
          key={name}
          testID="weekday-initial"
          variant="label"
          color="textSecondary"
          isCentered
          style={styles.initial}>
          {name[0]}
        </AppText>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 12, paddingBottom: spacing.xs },
  initial: { flex: 1 },
})
