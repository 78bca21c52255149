import type { PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

interface IconTileProps extends PropsWithChildren {
  fill?: ColorName
}

/** The rounded square that leads a row. */
export const IconTile = ({ fill = 'cardControlFill', children }: IconTileProps) => {
  const colors = useColors()
  return <View style={[styles.tile, { backgroundColor: colors[fill] }]}>{children}</View>
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
