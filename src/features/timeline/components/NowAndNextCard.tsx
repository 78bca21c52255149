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

const MIN_WINDOW_WIDTH_WITH_ICON = 360

interface NowAndNextCardProps {
  period: Period
  rangeEvents: RangeEvents
  onPress: () => void
}

export const NowAndNextCard = ({ period, rangeEvents, onPress }: NowAndNextCardProps) => {
  const colors = useColors()
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_ICON
  const now = useClockStore(state => state.now)
  const { caption, title, color } = getNowAndNext(period, rangeEvents, now)
  const cardProps = {
    testID: 'now-and-next',
    style: [styles.card, { backgroundColor: colors.controlFill }],
  }
  const text = (
    <View style={styles.text}>
      <AppText variant="cardCaption" color="textSecondary" numberOfLines={1}>
        {caption}
      </AppText>
      <AppText variant="subtitle" numberOfLines={1}>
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
      {hasRoomForIcon && <Icon glyph={List} size={18} color="textSecondary" />}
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
