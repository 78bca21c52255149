import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useNoticeStore } from '@/store/appContext'
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/metrics'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { TextButton } from './TextButton'
import { useAnnouncement } from './useAnnouncement'

const NOTICE_TIMEOUT_MS = 7000

/** Shows the current notice for a few seconds. */
export const NoticeToast = () => {
  const colors = useColors()
  const notice = useNoticeStore(state => state.notice)
  const dismissNotice = useNoticeStore(state => state.dismissNotice)
  useAnnouncement(notice?.text ?? null)

  useEffect(() => {
    if (!notice) return
    const timer = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [notice, dismissNotice])

  if (!notice) return null
  const handlePress = () => {
    dismissNotice()
    notice.action?.onPress()
  }
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.toast, { backgroundColor: colors.inverseBackground }]}>
      <AppText
        role="alert"
        variant="callout"
        maxScale={BAR_MAX_FONT_SCALE}
        color="inverseText"
        style={styles.text}>
        {notice.text}
      </AppText>
      <TextButton
        variant="subtitle"
        maxScale={BAR_MAX_FONT_SCALE}
        color="inverseAccent"
        label={notice.action?.label ?? 'OK'}
        onPress={handlePress}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: 14 },
})
