import List from 'lucide-react-native/icons/list'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorSwatch } from '@/components/ColorSwatch'
import { Icon } from '@/components/Icon'
import { Touchable } from '@/components/Touchable'
import { useClockStore } from '@/store/appContext'
import type { RangeEvents } from '@/store/useRangeEvents'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { Period } from '@/types/time'
import { getNowAndNext } from '../nowAndNext'

/** In a narrower window the card drops its icon and limits its text size, so its words stay whole. */
const MIN_REGULAR_WIDTH = 360
const NARROW_MAX_FONT_SCALE = 1.5

interface NowAndNextCardProps {
  period: Period
  rangeEvents: RangeEvents
  onPress: () => void
}

export const NowAndNextCard = ({ period, rangeEvents, onPress }: NowAndNextCardProps) => {
  const colors = useColors()
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH
  const maxScale = isNarrow ? NARROW_MAX_FONT_SCALE : undefined
  const now = useClockStore(state => state.now)
  const { caption, title, color } = getNowAndNext(period, rangeEvents, now)
  const cardProps = {
    testID: 'now-and-next',
    style: [styles.card, { backgroundColor: colors.controlFill }],
  }
  const text = (
    <View style={styles.text}>
      <AppText variant="cardCaption" color="textSecondary" maxScale={maxScale} numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="subtitle" maxScale={maxScale} numberOfLines={1}>
        {title}
      </AppText>
    </View>
  )

  if (rangeEvents.events.length === 0) {
    return (
      <View accessible {...cardProps}>
        {text}
        {rangeEvents.status === 'loading' && (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        )}
      </View>
    )
  }
  return (
    <Touchable
      aria-label={`${caption}, ${title}. Show all events`}
      onPress={onPress}
      {...cardProps}>
      {color && <ColorSwatch shape="bar" color={color} />}
      {text}
      {!isNarrow && <Icon glyph={List} size={18} color="textSecondary" />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.card + 2,
  },
  text: { flex: 1 },
})
