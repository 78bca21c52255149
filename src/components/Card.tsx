import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  useContext,
  type PropsWithChildren,
} from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

/** The fill of the cards below a provider; sheets use a lighter one in dark mode. */
export const CardColorContext = createContext<ColorName>('card')

export const Separator = () => {
  const colors = useColors()
  return <View style={[styles.separator, { backgroundColor: colors.separator }]} />
}

/** A rounded group with a separator between its children. */
export const Card = ({ children }: PropsWithChildren) => {
  const backgroundColor = useColors()[useContext(CardColorContext)]
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View style={[styles.card, { backgroundColor }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginStart: spacing.md },
})
