import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { UnmirroredView } from '@/components/UnmirroredView'
import { useRegionalSettings } from '@/store/appContext'
import type { TimelineEvent } from '@/types/calendar'
import { describeEvent } from '@/utils/eventText'
import { toRectStyle } from '../canvas/rectStyle'
import type { TimelineLayout } from '../layout/types'

/** In a fuller period, screen readers use the event list. */
const MAX_DOT_COUNT = 60

interface AccessibleDotsProps {
  layout: TimelineLayout
  summary: string
  onSelectEvents: (events: readonly TimelineEvent[]) => void
}

/** What a screen reader finds on the canvas: a summary, then each dot in time order. */
export const AccessibleDots = memo(({ layout, summary, onSelectEvents }: AccessibleDotsProps) => {
  const regional = useRegionalSettings()
  const dots = layout.events.length <= MAX_DOT_COUNT ? layout.events : []
  return (
    <UnmirroredView style={StyleSheet.absoluteFill}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
      {dots.map(({ event, x, y, radius }) => (
        <Touchable
          key={event.id}
          testID="event-dot"
          aria-label={describeEvent(event, regional)}
          onPress={() => onSelectEvents([event])}
          style={toRectStyle({
            x: x - radius,
            y: y - radius,
            width: 2 * radius,
            height: 2 * radius,
          })}
        />
      ))}
    </UnmirroredView>
  )
})
