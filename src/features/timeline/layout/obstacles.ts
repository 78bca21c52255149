import { fillCircle, fillPolyline, fillRect } from './geometry/fillShapes'
import { OccupancyGrid } from './geometry/OccupancyGrid'
import type { Track } from './geometry/track'
import { getLineEnds } from './lineEnds'
import type { PlacedEvent, TimelineLayoutInput } from './types'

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

export const createObstacles = ({
  viewport,
  reservedRects = [],
}: TimelineLayoutInput): Obstacles => {
  const forText = new OccupancyGrid(viewport)
  for (const rect of reservedRects) fillRect(forText, rect)
  return { forText, forLeaders: forText.clone() }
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
  fillPolyline(obstacles.forText, track.line, radius + STROKE_CLEARANCE)
  fillPolyline(obstacles.forText, arrowhead, lineWidth / 2 + STROKE_CLEARANCE)
  fillCircle(obstacles.forText, startRing, startRing.radius + startRing.strokeWidth)
}

export const addDot = (obstacles: Obstacles, dot: PlacedEvent, tailWidth: number): void => {
  fillCircle(obstacles.forText, dot, dot.radius + STROKE_CLEARANCE)
  fillPolyline(obstacles.forText, dot.tailPoints, tailWidth / 2 + STROKE_CLEARANCE)
  // The grid rounds outward, so a smaller box approximates the dot and leaves the gaps between dots.
  const core = Math.max(0, 0.8 * dot.radius - 1)
  obstacles.forLeaders.fillBox(dot.x - core, dot.y - core, dot.x + core, dot.y + core)
}
