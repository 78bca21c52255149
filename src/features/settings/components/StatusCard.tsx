import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon, type IconGlyph } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { useAnnouncement } from '@/components/useAnnouncement'
import { spacing } from '@/theme/metrics'
import { useIsLargeText } from '@/theme/useFontScale'
import { ActionRow, type ActionRowProps } from './ActionRow'
import { Section } from './Section'

interface StatusCardProps {
  glyph: IconGlyph
  title: string
  message: string
  /** `result` and `warning` are announced to screen readers. */
  tone?: 'note' | 'result' | 'warning'
  action?: ActionRowProps
}

export const StatusCard = ({ glyph, title, message, tone = 'note', action }: StatusCardProps) => {
  const isLargeText = useIsLargeText()
  const isWarning = tone === 'warning'
  useAnnouncement(tone === 'note' ? null : title)
  return (
    <Section>
      <View accessible style={[styles.content, !isLargeText && styles.sideBySide]}>
        <IconTile fill={isWarning ? 'warningFill' : 'accentFill'}>
          <Icon glyph={glyph} size={18} color={isWarning ? 'warning' : 'accent'} />
        </IconTile>
        <View style={styles.text}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="callout" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <ActionRow {...action} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: spacing.md },
  sideBySide: { flexDirection: 'row' },
  text: { flexShrink: 1, gap: 2 },
})
