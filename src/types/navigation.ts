import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type RootRoutes = {
  Onboarding: undefined
  /** `linkOpenedAt` changes each time that a link opens the screen. */
  Timeline: { linkOpenedAt: number } | undefined
  Settings: undefined
  /** Draws the line of the mode that the Timeline shows. */
  Draw: undefined
  /** `start` is in epoch milliseconds; by default it follows from the selected date. */
  CreateEvent: { start: number } | undefined
  WidgetPreview: undefined
}

export type ScreenProps<Route extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Route>
