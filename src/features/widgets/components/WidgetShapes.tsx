import { Circle, G, Polyline } from 'react-native-svg'
import { ROUND_STROKE } from '@/components/StrokePath'
import { widgetColors, type WidgetAppearance } from '@/theme/widgetColors'
import type { Point } from '@/types/geometry'
import type { WidgetEvent, WidgetLayout, WidgetPolyline } from '@/types/widget'
import type { LineProgress } from '../render/lineProgress'
import { isFinished } from '../render/selectContent'

const FINISHED_OPACITY = 0.4
const GUIDE_WIDTH = 1
const RING_WIDTH_RATIO = 0.75

interface StrokeProps {
  points: WidgetPolyline
  color: string
  width: number
  opacity?: number
  testID?: string
}

export const Stroke = ({ color, width, ...polylineProps }: StrokeProps) => (
  <Polyline {...ROUND_STROKE} stroke={color} strokeWidth={width} {...polylineProps} />
)

const flattenPoints = (points: Point[]): WidgetPolyline => points.flatMap(({ x, y }) => [x, y])

interface WidgetShapesProps {
  layout: WidgetLayout
  progress: LineProgress
  events: readonly WidgetEvent[]
  appearance: WidgetAppearance
  now: number
}

/** Everything in a widget except its text, in the drawing order of the native widgets. */
export const WidgetShapes = ({ layout, progress, events, appearance, now }: WidgetShapesProps) => {
  const colors = widgetColors[appearance]
  const { width } = layout.line
  const [ringX, ringY, ringRadius] = layout.ring
  const getColor = ({ lightColor, darkColor }: WidgetEvent) =>
    ({ light: lightColor, dark: darkColor, monochrome: colors.textPrimary })[appearance]
  const getOpacity = (event: WidgetEvent) => (isFinished(event, now) ? FINISHED_OPACITY : 1)
  const renderLine = (points: Point[], color: string, testID?: string) =>
    points.length > 0 && (
      <Stroke points={flattenPoints(points)} color={color} width={width} testID={testID} />
    )

  return (
    <>
      {layout.guides.map((points, index) => (
        <Stroke key={index} points={points} color={colors.lineElapsed} width={GUIDE_WIDTH} />
      ))}
      {renderLine(progress.elapsed, colors.lineElapsed)}
      {renderLine(progress.remaining, colors.lineRemaining, 'widget-line')}
      <Circle
        cx={ringX}
        cy={ringY}
        r={ringRadius}
        fill={colors.widgetBackground}
        stroke={progress.fraction > 0 ? colors.lineElapsed : colors.lineRemaining}
        strokeWidth={RING_WIDTH_RATIO * width}
      />
      {layout.tails.map(({ event, points }) => (
        <G key={event}>
          {isFinished(events[event], now) && (
            <Stroke points={points} color={colors.widgetBackground} width={layout.tailWidth} />
          )}
          <Stroke
            points={points}
            color={getColor(events[event])}
            opacity={getOpacity(events[event])}
            width={layout.tailWidth}
          />
        </G>
      ))}
      <Stroke
        points={layout.arrow}
        color={progress.fraction === 1 ? colors.lineElapsed : colors.lineRemaining}
        width={width}
      />
      {layout.dots.map(({ event, circle: [x, y, radius] }, index) => (
        <G key={index}>
          <Circle
            cx={x}
            cy={y}
            r={radius + layout.dotOutlineWidth}
            fill={colors.widgetBackground}
          />
          <Circle
            cx={x}
            cy={y}
            r={radius}
            fill={getColor(events[event])}
            opacity={getOpacity(events[event])}
          />
        </G>
      ))}
      {renderLine(progress.tick, colors.nowTick, 'widget-tick')}
    </>
  )
}
