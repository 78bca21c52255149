import { Dimensions, I18nManager } from 'react-native'
import { getLocales } from 'react-native-localize'
import { fonts } from '@/theme/typography'
import type { PreviewDevice } from './previewInterface'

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
  window.addEventListener('resize', () => (dimensions = measureWindow()))
  Object.assign(Dimensions, {
    get: () => dimensions,
    addEventListener: (_type: string, listener: (dimensions: object) => void) => {
      const handleResize = () => listener({ window: dimensions, screen: dimensions })
      window.addEventListener('resize', handleResize)
      return { remove: () => window.removeEventListener('resize', handleResize) }
    },
    removeEventListener: () => {},
  })

  await Promise.all(Object.values(fonts).map(font => document.fonts.load(`1em ${font}`)))
}
