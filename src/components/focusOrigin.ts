import type { HostInstance } from 'react-native'

/** The control that was activated last. A closing sheet returns screen-reader focus to it. */
export const focusOrigin: { current: HostInstance | null } = { current: null }
