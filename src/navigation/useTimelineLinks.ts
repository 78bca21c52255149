import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native'
import { useEffect } from 'react'
import { Linking } from 'react-native'
import { useAppStores } from '@/store/appContext'
import type { RootRoutes } from '@/types/navigation'
import { isAppLink, parseLinkMode } from './timelineLink'

/** Opens the Timeline on the current period for the launch link and each later link. */
export const useTimelineLinks = (
  navigation: NavigationContainerRefWithCurrent<RootRoutes>,
): void => {
  const { settings, timeline } = useAppStores()

  useEffect(() => {
    const openLink = (url: string | null | undefined) => {
      if (!url || !isAppLink(url)) return
      timeline.getState().showToday(parseLinkMode(url))
      if (settings.getState().settings.onboarded && navigation.isReady()) {
        navigation.dispatch(StackActions.popTo('Timeline', { linkOpenedAt: Date.now() }))
      }
    }
    Linking.getInitialURL().then(openLink)
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url))
    return () => subscription.remove()
  }, [navigation, settings, timeline])
}
