import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { useViewSize } from '@/components/useViewSize'
import { useClockStore, useRegionalSettings } from '@/store/appContext'
import type { RangeEvents } from '@/store/useRangeEvents'
import { spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE, textStyles } from '@/theme/typography'
import { useTextStyle } from '@/theme/useFontScale'
import type { Period } from '@/types/time'
import { getTextMetrics, measureText } from '../layout/text/textWidth'
import { getPeriodTitle } from '../periodText'

/** Only the label font has metrics. Inter ExtraBold is at most this much wider. */
const EXTRA_BOLD_WIDTH_RATIO = 1.06

const measureTitle = (title: string): number => {
  const metrics = getTextMetrics('label', textStyles.title.fontSize / textStyles.label.fontSize)
  return measureText(title, metrics) * EXTRA_BOLD_WIDTH_RATIO
}

interface PeriodTitleButtonProps {
  period: Period
  rangeEvents: RangeEvents
  onPress: () => void
}

export const PeriodTitleButton = ({ period, rangeEvents, onPress }: PeriodTitleButtonProps) => {
  const now = useClockStore(state => state.now)
  const { title, subtitle } = getPeriodTitle(period, rangeEvents, now, useRegionalSettings())
  const [size, handleLayout] = useViewSize()
  // The title shrinks to fit, at a constant line height, so that the canvas keeps its size.
  const maxScale = Math.min(BAR_MAX_FONT_SCALE, (size?.width ?? Infinity) / measureTitle(title))
  const { lineHeight } = useTextStyle('title', BAR_MAX_FONT_SCALE)
  const subtitleHeight = useTextStyle('subtitle', BAR_MAX_FONT_SCALE).lineHeight

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}. Choose a date`}
      onLayout={handleLayout}
      onPress={onPress}
      style={styles.button}>
      <AppText
        role="heading"
        variant="title"
        maxScale={maxScale}
        numberOfLines={1}
        style={{ lineHeight }}>
        {title}
      </AppText>
      <View style={[styles.subtitleRow, { height: subtitleHeight }]}>
        <AppText
          variant="subtitle"
          color="accent"
          maxScale={Math.max(1, maxScale)}
          numberOfLines={1}
          style={styles.subtitle}>
          {subtitle}
        </AppText>
        <Icon glyph={ChevronDown} size={16} color="accent" />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, marginStart: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  subtitle: { flexShrink: 1 },
})
