import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native'
import Settings from 'lucide-react-native/icons/settings'
import Spline from 'lucide-react-native/icons/spline'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { TAB_ROLE } from '@/components/tabRole'
import { Touchable } from '@/components/Touchable'
import { BAR_MAX_FONT_SCALE } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

/** Settings is pushed over the Timeline, so Android's back button returns to the first tab. */
const TABS = [
  { name: 'Timeline', glyph: Spline, action: StackActions.popTo('Timeline') },
  { name: 'Settings', glyph: Settings, action: CommonActions.navigate('Settings') },
]

export const BottomBar = () => {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const navigation = useNavigation()
  const route = useRoute()
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderTopColor: colors.separator,
  }

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ name, glyph, action }) => {
        const isSelected = name === route.name
        const color = isSelected ? 'accent' : 'textSecondary'
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.dispatch(action)}
            style={styles.tab}>
            <Icon glyph={glyph} size={24} color={color} />
            <AppText variant="captionStrong" color={color} maxScale={BAR_MAX_FONT_SCALE}>
              {name}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
})
