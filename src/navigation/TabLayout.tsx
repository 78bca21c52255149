import { useIsFocused } from '@react-navigation/native'
import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { NoticeToast } from '@/components/NoticeToast'
import { spacing } from '@/theme/metrics'
import { BottomBar } from './BottomBar'

/** Surrounds a tab's screen with the bottom bar and the current notice. */
export const TabLayout = ({ children }: PropsWithChildren) => {
  const isFocused = useIsFocused()
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {children}
        <View style={styles.notice}>{isFocused && <NoticeToast />}</View>
      </View>
      <BottomBar />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: 12,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
})
