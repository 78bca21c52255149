import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCloseAfterSave } from '@/components/useCloseAfterSave'
import type { Confirmation } from '@/services/SystemGateway'
import { useServices } from '@/store/appContext'
import type { SaveStatus } from './useSaveEvent'

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this event?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
}

/** Closes the screen after a save, and asks before any other exit from an edited form. */
export const useFormExit = (isEdited: boolean, saveStatus: SaveStatus): void => {
  const navigation = useNavigation()
  const { system } = useServices()

  usePreventRemove(isEdited && saveStatus !== 'saved', async ({ data }) => {
    // A write in progress cannot be discarded.
    if (saveStatus === 'saving') return
    if (await system.confirm(DISCARD_CONFIRMATION)) navigation.dispatch(data.action)
  })

  useCloseAfterSave(saveStatus === 'saved')
}
