import { useState } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ErrorScreen } from '@/components/ErrorScreen'
import { RootNavigator } from '@/navigation/RootNavigator'
import { StorageLoader } from '@/navigation/StorageLoader'
import type { Services } from '@/services/Services'
import { AppContext } from '@/store/appContext'
import { createAppStores } from '@/store/createAppStores'

const RenderFailure = ({ resetErrorBoundary }: FallbackProps) => (
  <ErrorScreen
    title="Something went wrong"
    message="Your calendar and your drawings are safe."
    onRetry={() => resetErrorBoundary()}
  />
)

interface AppProps {
  services: Services
}

export const App = ({ services }: AppProps) => {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }))
  const isDark = useColorScheme() === 'dark'

  // Returning to the current day avoids a second failure on the period that caused the first.
  const showCurrentDay = () => context.stores.timeline.getState().showToday('day')

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <AppContext value={context}>
          <StorageLoader>
            <ErrorBoundary FallbackComponent={RenderFailure} onReset={showCurrentDay}>
              <RootNavigator />
            </ErrorBoundary>
          </StorageLoader>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
