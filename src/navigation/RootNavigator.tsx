import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, type ReactElement } from 'react'
import { useColorScheme } from 'react-native'
import { useWidgetSync } from '@/features/widgets/useWidgetSync'
import { CreateEventScreen } from '@/screens/CreateEventScreen'
import { DrawScreen } from '@/screens/DrawScreen'
import { OnboardingScreen } from '@/screens/OnboardingScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { TimelineScreen } from '@/screens/TimelineScreen'
import { WidgetPreviewScreen } from '@/screens/WidgetPreviewScreen'
import { useAppStores, useServices } from '@/store/appContext'
import { startSystemSync } from '@/store/startSystemSync'
import { useTimeZoneRestart } from '@/store/timeZoneRestart'
import type { RootRoutes } from '@/types/navigation'
import { TabLayout } from './TabLayout'

const Stack = createNativeStackNavigator<RootRoutes>()

const renderTabLayout = ({ children }: { children: ReactElement }) => (
  <TabLayout>{children}</TabLayout>
)

interface RootNavigatorProps {
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>
}

export const RootNavigator = ({ navigationRef }: RootNavigatorProps) => {
  const services = useServices()
  const stores = useAppStores()
  const theme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  const initialRouteName = stores.settings.getState().settings.onboarded ? 'Timeline' : 'Onboarding'

  useEffect(() => startSystemSync(stores, services.calendar), [stores, services])
  useTimeZoneRestart()
  useWidgetSync()

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Group
          screenLayout={renderTabLayout}
          screenOptions={{ animation: 'none', gestureEnabled: false }}>
          <Stack.Screen name="Timeline" component={TimelineScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
        {/* The back gesture would take strokes that start near an edge. */}
        <Stack.Screen
          name="Draw"
          component={DrawScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen
          name="CreateEvent"
          component={CreateEventScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen name="WidgetPreview" component={WidgetPreviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
