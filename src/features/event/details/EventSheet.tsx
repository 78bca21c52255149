import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ColorSwatch } from '@/components/ColorSwatch'
import { ErrorText } from '@/components/ErrorText'
import { FormRow } from '@/components/FormRow'
import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Sheet, SheetContent } from '@/components/Sheet'
import { useCloseSheet } from '@/components/useCloseSheet'
import { useCalendarStore, useRegionalSettings, useServices } from '@/store/appContext'
import { spacing } from '@/theme/metrics'
import type { TimelineEvent } from '@/types/calendar'
import { formatEventDetail, formatEventTime, isMultiDay } from '@/utils/eventText'

/** Longer titles use a smaller style, so that the details stay in view. */
const MAX_LARGE_TITLE_LENGTH = 40

const OpenInCalendarButton = ({ eventId }: { eventId: string }) => {
  const { calendar } = useServices()
  const closeSheet = useCloseSheet()
  const [error, setError] = useState<string | null>(null)
  // The sheet closes, because the event may be edited or deleted in the other app.
  const openEvent = () =>
    calendar
      .openEvent(eventId)
      .then(closeSheet, () => setError('Your calendar app couldn’t be opened.'))
  return (
    <>
      <ErrorText message={error} isCentered />
      <Button variant="sheet" label="Open in Calendar" onPress={openEvent} />
    </>
  )
}

interface EventSheetProps {
  event: TimelineEvent
  onClose: () => void
}

export const EventSheet = ({ event, onClose }: EventSheetProps) => {
  const regional = useRegionalSettings()
  const calendar = useCalendarStore(state =>
    state.calendars.find(({ id }) => id === event.calendarId),
  )
  const timeText = formatEventTime(event, regional)
  const titleVariant = event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'

  return (
    <Sheet accessibilityLabel={event.title} onClose={onClose}>
      <SheetContent>
        <View style={styles.titleRow}>
          <ColorSwatch shape="bar" color={event.color} />
          <AppText role="heading" variant={titleVariant} style={styles.title}>
            {event.title}
          </AppText>
        </View>
        <Card>
          <FormRow
            leading={
              <IconTile>
                <Icon glyph={Clock} size={18} />
              </IconTile>
            }
            label={isMultiDay(event) ? timeText.replace(' – ', ' –\n') : timeText}
            detail={formatEventDetail(event, regional)}
          />
          {!!event.location && (
            <FormRow
              leading={
                <IconTile>
                  <Icon glyph={MapPin} size={18} />
                </IconTile>
              }
              label={event.location}
            />
          )}
          {calendar && (
            <FormRow
              leading={
                <IconTile>
                  <ColorSwatch color={calendar.color} />
                </IconTile>
              }
              label={calendar.title}
              value={calendar.sourceName}
            />
          )}
        </Card>
        <OpenInCalendarButton eventId={event.id} />
      </SheetContent>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
})
