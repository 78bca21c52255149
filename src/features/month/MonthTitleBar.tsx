import { format } from 'date-fns/format'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { useAnnouncement } from '@/components/useAnnouncement'
import { spacing } from '@/theme/metrics'
import { useFontScale } from '@/theme/useFontScale'

/** The window width that "September 2027" and the arrows need at a font scale of 1. */
const FULL_TITLE_WINDOW_WIDTH = 320

interface MonthTitleBarProps {
  monthStart: number
  onShiftMonth: (monthCount: number) => void
}

export const MonthTitleBar = ({ monthStart, onShiftMonth }: MonthTitleBarProps) => {
  const isAbbreviated = useWindowDimensions().width < FULL_TITLE_WINDOW_WIDTH * useFontScale()
  const title = format(monthStart, 'MMMM yyyy')
  useAnnouncement(title)
  return (
    <View style={styles.bar}>
      <AppText role="heading" aria-label={title} variant="heading" style={styles.title}>
        {isAbbreviated ? format(monthStart, 'MMM yyyy') : title}
      </AppText>
      <IconButton
        accessibilityLabel="Previous month"
        glyph={ChevronLeft}
        fill="sheetCard"
        isDirectional
        onPress={() => onShiftMonth(-1)}
      />
      <IconButton
        accessibilityLabel="Next month"
        glyph={ChevronRight}
        fill="sheetCard"
        isDirectional
        onPress={() => onShiftMonth(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margin aligns the last button's circle with the card below.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginEnd: -spacing.xs,
    marginBottom: spacing.sm,
  },
  title: { flex: 1, marginStart: spacing.xs },
})
