import { memo } from 'react'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { AppText } from '@/components/AppText'
import { REPOSITION_DURATION_MS } from '@/theme/motion'
import type { TimelineLayout } from '../layout/types'
import { toRectStyle } from './rectStyle'

const REPOSITION = LinearTransition.duration(REPOSITION_DURATION_MS)

interface LabelLayerProps {
  layout: TimelineLayout
  finishedTime: number
}

/** Uses `Text`, because SVG text does not join Arabic letters on Android. */
export const LabelLayer = memo(({ layout, finishedTime }: LabelLayerProps) => (
  <>
    {layout.labels.map(label => (
      <Animated.View key={label.event.id} layout={REPOSITION} style={toRectStyle(label)}>
        <AppText
          testID="event-label"
          variant="label"
          color={label.event.end <= finishedTime ? 'textSecondary' : 'textPrimary'}
          numberOfLines={1}
          style={{ textAlign: label.align }}>
          {label.event.title}
        </AppText>
        {label.timeText !== null && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={{ textAlign: label.align }}>
            {label.timeText}
          </AppText>
        )}
      </Animated.View>
    ))}
  </>
))
