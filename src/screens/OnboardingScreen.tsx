import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { OnboardingIntro } from '@/features/onboarding/OnboardingIntro'
import { useAppStores } from '@/store/appContext'
import { CONTENT_COLUMN, spacing } from '@/theme/metrics'
import type { ScreenProps } from '@/types/navigation'

export const OnboardingScreen = ({ navigation }: ScreenProps<'Onboarding'>) => {
  const { calendar, settings } = useAppStores()
  const [isRequesting, setIsRequesting] = useState(false)

  // After a denial the Timeline shows the permission panel, and offers drawing all the same.
  const finishOnboarding = async () => {
    setIsRequesting(true)
    const access = await calendar.getState().requestAccess()
    settings.getState().updateSettings({ onboarded: true })
    navigation.reset({
      routes: access === 'full' ? [{ name: 'Timeline' }, { name: 'Draw' }] : [{ name: 'Timeline' }],
    })
  }

  return (
    <Screen>
      <View style={styles.column}>
        <OnboardingIntro />
        <Button
          label="Continue"
          disabled={isRequesting}
          onPress={finishOnboarding}
          style={styles.button}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  button: { margin: spacing.md, marginTop: spacing.sm },
})
