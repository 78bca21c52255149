// Checks labels with exact geometry and the font file. It shares no code with the layout.
import { readFileSync } from 'node:fs'
import { create, type Font } from 'fontkit'
import type { TimelineLayout } from '@/features/timeline/layout/types'
import type { Point, Rect, Size } from '@/types/geometry'

const MIN_READABLE_CHARACTER_COUNT = 8
const TOLERANCE = 0.01

export interface SceneLabel extends Rect {
  title: string
}

/** What is drawn, in a form that any label placer can be converted to. */
export interface Scene {
  viewport: Size
  fontSize: number
  labels: readonly SceneLabel[]
  dots: readonly (Point & { radius: number })[]
  strokes: readonly { points: readonly Point[]; width: number }[]
  otherRects: readonly Rect[]
}

// The path is relative to the project root, which is the working directory of tests and benchmarks.
const font = create(readFileSync('assets/fonts/Inter-SemiBold.ttf')) as Font
const emWidths = new Map<string, number>()

/** Returns the shaped width of `text` in the label font, with kerning. */
export const getShapedWidth = (text: string, fontSize: number): number => {
  const emWidth = emWidths.get(text) ?? font.layout(text).advanceWidth / font.unitsPerEm
  emWidths.set(text, emWidth)
  return emWidth * fontSize
}

export const truncateTitle = (title: string): string =>
  `${[...title].slice(0, MIN_READABLE_CHARACTER_COUNT).join('')}…`

export const rectsOverlap = (first: Rect, second: Rect): boolean =>
  first.x + TOLERANCE < second.x + second.width &&
  second.x + TOLERANCE < first.x + first.width &&
  first.y + TOLERANCE < second.y + second.height &&
  second.y + TOLERANCE < first.y + first.height

export const getDistanceToRect = (point: Point, rect: Rect): number =>
  Math.hypot(
    Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
    Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
  )

/** Samples every segment near `rect` at half-point steps. */
export const strokeOverlapsRect = (points: readonly Point[], width: number, rect: Rect): boolean =>
  points.slice(1).some((to, index) => {
    const from = points[index]
    const length = Math.hypot(to.x - from.x, to.y - from.y)
    if (getDistanceToRect(from, rect) > length + width) return false
    const stepCount = Math.max(1, Math.ceil(2 * length))
    return Array.from({ length: stepCount + 1 }, (_, step) => step / stepCount).some(ratio => {
      const point = { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio }
      return getDistanceToRect(point, rect) < width / 2 - TOLERANCE
    })
  })

/** Returns why `label` is not readable, or null when it is. */
export const findLabelDefect = (label: SceneLabel, scene: Scene): string | null => {
  const { viewport, fontSize } = scene
  const requiredWidth = Math.min(
    getShapedWidth(label.title, fontSize),
    getShapedWidth(truncateTitle(label.title), fontSize),
  )
  if (label.width + TOLERANCE < requiredWidth) return 'shows fewer than 8 characters'
  const isInside =
    label.x >= 0 &&
    label.y >= 0 &&
    label.x + label.width <= viewport.width &&
    label.y + label.height <= viewport.height
  if (!isInside) return 'leaves the viewport'
  if (scene.labels.some(other => other !== label && rectsOverlap(label, other))) {
    return 'overlaps a label'
  }
  if (scene.otherRects.some(rect => rectsOverlap(label, rect))) return 'overlaps other text'
  if (scene.dots.some(dot => getDistanceToRect(dot, label) < dot.radius - TOLERANCE)) {
    return 'overlaps a dot'
  }
  if (scene.strokes.some(stroke => strokeOverlapsRect(stroke.points, stroke.width, label))) {
    return 'overlaps the line, a tail, a bar or a leader'
  }
  return null
}

export const countReadableLabels = (scene: Scene): number =>
  scene.labels.filter(label => findLabelDefect(label, scene) === null).length

export const toScene = (layout: TimelineLayout): Scene => ({
  viewport: layout.viewport,
  fontSize: 13 * layout.style.fontScale,
  labels: layout.labels.map(label => ({ ...label, title: label.event.title })),
  dots: layout.events.filter(dot => dot.radius > 0),
  strokes: [
    { points: layout.line, width: layout.lineWidth },
    ...layout.events
      .filter(dot => dot.tailPoints.length > 0)
      .map(dot => ({ points: dot.tailPoints, width: layout.tailWidth })),
    ...layout.bars.map(bar => ({ points: [bar.from, bar.to], width: bar.width })),
    ...layout.labels.flatMap(({ leader }) =>
      leader ? [{ points: [leader.from, leader.to], width: 1 }] : [],
    ),
  ],
  otherRects: [...layout.reservedRects, ...layout.scaleMarks.map(mark => mark.textRect)],
})
