import { useMemo } from 'react'
import { Circle } from 'react-native-svg'
import { StrokePath } from '@/components/StrokePath'
import { useColors } from '@/theme/useColors'
import { slicePolyline, toSvgPath } from '@/utils/polyline'
import { getLineEnds } from '../layout/lineEnds'
import type { TimelineLayout } from '../layout/types'
import { CanvasLayer } from './CanvasLayer'

interface LineLayerProps {
  layout: TimelineLayout
  elapsedFraction: number
}

/** The whole line in the elapsed colour, under its remaining part and its start ring. */
export const LineLayer = ({ layout, elapsedFraction }: LineLayerProps) => {
  const colors = useColors()
  const { line, lineWidth } = layout
  const linePath = useMemo(() => toSvgPath(line), [line])
  const { startRing } = getLineEnds(line, lineWidth)

  return (
    <CanvasLayer size={layout.viewport}>
      <StrokePath
        testID="timeline-line"
        d={linePath}
        stroke={colors.lineElapsed}
        strokeWidth={lineWidth}
      />
      {elapsedFraction < 1 && (
        <StrokePath
          d={toSvgPath(slicePolyline(line, elapsedFraction, 1))}
          stroke={colors.lineRemaining}
          strokeWidth={lineWidth}
        />
      )}
      <Circle
        cx={startRing.x}
        cy={startRing.y}
        r={startRing.radius}
        fill={colors.background}
        stroke={elapsedFraction > 0 ? colors.lineElapsed : colors.lineRemaining}
        strokeWidth={startRing.strokeWidth}
      />
    </CanvasLayer>
  )
}
