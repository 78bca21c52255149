import { useState } from 'react'
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native'
import { useRegionalSettings } from '@/store/appContext'
import type { TimelineEvent } from '@/types/calendar'
import { describeEvent } from '@/utils/eventText'
import type { PlacedEvent } from '../layout/types'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]

interface EventStepperProps {
  summary: string
  placedEvents: readonly PlacedEvent[]
  onSelectEvents: (events: readonly TimelineEvent[]) => void
}

/**
 * Speaks the summary, and steps through the events in time order on a swipe up or down. The dots
 * alone cannot, because screen readers order them by their position on the screen.
 */
export const EventStepper = ({ summary, placedEvents, onSelectEvents }: EventStepperProps) => {
  const regional = useRegionalSettings()
  const [requestedIndex, setRequestedIndex] = useState(0)
  const lastIndex = placedEvents.length - 1
  if (lastIndex < 0) {
    return <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill} />
  }

  const index = Math.min(requestedIndex, lastIndex)
  const { event } = placedEvents[index]
  const handleAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (actionName === 'activate') onSelectEvents([event])
    else setRequestedIndex(actionName === 'increment' ? index + 1 : Math.max(0, index - 1))
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuetext={describeEvent(event, regional)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={() => onSelectEvents([event])}
      style={StyleSheet.absoluteFill}
    />
  )
}
