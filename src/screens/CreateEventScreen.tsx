import { SafeAreaProvider } from 'react-native-safe-area-context'
import { CreateEventForm } from '@/features/event/create/CreateEventForm'
import type { ScreenProps } from '@/types/navigation'

/** A native modal has safe-area insets of its own, so it needs its own provider. */
export const CreateEventScreen = ({ route }: ScreenProps<'CreateEvent'>) => (
  <SafeAreaProvider>
    <CreateEventForm start={route.params?.start} />
  </SafeAreaProvider>
)
