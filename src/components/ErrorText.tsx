import { AppText, type AppTextProps } from './AppText'
import { useAnnouncement } from './useAnnouncement'

interface ErrorTextProps extends Pick<AppTextProps, 'style' | 'isCentered' | 'maxScale'> {
  message: string | null
}

/** Shows and announces `message`; renders nothing for null. */
export const ErrorText = ({ message, ...textProps }: ErrorTextProps) => {
  useAnnouncement(message)
  if (message === null) return null
  return (
    <AppText role="alert" variant="label" color="destructive" {...textProps}>
      {message}
    </AppText>
  )
}
