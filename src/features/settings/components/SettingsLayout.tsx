import { useEffect, useRef, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { EDGES_WITHOUT_BOTTOM, Screen } from '@/components/Screen'
import { CONTENT_COLUMN, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

interface SettingsLayoutProps extends PropsWithChildren {
  /** A bar that stays above the scrolling content. */
  header?: ReactNode
  /** A change scrolls the content to the top. */
  contentKey?: string
}

export const SettingsLayout = ({ header, contentKey, children }: SettingsLayoutProps) => {
  const colors = useColors()
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [contentKey])

  return (
    <Screen background={header ? 'background' : 'groupedBackground'} edges={EDGES_WITHOUT_BOTTOM}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both systems pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!!header && (
          <View style={[styles.header, { borderBottomColor: colors.separator }]}>
            <View style={styles.column}>{header}</View>
          </View>
        )}
        <ScrollView
          ref={scrollRef}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          style={{ backgroundColor: colors.groupedBackground }}
          contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  column: { ...CONTENT_COLUMN, paddingHorizontal: spacing.md },
  content: { paddingBottom: spacing.xl },
})
