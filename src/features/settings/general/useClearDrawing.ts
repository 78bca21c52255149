import { AccessibilityInfo } from 'react-native'
import { useDrawingStore, useNoticeStore, useServices } from '@/store/appContext'
import { MODE_NAMES, type Mode } from '@/types/mode'

/** Returns a function that asks for confirmation, clears the drawing and reports the outcome. */
export const useClearDrawing = (mode: Mode): (() => Promise<void>) => {
  const { system } = useServices()
  const clearDrawing = useDrawingStore(state => state.clearDrawing)
  const showNotice = useNoticeStore(state => state.showNotice)
  const modeName = MODE_NAMES[mode]

  const clearAndReport = async () => {
    try {
      await clearDrawing(mode)
      AccessibilityInfo.announceForAccessibility(`${modeName} drawing cleared`)
    } catch {
      showNotice({
        text: `Your ${modeName} drawing couldn’t be cleared.`,
        action: { label: 'Try again', onPress: clearAndReport },
      })
    }
  }

  return async () => {
    const isConfirmed = await system.confirm({
      title: `Clear your ${modeName} drawing?`,
      message: 'The line is removed from the Timeline and your widgets. Your events are kept.',
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
    })
    if (isConfirmed) await clearAndReport()
  }
}
