import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { StrokePath } from '@/components/StrokePath'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { Rect } from '@/types/geometry'
import type { Segment } from '../layout/types'
import { toSegmentPath } from './markPaths'
import { toRectStyle } from './rectStyle'

const TICK_WIDTH = 3
const HALO_WIDTH = 6

export const NowTick = ({ tick }: { tick: Segment }) => {
  const colors = useColors()
  const path = toSegmentPath([tick])
  return (
    <>
      <StrokePath d={path} stroke={colors.background} strokeWidth={HALO_WIDTH} />
      <StrokePath testID="now-tick" d={path} stroke={colors.nowTick} strokeWidth={TICK_WIDTH} />
    </>
  )
}

interface NowBadgeProps {
  rect: Rect
  timeText: string
}

export const NowBadge = ({ rect, timeText }: NowBadgeProps) => {
  const colors = useColors()
  return (
    <View style={[toRectStyle(rect), styles.badge, { backgroundColor: colors.nowFill }]}>
      <AppText variant="captionStrong" color="nowText" numberOfLines={1} isCentered>
        {timeText}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', borderRadius: radii.pill },
})
