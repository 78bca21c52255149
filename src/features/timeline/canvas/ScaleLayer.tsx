import { AppText } from '@/components/AppText'
import { StrokePath } from '@/components/StrokePath'
import { useColors } from '@/theme/useColors'
import type { PlacedScaleMark } from '../layout/types'
import { toSegmentPath } from './markPaths'
import { toRectStyle } from './rectStyle'

interface ScaleProps {
  marks: readonly PlacedScaleMark[]
}

export const ScaleTicks = ({ marks }: ScaleProps) => {
  const colors = useColors()
  return (
    <StrokePath
      d={toSegmentPath(marks.map(mark => mark.tick))}
      stroke={colors.separator}
      strokeWidth={1}
    />
  )
}

export const ScaleLabels = ({ marks }: ScaleProps) =>
  marks.map(({ text, textRect }, index) => (
    <AppText
      key={index}
      variant="caption"
      color="textSecondary"
      isCentered
      style={toRectStyle(textRect)}>
      {text}
    </AppText>
  ))
