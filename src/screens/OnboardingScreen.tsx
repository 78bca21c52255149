import { AppText } from '@/components/AppText'
import { Screen } from '@/components/Screen'

export const OnboardingScreen = () => (
  <Screen>
    <AppText role="heading">Meander</AppText>
  </Screen>
)
