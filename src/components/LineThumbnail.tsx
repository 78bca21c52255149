import { View } from 'react-native'
import Svg from 'react-native-svg'
import { useColors } from '@/theme/useColors'
import type { Point } from '@/types/geometry'
import { fitPolyline, toSvgPath } from '@/utils/polyline'
import { StrokePath } from './StrokePath'

const STROKE_WIDTH = 1.75

interface LineThumbnailProps {
  points: readonly Point[]
  size: number
}

export const LineThumbnail = ({ points, size }: LineThumbnailProps) => {
  const colors = useColors()
  const innerSize = size - 2 * STROKE_WIDTH
  const bounds = { x: STROKE_WIDTH, y: STROKE_WIDTH, width: innerSize, height: innerSize }
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <StrokePath
          d={toSvgPath(fitPolyline(points, bounds))}
          stroke={colors.lineRemaining}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </View>
  )
}
