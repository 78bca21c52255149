import type { Rect } from '@/types/geometry'
import { isOnLine } from './dots/tails'
import {
  fillCircle,
  fillPolyline,
  fillRect,
  fillSegment,
  fillSideMargins,
} from './geometry/fillShapes'
import { OccupancyGrid } from './geometry/OccupancyGrid'
import type { Track } from './geometry/track'
import { getLineEnds } from './lineEnds'
import type { PlacedEvent, PlacedLabel, TimelineLayoutInput } from './types'

export interface Obstacles {
  /** Everything that text must not cover. */
  forText: OccupancyGrid
  /** What a leader must not cross: dots, text and other leaders, but not the line or a tail. */
  forLeaders: OccupancyGrid
}

/** The clearance above and below text; beside it there is `TEXT_GAP`. */
const STROKE_CLEARANCE = 0.5

/** The horizontal clearance that text keeps from every obstacle. */
export const TEXT_GAP = 3

/** Added to `TEXT_GAP` between two labels, so that names on one row read separately. */
export const LABEL_PADDING = 2

/** Returns a grid that holds only the reserved rectangles. */
export const createGrid = ({
  viewport,
  reservedRects = [],
}: TimelineLayoutInput): OccupancyGrid => {
  const grid = new OccupancyGrid(viewport)
  for (const rect of reservedRects) fillRect(grid, rect)
  return grid
}

export const createObstacles = (input: TimelineLayoutInput): Obstacles => {
  const forText = createGrid(input)
  fillSideMargins(forText, input.viewport, input.style.sideMargin ?? 0)
  return { forText, forLeaders: createGrid(input) }
}

export const cloneObstacles = ({ forText, forLeaders }: Obstacles): Obstacles => ({
  forText: forText.clone(),
  forLeaders: forLeaders.clone(),
})

/** Adds the line, at a half-width of `radius`, and its start ring and arrowhead. */
export const addLine = (
  obstacles: Obstacles,
  track: Track,
  lineWidth: number,
  radius: number,
): void => {
  const { startRing, arrowhead } = getLineEnds(track.line, lineWidth)
  fillPolyline(obstacles.forText, track.line, radius)
  fillPolyline(obstacles.forText, arrowhead, lineWidth / 2 + STROKE_CLEARANCE)
  fillCircle(obstacles.forText, startRing, startRing.radius + startRing.strokeWidth)
}

/** The grid rounds outward, so a smaller box stands for a dot and leaves the gaps between dots. */
const fillDotCore = (grid: OccupancyGrid, { x, y, radius }: PlacedEvent, ratio: number): void => {
  const reach = Math.max(0.5, ratio * radius - 1)
  grid.fillBox(x - reach, y - reach, x + reach, y + reach)
}

/** The padding keeps a leader from cutting a corner between two samples of its ray. */
const fillLabelForLeaders = (grid: OccupancyGrid, rect: Rect): void =>
  fillRect(grid, rect, LABEL_PADDING, 1.5)

/** A tail on the line is not added, because `addLine` is given a radius that covers it. */
export const addDot = (
  obstacles: Obstacles,
  track: Track,
  dot: PlacedEvent,
  tailWidth: number,
): void => {
  fillCircle(obstacles.forText, dot, dot.radius + STROKE_CLEARANCE)
  if (!isOnLine(track, dot)) fillPolyline(obstacles.forText, dot.tailPoints, tailWidth / 2)
  fillDotCore(obstacles.forLeaders, dot, 0.8)
}

/** A label with a time keeps a gap above and below, so that the time reads with its own title. */
export const fillLabelForText = (grid: OccupancyGrid, label: PlacedLabel): void =>
  fillRect(grid, label, LABEL_PADDING, label.timeText === null ? 0 : 2)

export const addLabel = ({ forText, forLeaders }: Obstacles, label: PlacedLabel): void => {
  fillLabelForText(forText, label)
  fillLabelForLeaders(forLeaders, label)
  if (label.leader) {
    fillSegment(forText, label.leader.from, label.leader.to, 0.5)
    fillSegment(forLeaders, label.leader.from, label.leader.to, 0.5)
  }
}

/** Returns what a leader must not cross even as a last resort: the middles of dots, and names. */
export const createFallbackObstacles = (
  input: TimelineLayoutInput,
  dots: readonly PlacedEvent[],
  labels: readonly Rect[],
): OccupancyGrid => {
  const grid = createGrid(input)
  for (const dot of dots) fillDotCore(grid, dot, 0.55)
  for (const label of labels) fillLabelForLeaders(grid, label)
  return grid
}
