import { trigger } from 'react-native-haptic-feedback'

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const

export const playHaptic = (kind: keyof typeof FEEDBACK_TYPES): void => trigger(FEEDBACK_TYPES[kind])
