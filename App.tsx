import { useState } from 'react'
import { StatusBar, StyleSheet, useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { NavigationBoundary } from '@/navigation/NavigationBoundary'
import { StorageLoader } from '@/navigation/StorageLoader'
import type { Services } from '@/services/Services'
import { AppContext } from '@/store/appContext'
import { createAppStores } from '@/store/createAppStores'

interface AppProps {
  services: Services
}

export const App = ({ services }: AppProps) => {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }))
  const isDark = useColorScheme() === 'dark'

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <AppContext value={context}>
          <StorageLoader>
            <NavigationBoundary />
          </StorageLoader>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
