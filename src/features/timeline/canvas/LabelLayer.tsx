import { Fragment, memo } from 'react'
import type { TextStyle } from 'react-native'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { REPOSITION_DURATION_MS } from '@/theme/motion'
import { useColors } from '@/theme/useColors'
import { useTextStyle } from '@/theme/useFontScale'
import type { TimelineLayout } from '../layout/types'

const LINE_PROPS = {
  allowFontScaling: false,
  numberOfLines: 1,
  layout: LinearTransition.duration(REPOSITION_DURATION_MS),
}

interface LabelLayerProps {
  layout: TimelineLayout
  finishedTime: number
}

/**
 * Uses `Text`, because SVG text does not join Arabic letters on Android. Styles are resolved once
 * for the layer, which is cheaper than an `AppText` with its own subscriptions for each name.
 */
export const LabelLayer = memo(({ layout, finishedTime }: LabelLayerProps) => {
  const { textPrimary, textSecondary } = useColors()
  const titleStyle = useTextStyle('label')
  const timeStyle = useTextStyle('caption')

  return layout.labels.map(({ event, timeText, align, x, y, width }) => {
    const column: TextStyle = { position: 'absolute', left: x, width, textAlign: align }
    const titleColor = event.end <= finishedTime ? textSecondary : textPrimary
    const timeTop = y + (titleStyle.lineHeight ?? 0)
    return (
      <Fragment key={event.id}>
        <Animated.Text
          {...LINE_PROPS}
          testID="event-label"
          style={{ ...titleStyle, ...column, top: y, color: titleColor }}>
          {event.title}
        </Animated.Text>
        {timeText !== null && (
          <Animated.Text
            {...LINE_PROPS}
            style={{ ...timeStyle, ...column, top: timeTop, color: textSecondary }}>
            {timeText}
          </Animated.Text>
        )}
      </Fragment>
    )
  })
})
