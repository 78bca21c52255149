import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'
import type { DatePickerProps } from '@/services/Services'
import type { Weekday } from '@/types/time'

/** Android's date or time dialog. It opens on mount, and a re-render does not reset it. */
export const DialogDatePicker = (props: DatePickerProps) => {
  const { mode } = props

  const getDialogOptions = useEffectEvent(() => ({
    value: props.value,
    is24Hour: props.uses24HourClock,
    firstDayOfWeek: props.firstWeekday as Weekday,
  }))

  const reportResult = useEffectEvent((value?: Date) => {
    if (value) props.onChange(value)
    props.onClose()
  })

  useEffect(() => {
    let isOpen = true
    const handleClose = (value?: Date) => {
      if (!isOpen) return
      isOpen = false
      reportResult(value)
    }
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: (_event, value) => handleClose(value),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    })
    return () => {
      if (!isOpen) return
      isOpen = false
      // This rejects only when the activity, and the dialog with it, is already gone.
      DateTimePickerAndroid.dismiss(mode).catch(() => {})
    }
  }, [mode])

  return null
}
