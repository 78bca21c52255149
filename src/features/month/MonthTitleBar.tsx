import { format } from 'date-fns/format'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { useAnnouncement } from '@/components/useAnnouncement'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import { useFontScale } from '@/theme/useFontScale'

/** The widths of "September 2028" and "May 2028" at a font scale of 1. */
const FULL_TITLE_WIDTH = 184
const SHORT_TITLE_WIDTH = 114
const ARROWS_AND_MARGINS_WIDTH = 2 * (MIN_TOUCH_SIZE + spacing.md)

interface MonthTitleBarProps {
  monthStart: number
  onShiftMonth: (monthCount: number) => void
}

export const MonthTitleBar = ({ monthStart, onShiftMonth }: MonthTitleBarProps) => {
  // The title stays on one line, so that the sheet keeps its height between months.
  const availableWidth = useWindowDimensions().width - ARROWS_AND_MARGINS_WIDTH
  const fontScale = Math.min(useFontScale(), availableWidth / SHORT_TITLE_WIDTH)
  const isAbbreviated = availableWidth < FULL_TITLE_WIDTH * fontScale
  const title = format(monthStart, 'MMMM yyyy')
  useAnnouncement(title)
  return (
    <View style={styles.bar}>
      <AppText
        role="heading"
        aria-label={title}
        variant="heading"
        maxScale={fontScale}
        style={styles.title}>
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
