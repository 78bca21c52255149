import PencilLine from 'lucide-react-native/icons/pencil-line'
import Plus from 'lucide-react-native/icons/plus'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { useIsLargeText } from '@/theme/useFontScale'

interface TimelineFooterProps extends PropsWithChildren {
  /** Omitted when the mode has no drawing. */
  onRedraw?: () => void
  onAddEvent: () => void
}

/** `children` is the card beside the buttons; at large text sizes the buttons stack to leave it more width. */
export const TimelineFooter = ({ onRedraw, onAddEvent, children }: TimelineFooterProps) => {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const buttonStyle = [styles.button, isLargeText && styles.stackedButton]
  return (
    <View style={styles.footer}>
      {children}
      <View style={isLargeText ? styles.buttonColumn : styles.buttonRow}>
        {onRedraw && (
          <Touchable
            aria-label="Redraw"
            onPress={onRedraw}
            style={[buttonStyle, { backgroundColor: colors.controlFill }]}>
            <Icon glyph={PencilLine} />
            {!isLargeText && (
              <AppText variant="captionStrong" maxScale={BAR_MAX_FONT_SCALE}>
                Redraw
              </AppText>
            )}
          </Touchable>
        )}
        <Touchable
          aria-label="Add event"
          onPress={onAddEvent}
          style={[buttonStyle, { backgroundColor: colors.accent }]}>
          <Icon glyph={Plus} size={26} color="accentText" />
        </Touchable>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 12,
  },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  buttonColumn: { height: 2 * MIN_TOUCH_SIZE + spacing.xs, gap: spacing.xs },
  stackedButton: { flex: 1 },
  button: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radii.card + 2,
  },
})
