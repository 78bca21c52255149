import { memo } from 'react'
import { StrokePath } from '@/components/StrokePath'
import { CanvasLayer } from '@/features/timeline/canvas/CanvasLayer'
import { toDotPath } from '@/features/timeline/canvas/markPaths'
import { useColors } from '@/theme/useColors'
import type { Point, Size } from '@/types/geometry'
import { scaleToCanvas, toSvgPath } from '@/utils/polyline'

const GRID_SPACING = 24

/** Returns grid coordinates that are centred in `length`. */
const getGridOffsets = (length: number): number[] => {
  const count = Math.floor(length / GRID_SPACING)
  const first = (length - (count - 1) * GRID_SPACING) / 2
  return Array.from({ length: count }, (_, index) => first + index * GRID_SPACING)
}

interface CanvasBackgroundProps {
  size: Size
  /** The saved drawing, shown faintly where it was drawn. */
  previousPoints: readonly Point[] | undefined
}

export const CanvasBackground = memo(({ size, previousPoints }: CanvasBackgroundProps) => {
  const colors = useColors()
  const gridPath = getGridOffsets(size.height)
    .flatMap(y => getGridOffsets(size.width).map(x => toDotPath({ x, y })))
    .join('')
  return (
    <CanvasLayer size={size}>
      <StrokePath d={gridPath} stroke={colors.separator} strokeWidth={1.5} strokeOpacity={0.7} />
      {previousPoints && (
        <StrokePath
          testID="previous-line"
          d={toSvgPath(scaleToCanvas(previousPoints, size))}
          stroke={colors.linePrevious}
          strokeWidth={3}
        />
      )}
    </CanvasLayer>
  )
})
