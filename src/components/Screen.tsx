import type { PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView, type Edge } from 'react-native-safe-area-context'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useColors'

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left']

/** For screens above the bottom bar, and screens whose list scrolls under the home indicator. */
export const EDGES_WITHOUT_BOTTOM: Edge[] = ['top', 'right', 'left']

interface ScreenProps extends PropsWithChildren {
  background?: ColorName
  edges?: Edge[]
}

export const Screen = ({ background = 'background', edges = ALL_EDGES, children }: ScreenProps) => {
  const colors = useColors()
  return (
    <SafeAreaView edges={edges} style={[styles.screen, { backgroundColor: colors[background] }]}>
      {children}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
