import { AppText } from '@/components/AppText'
import { StrokePath } from '@/components/StrokePath'
import { useColors } from '@/theme/useColors'
import type { Size } from '@/types/geometry'
import type { PlacedScaleMark } from '../layout/types'
import { CanvasLayer } from './CanvasLayer'
import { toSegmentPath } from './markPaths'
import { toRectStyle } from './rectStyle'

interface ScaleLayerProps {
  size: Size
  marks: readonly PlacedScaleMark[]
}

export const ScaleLayer = ({ size, marks }: ScaleLayerProps) => {
  const colors = useColors()
  return (
    <>
      <CanvasLayer size={size}>
        <StrokePath
          d={toSegmentPath(marks.map(mark => mark.tick))}
          stroke={colors.separator}
          strokeWidth={1}
        />
      </CanvasLayer>
      {marks.map(({ text, textRect }, index) => (
        <AppText
          key={index}
          testID="scale-label"
          variant="caption"
          color="textSecondary"
          isCentered
          style={toRectStyle(textRect)}>
          {text}
        </AppText>
      ))}
    </>
  )
}
