import { HeaderAction } from './ScreenHeader'
import { useCloseSheet } from './useCloseSheet'

export const SheetDoneAction = () => (
  <HeaderAction label="Done" isPrimary onPress={useCloseSheet()} />
)
