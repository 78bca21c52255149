import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Icon, type IconGlyph } from './Icon'
import { TextButton } from './TextButton'
import { useAnnouncement } from './useAnnouncement'

export interface BannerProps {
  glyph: IconGlyph
  title: string
  message: string
  action: { label: string; onPress: () => void }
  tone?: 'warning' | 'neutral'
}

export const Banner = ({ glyph, title, message, action, tone = 'warning' }: BannerProps) => {
  const colors = useColors()
  const isWarning = tone === 'warning'
  useAnnouncement(title)
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[isWarning ? 'warningFill' : 'controlFill'] },
      ]}>
      <Icon glyph={glyph} color={isWarning ? 'warning' : 'textSecondary'} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="segment" maxScale={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxScale={BAR_MAX_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      <TextButton variant="segment" maxScale={BAR_MAX_FONT_SCALE} {...action} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: spacing.sm + 2 },
})
