import type { Point, Rect } from '@/types/geometry'
import { clampValue } from '@/utils/number'
import { getBounds, getDistance } from '@/utils/polyline'

/** 1 is the side that `getNormalAtFraction` points to. */
export type Side = 1 | -1

/** The line in viewport coordinates, with the measurements that placement needs. */
export interface Track {
  line: readonly Point[]
  length: number
  /** Measured at the ends of the chords, so it can miss the tip of a corner. */
  bounds: Rect
  /** The outside of the line's large bends, at equal steps along it. */
  outerSides: readonly Side[]
}

const CHORD_COUNT = 40

/** The outer side changes only where the line turns back by more than this, in radians. */
const MIN_BEND_ANGLE = 1.75

/** A corner counts for at most this angle per chord, so a zigzag keeps one outer side. */
const MAX_CHORD_TURN = 0.75

const getChordEnds = (line: readonly Point[]): Point[] => {
  const step = (line.length - 1) / CHORD_COUNT
  const points: Point[] = []
  for (let index = 0; index <= CHORD_COUNT; index++) points.push(line[Math.round(index * step)])
  return points
}

/** Returns the total turn up to each chord, which grows on a clockwise bend. */
const getHeadings = (chordEnds: readonly Point[]): number[] => {
  const headings: number[] = []
  let heading = 0
  let previousAngle = 0
  for (let index = 0; index < CHORD_COUNT; index++) {
    const from = chordEnds[index]
    const to = chordEnds[index + 1]
    const angle = Math.atan2(to.y - from.y, to.x - from.x)
    const turn = ((angle - previousAngle + 3 * Math.PI) % (2 * Math.PI)) - Math.PI
    if (index > 0) heading += clampValue(turn, -MAX_CHORD_TURN, MAX_CHORD_TURN)
    headings.push(heading)
    previousAngle = angle
  }
  return headings
}

/** A line without a large bend has no outside; its upper side is used. */
const getInitialSide = (line: readonly Point[], headings: readonly number[]): Side => {
  let min = headings[0]
  let max = headings[0]
  for (const heading of headings) {
    if (heading - min > MIN_BEND_ANGLE) return 1
    if (max - heading > MIN_BEND_ANGLE) return -1
    min = Math.min(min, heading)
    max = Math.max(max, heading)
  }
  const totalTurn = headings[headings.length - 1] - headings[0]
  if (Math.abs(totalTurn) > 1) return totalTurn > 0 ? 1 : -1
  return line[line.length - 1].x >= line[0].x ? 1 : -1
}

const getOuterSides = (chordEnds: readonly Point[]): Side[] => {
  const headings = getHeadings(chordEnds)
  let side = getInitialSide(chordEnds, headings)
  const sides = headings.map(() => side)
  let inflectionIndex = 0
  headings.forEach((heading, index) => {
    const turn = side * (heading - headings[inflectionIndex])
    if (turn > 0) inflectionIndex = index
    if (turn >= -MIN_BEND_ANGLE) return
    side = side === 1 ? -1 : 1
    sides.fill(side, inflectionIndex)
    inflectionIndex = index
  })
  return sides
}

/** Chords across a sharp corner are shorter than the spacing, so the longest sample is used. */
const getSpacing = (line: readonly Point[]): number => {
  let spacing = 0
  for (let index = 1; index < line.length; index += 10) {
    spacing = Math.max(spacing, getDistance(line[index - 1], line[index]))
  }
  return spacing
}

export const createTrack = (line: readonly Point[]): Track => {
  const chordEnds = getChordEnds(line)
  return {
    line,
    length: Math.max(1, getSpacing(line) * (line.length - 1)),
    bounds: getBounds(chordEnds),
    outerSides: getOuterSides(chordEnds),
  }
}

export const getOuterSide = ({ outerSides }: Track, fraction: number): Side =>
  outerSides[Math.min(CHORD_COUNT - 1, Math.floor(fraction * CHORD_COUNT))]

/** Tells whether a vertex of the line between two fractions is within `distance` of `point`. */
export const isNearLine = (
  { line, length }: Track,
  point: Point,
  distance: number,
  startFraction = 0,
  endFraction = 1,
): boolean => {
  const lastIndex = line.length - 1
  const endIndex = Math.min(1, endFraction) * lastIndex
  let index = Math.ceil(Math.max(0, startFraction) * lastIndex)
  while (index <= endIndex) {
    const excess = getDistance(point, line[index]) - distance
    if (excess < 0) return true
    // No vertex within an arc length of `excess` can be near enough.
    index += Math.floor((excess * lastIndex) / length) + 1
  }
  return false
}
