import { getNormalAtFraction, getPointAtFraction, movePoint } from '@/utils/polyline'
import { getFraction } from '@/utils/timeRange'
import { fillRect, fillSegment } from '../geometry/fillShapes'
import { getRectBeyond } from '../geometry/rects'
import { getOuterSide, type Side, type Track } from '../geometry/track'
import type { Obstacles } from '../obstacles'
import { getTextMetrics, measureText } from '../text/textWidth'
import type { PlacedScaleMark, TimelineLayoutInput } from '../types'
import { getScaleSteps } from './scaleSteps'

/** The tick spans these distances from the edge of the line. */
const TICK_START = 2
const TICK_END = 7

/** Text may move this much further out to clear a lane. */
const TEXT_SHIFTS = [0, 4, 10, 19]

const TEXT_PADDING = 2

/**
 * Places the scale and adds it to `obstacles`. `preferredSide` is 1 for the outside of the line and
 * -1 for the inside. A mark with no space on either side is left out.
 */
export const placeScaleMarks = (
  { period, style, formatOptions }: TimelineLayoutInput,
  track: Track,
  obstacles: Obstacles,
  preferredSide: Side,
): PlacedScaleMark[] => {
  if (!style.showsScale) return []
  const metrics = getTextMetrics('caption', style.fontScale)
  const lineRadius = style.lineWidth / 2
  // The now tick passes between the line and the text.
  const textOffset = Math.max(lineRadius + TICK_END + 2, style.tickLength / 2)

  const placeMark = (time: number, text: string): PlacedScaleMark | null => {
    const fraction = getFraction(period, time)
    const point = getPointAtFraction(track.line, fraction)
    const normal = getNormalAtFraction(track.line, fraction)
    const size = { width: measureText(text, metrics), height: metrics.lineHeight }
    const firstSide = preferredSide * getOuterSide(track, fraction)
    for (const shift of TEXT_SHIFTS) {
      for (const side of [firstSide, -firstSide]) {
        const direction = { x: side * normal.x, y: side * normal.y }
        const textRect = getRectBeyond(
          movePoint(point, direction, textOffset + shift),
          direction,
          size,
        )
        const { x, y, width, height } = textRect
        if (
          !obstacles.forText.isBoxFree(x - TEXT_PADDING, y, x + width + TEXT_PADDING, y + height)
        ) {
          continue
        }
        const from = movePoint(point, direction, lineRadius + TICK_START)
        return {
          text,
          textRect,
          tick: { from, to: movePoint(point, direction, lineRadius + TICK_END) },
        }
      }
    }
    return null
  }

  return getScaleSteps(period, track.length / metrics.fontSize, formatOptions).flatMap(step => {
    const mark = placeMark(step.time, step.text)
    if (!mark) return []
    fillRect(obstacles.forText, mark.textRect, 2 * TEXT_PADDING, 1)
    fillRect(obstacles.forLeaders, mark.textRect)
    fillSegment(obstacles.forText, mark.tick.from, mark.tick.to, 0.5)
    return [mark]
  })
}
