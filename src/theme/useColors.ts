import { useColorScheme } from 'react-native'
import { darkColors, lightColors, type Colors } from './colors'

export const useColors = (): Colors => (useColorScheme() === 'dark' ? darkColors : lightColors)
