import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { UnmirroredView } from '@/components/UnmirroredView'
import { useRegionalSettings } from '@/store/appContext'
import type { TimelineEvent } from '@/types/calendar'
import { describeEvent } from '@/utils/eventText'
import { toRectStyle } from '../canvas/rectStyle'
import type { TimelineScene } from '../hooks/useTimelineScene'
import { EventStepper } from './EventStepper'

/** In a fuller period, screen readers use the stepper or the event list. */
const MAX_DOT_COUNT = 60

interface AccessibleDotsProps {
  scene: TimelineScene
  summary: string
  onSelectEvents: (events: readonly TimelineEvent[]) => void
}

/** What a screen reader finds on the canvas: the stepper, and a button on each dot. */
export const AccessibleDots = memo(
  ({ scene: { layout, period }, summary, onSelectEvents }: AccessibleDotsProps) => {
    const regional = useRegionalSettings()
    const dots = layout.events.length <= MAX_DOT_COUNT ? layout.events : []
    return (
      <UnmirroredView style={StyleSheet.absoluteFill}>
        <EventStepper
          key={`${period.mode}/${period.start}`}
          summary={summary}
          placedEvents={layout.events}
          onSelectEvents={onSelectEvents}
        />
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
  },
)
