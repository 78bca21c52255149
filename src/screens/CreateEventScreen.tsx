import { Screen } from '@/components/Screen'

export const CreateEventScreen = () => <Screen />
