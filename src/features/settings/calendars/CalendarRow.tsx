import { Checkbox } from 'expo-checkbox'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Info from 'lucide-react-native/icons/info'
import Lock from 'lucide-react-native/icons/lock'
import { memo } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon, type IconGlyph } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { lightColors, type ColorName } from '@/theme/colors'
import { getVisibleColor } from '@/theme/contrast'
import { radii, CARD_ROW, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useFontScale, useTextStyle } from '@/theme/useFontScale'
import type { CalendarRef } from '@/types/calendar'
import { playHaptic } from '@/utils/haptics'
import { truncateText } from '@/utils/text'
import type { ToggleCalendars } from './useToggleCalendars'

const CHECKBOX_SIZE = 22
const MAX_TITLE_LENGTH = 120

interface Mark {
  glyph: IconGlyph
  text: string
  color: ColorName
}

const NOT_SYNCED_MARK: Mark = { glyph: CloudOff, text: 'Not synced', color: 'warning' }
const READ_ONLY_MARK: Mark = { glyph: Lock, text: 'Read-only', color: 'textSecondary' }
const LAST_SELECTED_MARK: Mark = {
  glyph: Info,
  text: 'One calendar must stay on',
  color: 'textSecondary',
}

const MarkLabel = ({ glyph, text, color }: Mark) => {
  const { fontSize, lineHeight } = useTextStyle('footnote')
  return (
    <View style={styles.mark}>
      <View style={[styles.markIcon, { height: lineHeight }]}>
        <Icon glyph={glyph} size={fontSize} color={color} />
      </View>
      <AppText variant="footnote" color={color} style={styles.markText}>
        {text}
      </AppText>
    </View>
  )
}

const ColoredCheckbox = ({ color, isChecked }: { color: string; isChecked: boolean }) => {
  const colors = useColors()
  const size = CHECKBOX_SIZE * useFontScale(BAR_MAX_FONT_SCALE)
  // The check mark is white in both colour schemes, so the fill must contrast with white too.
  const fill = getVisibleColor(getVisibleColor(color, lightColors.card), colors.card)
  return (
    <View aria-hidden style={styles.checkboxFrame}>
      <Checkbox
        value={isChecked}
        color={fill}
        style={[styles.checkbox, { width: size, height: size }]}
      />
    </View>
  )
}

const reportLastSelected = () => {
  playHaptic('warning')
  AccessibilityInfo.announceForAccessibility(LAST_SELECTED_MARK.text)
}

interface CalendarRowProps {
  calendar: CalendarRef
  isSelected: boolean
  /** The only selected calendar, which cannot be deselected. */
  isLastSelected: boolean
  onToggle: ToggleCalendars
}

export const CalendarRow = memo(
  ({ calendar, isSelected, isLastSelected, onToggle }: CalendarRowProps) => {
    const title = truncateText(calendar.title, MAX_TITLE_LENGTH)
    const marks = [
      calendar.isSyncDisabled && NOT_SYNCED_MARK,
      !calendar.allowsModifications && READ_ONLY_MARK,
      isLastSelected && LAST_SELECTED_MARK,
    ].filter(mark => !!mark)

    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={[title, ...marks.map(mark => mark.text)].join(', ')}
        onPress={isLastSelected ? reportLastSelected : () => onToggle([calendar])}
        style={styles.row}>
        <ColoredCheckbox color={calendar.color} isChecked={isSelected} />
        <View style={styles.body}>
          <AppText>{title}</AppText>
          {marks.length > 0 && (
            <View style={styles.marks}>
              {marks.map(mark => (
                <MarkLabel key={mark.text} {...mark} />
              ))}
            </View>
          )}
        </View>
      </Touchable>
    )
  },
)

const styles = StyleSheet.create({
  row: { ...CARD_ROW, paddingVertical: spacing.sm },
  checkboxFrame: { pointerEvents: 'none' },
  checkbox: { borderRadius: radii.pill },
  body: { flex: 1 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  mark: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  markIcon: { justifyContent: 'center' },
  markText: { flexShrink: 1 },
})
