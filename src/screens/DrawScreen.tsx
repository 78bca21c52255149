import { Screen } from '@/components/Screen'

export const DrawScreen = () => <Screen />
