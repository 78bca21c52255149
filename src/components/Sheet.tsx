import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  useMemo,
  useRef,
  type PropsWithChildren,
} from 'react'
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Easing } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '@/store/appContext'
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics'
import { CLAMPED_ENTRY_SPRING, EXIT_DURATION_MS } from '@/theme/motion'
import { CardColorContext } from './Card'
import { focusOrigin } from './focusOrigin'
import { Backdrop, Background, Handle } from './SheetParts'
import { CloseSheetContext } from './useCloseSheet'

const EXIT_ANIMATION = { duration: EXIT_DURATION_MS, easing: Easing.out(Easing.cubic) }

/** Leaves horizontal swipes to the content. */
const VERTICAL_DRAG_THRESHOLD: [number, number] = [-12, 12]

const useFocusReturn = () => {
  const { system } = useServices()
  useEffect(() => {
    const origin = focusOrigin.current
    return () => {
      if (origin) system.moveAccessibilityFocus(origin)
    }
  }, [system])
}

interface SheetProps extends PropsWithChildren {
  accessibilityLabel: string
  /** Called once the sheet has left the screen. The parent then unmounts it. */
  onClose: () => void
  /** A fixed height, for a virtualised list. By default the sheet fits its `SheetContent`. */
  height?: number
  /** Leaves vertical drags to the content, for wheel pickers. */
  hasDraggableContent?: boolean
}

/** Opens when mounted. `Modal` confines screen-reader focus and receives Android's back button. */
export const Sheet = ({
  accessibilityLabel,
  onClose,
  height,
  hasDraggableContent,
  children,
}: SheetProps) => {
  const sheetRef = useRef<BottomSheet>(null)
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const [isClosing, setIsClosing] = useState(false)
  const closeSheet = useCallback(() => setIsClosing(true), [])
  const snapPoints = useMemo(() => (height ? [height] : undefined), [height])
  useFocusReturn()

  // The library reports no close for a sheet that has not started to open, so a timer ends it.
  const handleClosed = useEffectEvent(onClose)
  useEffect(() => {
    if (!isClosing) return
    sheetRef.current?.forceClose(EXIT_ANIMATION)
    const timer = setTimeout(() => handleClosed(), EXIT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isClosing])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={closeSheet}>
      <GestureHandlerRootView
        collapsable={false}
        style={styles.root}
        onAccessibilityEscape={closeSheet}>
        <CloseSheetContext value={closeSheet}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={CLAMPED_ENTRY_SPRING}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            activeOffsetY={VERTICAL_DRAG_THRESHOLD}
            enablePanDownToClose
            enableContentPanningGesture={!hasDraggableContent}
            enableDynamicSizing={!height}
            snapPoints={snapPoints}
            topInset={insets.top + spacing.sm}
            style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
            onClose={onClose}>
            <CardColorContext value="sheetCard">{children}</CardColorContext>
          </BottomSheet>
        </CloseSheetContext>
      </GestureHandlerRootView>
    </Modal>
  )
}

/** The padded, scrollable body of a sheet that fits its content. */
export const SheetContent = ({ children }: PropsWithChildren) => {
  const insets = useSafeAreaInsets()
  return (
    <BottomSheetScrollView alwaysBounceVertical={false}>
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
        {children}
      </View>
    </BottomSheetScrollView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
})
