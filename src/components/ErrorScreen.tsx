import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Icon } from './Icon'
import { Screen } from './Screen'
import { useAnnouncement } from './useAnnouncement'

interface ErrorScreenProps {
  title: string
  message: string
  onRetry: () => void
}

export const ErrorScreen = ({ title, message, onRetry }: ErrorScreenProps) => {
  useAnnouncement(title)
  return (
    <Screen>
      <EmptyState
        illustration={<Icon glyph={TriangleAlert} size={44} color="warning" />}
        title={title}
        message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
