import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CARD_ROW, spacing } from '@/theme/metrics'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface FormRowProps extends PropsWithChildren {
  label: string
  /** A second line under `label`. */
  detail?: string
  value?: string
  leading?: ReactNode
  /** Makes the row a button with a chevron. */
  onPress?: () => void
}

/** A row of a `Card`. `value` and `children` trail the label, and wrap below it when space is short. */
export const FormRow = ({ label, detail, value, leading, onPress, children }: FormRowProps) => {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText>{label}</AppText>
          {!!detail && (
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText color="textSecondary" style={styles.text}>
            {value}
          </AppText>
        )}
        {children}
      </View>
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon glyph={ChevronRight} size={16} color="textSecondary" isDirectional />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...CARD_ROW, paddingVertical: 2 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1, paddingVertical: 6 },
})
