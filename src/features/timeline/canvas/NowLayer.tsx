import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { StrokePath } from '@/components/StrokePath'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { toSvgPath } from '@/utils/polyline'
import { placeNowMarker } from '../layout/nowMarker'
import type { TimelineLayout } from '../layout/types'
import { CanvasLayer } from './CanvasLayer'
import { toRectStyle } from './rectStyle'

const TICK_WIDTH = 3
const HALO_WIDTH = 6

interface NowLayerProps {
  layout: TimelineLayout
  fraction: number
  timeText: string
}

export const NowLayer = ({ layout, fraction, timeText }: NowLayerProps) => {
  const colors = useColors()
  const { tick, badgeRect } = placeNowMarker(layout, fraction, timeText)
  const tickPath = toSvgPath([tick.from, tick.to])
  return (
    <>
      <CanvasLayer size={layout.viewport}>
        <StrokePath d={tickPath} stroke={colors.background} strokeWidth={HALO_WIDTH} />
        <StrokePath
          testID="now-tick"
          d={tickPath}
          stroke={colors.nowTick}
          strokeWidth={TICK_WIDTH}
        />
      </CanvasLayer>
      {badgeRect && (
        <View style={[toRectStyle(badgeRect), styles.badge, { backgroundColor: colors.nowFill }]}>
          <AppText variant="captionStrong" color="nowText" numberOfLines={1} isCentered>
            {timeText}
          </AppText>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  badge: { justifyContent: 'center', borderRadius: radii.pill },
})
