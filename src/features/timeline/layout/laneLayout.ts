import type { LaneDots } from './dots/lanes'
import { isOnLine } from './dots/tails'
import { crossesRect } from './geometry/rects'
import type { Track } from './geometry/track'
import { placeAllLabels } from './labels/allLabels'
import { isLongPeriod, labelHighlights, MAX_LABEL_COUNTS } from './labels/highlights'
import { LabelPlacer } from './labels/LabelPlacer'
import { reserveNowMarker } from './nowMarkerRoom'
import { addDot, addLine, createObstacles, type Obstacles } from './obstacles'
import { placeScaleMarks } from './scale/scaleMarks'
import type { LayoutContent, PlacedEvent, PlacedLabel, Steps, TimelineLayoutInput } from './types'

const HIGHLIGHT_OPTIONS = {
  maxWidthInEms: 10,
  reachInEms: 8,
  sideCost: 4,
}

/** A dot beside the line prefers its own side; the dots on the line alternate. */
const alternateLabelSides = (track: Track, dots: readonly PlacedEvent[]): void =>
  dots.forEach((dot, index) => {
    if (index > 0 && isOnLine(track, dot)) {
      dot.labelSide = dots[index - 1].labelSide === 'left' ? 'right' : 'left'
    }
  })

function* placeLabels(
  input: TimelineLayoutInput,
  track: Track,
  obstacles: Obstacles,
  dots: readonly PlacedEvent[],
): Steps<PlacedLabel[]> {
  const { period, priorityTime } = input
  if (!isLongPeriod(period) || dots.length <= MAX_LABEL_COUNTS[period.mode]) {
    return yield* placeAllLabels(input, track, obstacles, dots)
  }
  const placer = new LabelPlacer(input, track, obstacles, dots)
  const events = dots.map(dot => dot.event)
  labelHighlights(events, period, priorityTime, index =>
    placer.placeLabel(dots[index], HIGHLIGHT_OPTIONS),
  )
  return placer.finishLabels()
}

/** Annotates a period in which every event has a full-size dot and a tail. */
export function* getLaneContent(
  input: TimelineLayoutInput,
  track: Track,
  { dots, size }: LaneDots,
): Steps<LayoutContent> {
  const { style } = input
  const lineWidth = Math.min(style.lineWidth, Math.max(1.5, 0.6 * size.tailWidth))
  const obstacles = createObstacles(input)
  addLine(obstacles, track, lineWidth, Math.max(lineWidth, size.tailWidth) / 2)
  for (const dot of dots) addDot(obstacles, track, dot, size.tailWidth)
  const scaleMarks = placeScaleMarks(input, track, obstacles, 1)
  const nowBadgeRects = reserveNowMarker(input, track, obstacles)
  alternateLabelSides(track, dots)
  const labels = style.showsLabels ? yield* placeLabels(input, track, obstacles, dots) : []
  return {
    lineWidth,
    events: dots,
    bars: [],
    tailWidth: size.tailWidth,
    labels,
    scaleMarks: scaleMarks.filter(
      mark => !labels.some(({ leader }) => leader && crossesRect(leader, mark.textRect)),
    ),
    nowBadgeRects,
  }
}
