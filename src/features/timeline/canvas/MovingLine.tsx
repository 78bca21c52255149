import { useAnimatedProps, type SharedValue } from 'react-native-reanimated'
import { AnimatedPath, ROUND_STROKE } from '@/components/StrokePath'
import { getVisibleColor } from '@/theme/contrast'
import { useColors } from '@/theme/useColors'
import { toSvgPath } from '@/utils/polyline'
import type { PlacedEvent, TimelineLayout } from '../layout/types'
import { CanvasLayer } from './CanvasLayer'
import { toDotPath } from './markPaths'
import { interpolateLines, type Transition } from './transition'

/** The part of the draw transition after which the line is complete. */
const LINE_END_PROGRESS = 0.75
/** Dots trail the tip of the line by this fraction, and take as long again to grow. */
const DOT_LAG = 0.08
const MAX_FOLLOWING_DOT_COUNT = 24

interface FollowingDotProps {
  placed: PlacedEvent
  progress: SharedValue<number>
}

const FollowingDot = ({ placed, progress }: FollowingDotProps) => {
  const { background } = useColors()
  const { startFraction, radius } = placed
  const animatedProps = useAnimatedProps(() => {
    const growth = (progress.get() / LINE_END_PROGRESS - startFraction - DOT_LAG) / DOT_LAG
    return { strokeWidth: 2 * radius * Math.min(1, Math.max(0, growth)) }
  })
  const color = getVisibleColor(placed.event.color, background)
  return (
    <AnimatedPath
      {...ROUND_STROKE}
      d={toDotPath(placed)}
      stroke={color}
      animatedProps={animatedProps}
    />
  )
}

/** Returns a bounded, evenly spread sample of the dots. */
const sampleDots = (events: readonly PlacedEvent[]): PlacedEvent[] => {
  const stride = Math.ceil(events.length / MAX_FOLLOWING_DOT_COUNT)
  return events.filter((_, index) => index % stride === 0)
}

interface MovingLineProps {
  layout: TimelineLayout
  transition: Transition
  progress: SharedValue<number>
}

/** The line while it morphs or draws itself in. Its path is rebuilt on the UI thread. */
export const MovingLine = ({ layout, transition, progress }: MovingLineProps) => {
  const colors = useColors()
  const { line } = layout
  const animatedProps = useAnimatedProps(() => {
    const points =
      transition.kind === 'morph'
        ? interpolateLines(transition.from, line, progress.get())
        : line.slice(0, 1 + Math.round((progress.get() / LINE_END_PROGRESS) * line.length))
    return { d: toSvgPath(points) }
  })

  return (
    <CanvasLayer size={layout.viewport}>
      <AnimatedPath
        {...ROUND_STROKE}
        testID="moving-line"
        stroke={colors.lineRemaining}
        strokeWidth={layout.lineWidth}
        animatedProps={animatedProps}
      />
      {transition.kind === 'draw' &&
        sampleDots(layout.events).map(placed => (
          <FollowingDot key={placed.eventId} placed={placed} progress={progress} />
        ))}
    </CanvasLayer>
  )
}
