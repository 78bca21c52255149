import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { StrokePath } from '@/components/StrokePath'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { Size } from '@/types/geometry'
import type { NowMarker } from '../layout/types'
import { CanvasLayer } from './CanvasLayer'
import { toSegmentPath } from './markPaths'
import { toRectStyle } from './rectStyle'

const TICK_WIDTH = 3
const HALO_WIDTH = 6

interface NowLayerProps {
  size: Size
  marker: NowMarker
  timeText: string
}

export const NowLayer = ({ size, marker: { tick, badgeRect }, timeText }: NowLayerProps) => {
  const colors = useColors()
  const tickPath = toSegmentPath([tick])
  return (
    <>
      <CanvasLayer size={size}>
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
