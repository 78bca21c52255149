import type { Point } from '@/types/geometry'
import { toSvgPath } from '@/utils/polyline'
import type { Segment, TimelineLayout } from '../layout/types'

const LEADER_WIDTH = 1

/** All marks of one colour, width and state, as one SVG path. */
export interface MarkPath {
  key: string
  color: string
  width: number
  isFinished: boolean
  path: string
}

export interface MarkPaths {
  leaders: MarkPath[]
  tails: MarkPath[]
  bars: MarkPath[]
  outlines: MarkPath[]
  dots: MarkPath[]
}

/** A very short stroke with round caps is a dot, in far less path data than two arcs. */
export const toDotPath = ({ x, y }: Point): string =>
  `M${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}h.01`

export const toSegmentPath = (segments: readonly Segment[]): string =>
  segments.map(({ from, to }) => toSvgPath([from, to])).join('')

const createPathGroups = () => {
  const groups = new Map<string, MarkPath>()
  return {
    addPath: (path: string, color: string, width: number, isFinished: boolean) => {
      const key = `${color}/${width}/${isFinished}`
      const group = groups.get(key)
      if (group) group.path += path
      else groups.set(key, { key, color, width, isFinished, path })
    },
    getPaths: () => [...groups.values()],
  }
}

/**
 * Merges the marks of `layout` into a few paths, so that the view count does not grow with the
 * event count. Events that end at or before `finishedTime` are finished.
 */
export const buildMarkPaths = (
  layout: TimelineLayout,
  finishedTime: number,
  background: string,
): MarkPaths => {
  const leaders = createPathGroups()
  const tails = createPathGroups()
  const bars = createPathGroups()
  const outlines = createPathGroups()
  const dots = createPathGroups()

  for (const { leader, event } of layout.labels) {
    if (leader) leaders.addPath(toSegmentPath([leader]), event.color, LEADER_WIDTH, false)
  }
  for (const bar of layout.bars) {
    bars.addPath(toSegmentPath([bar]), bar.color, bar.width, bar.end <= finishedTime)
  }
  for (const placed of layout.events) {
    const { event, radius, outlineWidth, tailPoints } = placed
    if (radius === 0) continue
    const isFinished = event.end <= finishedTime
    const dotPath = toDotPath(placed)
    dots.addPath(dotPath, event.color, 2 * radius, isFinished)
    if (outlineWidth > 0) outlines.addPath(dotPath, background, 2 * (radius + outlineWidth), false)
    if (tailPoints.length > 0) {
      tails.addPath(toSvgPath(tailPoints), event.color, layout.tailWidth, isFinished)
    }
  }
  return {
    leaders: leaders.getPaths(),
    tails: tails.getPaths(),
    bars: bars.getPaths(),
    outlines: outlines.getPaths(),
    dots: dots.getPaths(),
  }
}
