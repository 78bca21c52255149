import type { Steps } from '@/utils/steps'
import type { LaneDots } from './dots/lanes'
import { isOnLine } from './dots/tails'
import { crossesRect } from './geometry/rects'
import type { Track } from './geometry/track'
import { placeAllLabels } from './labels/allLabels'
import { isLongPeriod, labelHighlights } from './labels/highlights'
import { getLabelLimit } from './labels/labelLimit'
import { LabelPlacer } from './labels/LabelPlacer'
import { reserveNowMarker } from './nowMarkerReservation'
import { addDot, addLine, createObstacles, type Obstacles } from './obstacles'
import { placeScaleMarks } from './scale/scaleMarks'
import type { LayoutContent, PlacedEvent, PlacedLabel, TimelineLayoutInput } from './types'

/** Up to this count, a month or a year names every event that it can. */
const MAX_FULLY_NAMED_COUNT = 16

const HIGHLIGHT_OPTIONS = { maxWidthInEms: 12, reachInEms: 6, sideCost: 4 }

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
  if (!isLongPeriod(input.period) || dots.length <= MAX_FULLY_NAMED_COUNT) {
    return yield* placeAllLabels(input, track, obstacles, dots)
  }
  const placer = new LabelPlacer(input, track, obstacles, dots)
  const events = dots.map(dot => dot.event)
  const placeLabel = (index: number) => placer.placeLabel(dots[index], HIGHLIGHT_OPTIONS)
  labelHighlights(events, input.period, input.priorityTime, placeLabel, getLabelLimit(input))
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
