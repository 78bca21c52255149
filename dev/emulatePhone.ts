import { Dimensions, I18nManager } from 'react-native'
import { getLocales } from 'react-native-localize'
import { fonts } from '@/theme/typography'
import type { PreviewDevice } from './previewInterface'

type ResizeListener = (dimensions: object) => void

/** Gives react-native-web the window size, text size, direction and fonts that a phone reports. */
export const emulatePhone = async ({ fontScale = 1 }: PreviewDevice): Promise<void> => {
  const { isRTL } = getLocales()[0]
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) })
  document.body.dir = isRTL ? 'rtl' : 'ltr'

  const measureWindow = () => {
    const { clientWidth: width, clientHeight: height } = document.body
    return { width, height, scale: window.devicePixelRatio, fontScale }
  }
  // Measuring forces a browser layout, so it happens only on a resize.
  let dimensions = measureWindow()
  const listeners = new Set<ResizeListener>()
  window.addEventListener('resize', () => {
    dimensions = measureWindow()
    listeners.forEach(listener => listener({ window: dimensions, screen: dimensions }))
  })
  Object.assign(Dimensions, {
    get: () => dimensions,
    addEventListener: (_type: string, listener: ResizeListener) => {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    removeEventListener: (_type: string, listener: ResizeListener) => listeners.delete(listener),
  })

  await Promise.all(Object.values(fonts).map(font => document.fonts.load(`1em ${font}`)))
}
