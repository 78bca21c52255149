import { View, type ViewProps } from 'react-native'

const LEFT_TO_RIGHT = { direction: 'ltr' } as const

/** Keeps `left` and `right` physical in right-to-left layouts, so a drawing is never mirrored. */
export const UnmirroredView = ({ style, ...viewProps }: ViewProps) => (
  <View style={[LEFT_TO_RIGHT, style]} {...viewProps} />
)
