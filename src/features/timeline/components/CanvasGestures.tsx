import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes'
import { useMemo, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler'
import type { TimelineEvent } from '@/types/calendar'
import { playHaptic } from '@/utils/haptics'
import type { TimelineScene } from '../hooks/useTimelineScene'
import { findEventsAtPoint } from '../layout/hitTest'
import { ScrubberOverlay } from '../scrubber/ScrubberOverlay'
import { ScrubberReadout } from '../scrubber/ScrubberReadout'
import { getSlotEvents } from '../scrubber/slots'
import { findNearestPosition } from '../scrubber/trackLine'
import { LINE_TOUCH_RADIUS, useScrubber } from '../scrubber/useScrubber'

export interface CanvasActions {
  onSelectEvents: (events: readonly TimelineEvent[]) => void
  onAddEventAt: (start: number) => void
}

interface CanvasGesturesProps extends CanvasActions, PropsWithChildren {
  scene: TimelineScene
  isComplete: boolean
}

/** A tap opens events, a long press adds one and a drag scrubs. */
export const CanvasGestures = ({
  scene,
  isComplete,
  onSelectEvents,
  onAddEventAt,
  children,
}: CanvasGesturesProps) => {
  const { layout, period } = scene
  const events = useMemo(() => layout.events.map(placed => placed.event), [layout])
  const { gesture: pan, fraction, slot, hideScrubber } = useScrubber(layout.line, period, events)

  const tap = useTapGesture({
    runOnJS: true,
    onActivate: point => {
      hideScrubber()
      const tappedEvents = findEventsAtPoint(layout, point)
      if (tappedEvents.length > 0) onSelectEvents(tappedEvents)
    },
  })

  const longPress = useLongPressGesture({
    runOnJS: true,
    onActivate: point => {
      const nearest = findNearestPosition(layout.line, point)
      if (nearest.distance > LINE_TOUCH_RADIUS) return
      hideScrubber()
      playHaptic('impact')
      const time = period.start + nearest.fraction * (period.end - period.start)
      onAddEventAt(roundToNearestMinutes(time, { nearestTo: 15 }).getTime())
    },
  })

  const gesture = useCompetingGestures(pan, longPress, tap)

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          {children}
        </View>
      </GestureDetector>
      {slot && (
        <ScrubberOverlay layout={layout} fraction={fraction}>
          <ScrubberReadout
            period={period}
            slot={slot}
            events={getSlotEvents(events, slot)}
            isComplete={isComplete}
          />
        </ScrubberOverlay>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
})
