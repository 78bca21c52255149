import type { PropsWithChildren, ReactNode, Ref } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/components/Screen'
import { useServices } from '@/store/appContext'
import { CONTENT_COLUMN, spacing } from '@/theme/metrics'

interface FormLayoutProps extends PropsWithChildren {
  /** Stays visible above the scrolling fields. */
  header: ReactNode
  scrollRef: Ref<ScrollViewInstance>
}

/**
 * Keeps the focused field above the keyboard. iOS insets the scroll view, which also works in a
 * modal sheet. Edge-to-edge Android does not resize the window, so the scroll view is shortened.
 */
export const FormLayout = ({ header, scrollRef, children }: FormLayoutProps) => {
  const isAndroid = useServices().system.platform === 'android'
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <Screen background="groupedBackground" edges={EDGES_WITHOUT_BOTTOM}>
      <KeyboardAvoidingView behavior="padding" enabled={isAndroid} style={styles.fill}>
        <View style={styles.column}>{header}</View>
        <ScrollView
          ref={scrollRef}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled">
          <View style={[styles.column, styles.fields, { paddingBottom }]}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: CONTENT_COLUMN,
  fields: { gap: 20, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
})
