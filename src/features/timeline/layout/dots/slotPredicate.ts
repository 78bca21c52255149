import { getDistance } from '@/utils/polyline'
import { fillCircle, fillPolyline, fillSideMargins } from '../geometry/fillShapes'
import { OccupancyGrid } from '../geometry/OccupancyGrid'
import type { Track } from '../geometry/track'
import { createGrid } from '../obstacles'
import type { PlacedEvent, TimelineLayoutInput } from '../types'
import { isOnLine } from './tails'

/** Tells whether a stacked dot cannot be centred at a position. */
export type SlotPredicate = (x: number, y: number) => boolean

/** Thicker boxes around the line would cover the first slot of some stacks. */
const LINE_BOX_THICKNESS = 2

/** Keeps stacked dots of `radius` off the edges of the viewport, the line and `lineDots`. */
export const createSlotPredicate = (
  input: TimelineLayoutInput,
  track: Track,
  lineDots: readonly PlacedEvent[],
  radius: number,
): SlotPredicate => {
  const { width, height } = input.viewport
  const grid = createGrid(input)
  grid.fillBox(0, 0, width, radius)
  grid.fillBox(0, height - radius, width, height)
  fillSideMargins(grid, input.viewport, (input.style.sideMargin ?? 0) + radius)
  fillPolyline(grid, track.line, 0, LINE_BOX_THICKNESS)

  // Stacks begin closer to a line dot than a grid resolves, so this one only selects exact tests.
  const dotGrid = new OccupancyGrid(input.viewport)
  for (const dot of lineDots) {
    fillCircle(dotGrid, dot, dot.radius + radius)
    if (!isOnLine(track, dot)) fillPolyline(grid, dot.tailPoints, dot.radius + radius)
  }
  const touchesDot = (x: number, y: number): boolean =>
    lineDots.some(dot => getDistance(dot, { x, y }) < dot.radius + radius)
  return (x, y) => grid.isOccupied(x, y) || (dotGrid.isOccupied(x, y) && touchesDot(x, y))
}
