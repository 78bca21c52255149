import { Fragment, memo } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { REPOSITION_DURATION_MS } from '@/theme/motion'
import { textStyles } from '@/theme/typography'
import type { TimelineLayout } from '../layout/types'
import { toRectStyle } from './rectStyle'

const AnimatedText = Animated.createAnimatedComponent(AppText)

const REPOSITION = LinearTransition.duration(REPOSITION_DURATION_MS)

interface LabelLayerProps {
  layout: TimelineLayout
  finishedTime: number
}

/** Uses `Text`, because SVG text does not join Arabic letters on Android. */
export const LabelLayer = memo(({ layout, finishedTime }: LabelLayerProps) => {
  const titleHeight = textStyles.label.lineHeight * layout.style.fontScale

  return layout.labels.map(({ event, timeText, align, x, y, width, height }) => {
    const getLineProps = (top: number, lineHeight: number) => ({
      layout: REPOSITION,
      numberOfLines: 1,
      style: { ...toRectStyle({ x, y: top, width, height: lineHeight }), textAlign: align },
    })
    return (
      <Fragment key={event.id}>
        <AnimatedText
          testID="event-label"
          variant="label"
          color={event.end <= finishedTime ? 'textSecondary' : 'textPrimary'}
          {...getLineProps(y, titleHeight)}>
          {event.title}
        </AnimatedText>
        {timeText !== null && (
          <AnimatedText
            variant="caption"
            color="textSecondary"
            {...getLineProps(y + titleHeight, height - titleHeight)}>
            {timeText}
          </AnimatedText>
        )}
      </Fragment>
    )
  })
})
