import type { Point, Rect, Size } from '@/types/geometry'
import {
  getNormalAtFraction,
  getPointAtFraction,
  movePoint,
  resamplePolyline,
} from '@/utils/polyline'
import { getDistanceToRect, getGapBetweenRects, isInsideViewport } from './geometry/rects'
import { findBadgeRect, getBadgeSize } from './nowBadge'
import type { NowMarker, TimelineLayout } from './types'

const CLEARANCE = 1.5

/** Further from the tick than this, the badge would read as the time of an event. */
const MAX_BADGE_DISTANCE = 48

/** Leaders and bars are tested at this many points. */
const SEGMENT_SAMPLE_COUNT = 12

interface Disc extends Point {
  radius: number
}

/** Approximates the line, tails, dots, bars and leaders within `reach` of `center` with discs. */
const getNearbyDiscs = (layout: TimelineLayout, center: Point, reach: number): Disc[] => {
  const discs: Disc[] = []
  const isNearby = ({ x, y }: Point) =>
    Math.abs(x - center.x) < reach && Math.abs(y - center.y) < reach
  const addPoints = (points: readonly Point[], radius: number) => {
    for (const point of points) if (isNearby(point)) discs.push({ x: point.x, y: point.y, radius })
  }
  addPoints(layout.line, layout.lineWidth)
  for (const dot of layout.events) {
    if (dot.radius === 0) continue
    if (isNearby(dot)) discs.push(dot)
    if (dot.tailPoints.length > 0) addPoints(dot.tailPoints, layout.tailWidth / 2)
  }
  for (const bar of layout.bars) addPoints([bar.from, bar.to], bar.width)
  for (const { leader } of layout.labels) {
    if (leader) addPoints(resamplePolyline([leader.from, leader.to], SEGMENT_SAMPLE_COUNT), 0)
  }
  return discs
}

const isApart = (rect: Rect, other: Rect): boolean => getGapBetweenRects(rect, other) >= CLEARANCE

const findFreeBadgeRect = (layout: TimelineLayout, fraction: number, size: Size): Rect | null => {
  const { line, style, viewport } = layout
  const discs = getNearbyDiscs(
    layout,
    getPointAtFraction(line, fraction),
    2 * style.tickLength + size.width,
  )
  const textRects = [...layout.labels, ...layout.reservedRects]
  return findBadgeRect(
    line,
    fraction,
    style,
    size,
    rect =>
      isInsideViewport(rect, viewport, 0) &&
      isInsideViewport({ x: rect.x + rect.width, y: rect.y + rect.height }, viewport, 0) &&
      textRects.every(other => isApart(rect, other)) &&
      discs.every(disc => getDistanceToRect(disc, rect) >= disc.radius + CLEARANCE),
  )
}

const findReservedBadgeRect = (layout: TimelineLayout, center: Point, size: Size): Rect | null => {
  const [rect] = layout.nowBadgeRects
    .filter(candidate => getDistanceToRect(center, candidate) <= MAX_BADGE_DISTANCE)
    .sort((first, second) => getDistanceToRect(center, first) - getDistanceToRect(center, second))
  return rect ? { x: rect.x + (rect.width - size.width) / 2, y: rect.y, ...size } : null
}

/** Places the tick at `fraction` of the line, and a badge for `timeText`, without moving a label. */
export const placeNowMarker = (
  layout: TimelineLayout,
  fraction: number,
  timeText: string,
): NowMarker => {
  const center = getPointAtFraction(layout.line, fraction)
  const normal = getNormalAtFraction(layout.line, fraction)
  const reach = layout.style.tickLength / 2
  const size = getBadgeSize(timeText, layout.style)
  const badgeRect = layout.style.showsNowBadge
    ? (findFreeBadgeRect(layout, fraction, size) ?? findReservedBadgeRect(layout, center, size))
    : null
  return {
    tick: { from: movePoint(center, normal, -reach), to: movePoint(center, normal, reach) },
    badgeRect,
    visibleScaleMarks: layout.scaleMarks.filter(
      mark => !badgeRect || isApart(badgeRect, mark.textRect),
    ),
  }
}
