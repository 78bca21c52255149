import { useNavigationContainerRef } from '@react-navigation/native'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { ErrorScreen } from '@/components/ErrorScreen'
import { useTimelineStore } from '@/store/appContext'
import type { RootRoutes } from '@/types/navigation'
import { RootNavigator } from './RootNavigator'
import { useTimelineLinks } from './useTimelineLinks'

const RenderFailure = ({ resetErrorBoundary }: FallbackProps) => (
  <ErrorScreen
    title="Something went wrong"
    message="Your calendar and your drawings are safe."
    onRetry={() => resetErrorBoundary()}
  />
)

/** Remounts the navigator after a render error. */
export const NavigationBoundary = () => {
  const navigationRef = useNavigationContainerRef<RootRoutes>()
  const showToday = useTimelineStore(state => state.showToday)
  // Links are handled outside the boundary, so that a remount does not reopen the launch link.
  useTimelineLinks(navigationRef)

  // Returning to the current day avoids a second failure on the period that caused the first.
  return (
    <ErrorBoundary FallbackComponent={RenderFailure} onReset={() => showToday('day')}>
      <RootNavigator navigationRef={navigationRef} />
    </ErrorBoundary>
  )
}
