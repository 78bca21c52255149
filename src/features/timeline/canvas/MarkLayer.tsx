import { memo } from 'react'
import { StrokePath } from '@/components/StrokePath'
import { getFadedColor, getVisibleColor } from '@/theme/contrast'
import { useColors } from '@/theme/useColors'
import { toSvgPath } from '@/utils/polyline'
import { getLineEnds } from '../layout/lineEnds'
import type { TimelineLayout } from '../layout/types'
import { buildMarkPaths, type MarkPath } from './markPaths'

const LEADER_OPACITY = 0.6

interface MarkLayerProps {
  layout: TimelineLayout
  /** Events that end by this time are faded. Infinity once the whole period has elapsed. */
  finishedTime: number
}

/** The SVG paths of leader lines, tails, the arrowhead, bars and dots. */
export const MarkLayer = memo(({ layout, finishedTime }: MarkLayerProps) => {
  const { background, lineElapsed, lineRemaining } = useColors()
  const { leaders, tails, bars, outlines, dots } = buildMarkPaths(layout, finishedTime, background)

  const getStroke = ({ color, isFinished, path, width }: MarkPath) => {
    const visibleColor = getVisibleColor(color, background)
    const stroke = isFinished ? getFadedColor(visibleColor, background) : visibleColor
    return { d: path, stroke, strokeWidth: width }
  }

  return (
    <>
      {leaders.map(leader => (
        <StrokePath key={leader.key} strokeOpacity={LEADER_OPACITY} {...getStroke(leader)} />
      ))}
      {tails.map(tail => (
        <StrokePath key={tail.key} testID="event-tails" {...getStroke(tail)} />
      ))}
      <StrokePath
        d={toSvgPath(getLineEnds(layout.line, layout.lineWidth).arrowhead)}
        stroke={finishedTime === Infinity ? lineElapsed : lineRemaining}
        strokeWidth={layout.lineWidth}
      />
      {bars.map(bar => (
        <StrokePath key={bar.key} strokeLinecap="butt" {...getStroke(bar)} />
      ))}
      {outlines.map(({ key, path, width }) => (
        <StrokePath key={key} d={path} stroke={background} strokeWidth={width} />
      ))}
      {dots.map(dot => (
        <StrokePath key={dot.key} {...getStroke(dot)} />
      ))}
    </>
  )
})
