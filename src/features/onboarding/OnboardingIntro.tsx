import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Lock from 'lucide-react-native/icons/lock'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { OnboardingIllustration } from './OnboardingIllustration'

const FACTS = [
  { glyph: CalendarDays, text: 'It needs full access to your calendar to show and add events.' },
  { glyph: Lock, text: 'Everything stays on this phone. No account, no tracking.' },
]

export const OnboardingIntro = () => (
  <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
    <OnboardingIllustration />
    <AppText role="heading" variant="display" maxScale={BAR_MAX_FONT_SCALE}>
      See your day{'\n'}as a shape
    </AppText>
    <AppText color="textSecondary">
      Draw any line. Meander puts your events along it, so one glance shows what is done and what is
      next.
    </AppText>
    {FACTS.map(({ glyph, text }) => (
      <View key={text} style={styles.fact}>
        <IconTile fill="controlFill">
          <Icon glyph={glyph} size={18} />
        </IconTile>
        <AppText variant="callout" style={styles.factText}>
          {text}
        </AppText>
      </View>
    ))}
  </ScrollView>
)

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  factText: { flex: 1 },
})
