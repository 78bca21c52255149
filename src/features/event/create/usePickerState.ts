import { useState } from 'react'
import { Keyboard } from 'react-native'
import type { DatePickerProps } from '@/services/Services'
import type { ScheduleBound } from './schedule'

type PickerId = `${ScheduleBound}-${DatePickerProps['mode']}` | 'calendar'

export interface PickerState {
  openPickerId: PickerId | null
  togglePicker: (pickerId: PickerId) => void
  closePicker: () => void
}

/** Keeps at most one picker open, and dismisses the keyboard that would cover it. */
export const usePickerState = (): PickerState => {
  const [openPickerId, setOpenPickerId] = useState<PickerId | null>(null)
  return {
    openPickerId,
    togglePicker: pickerId => {
      Keyboard.dismiss()
      setOpenPickerId(current => (current === pickerId ? null : pickerId))
    },
    closePicker: () => setOpenPickerId(null),
  }
}
