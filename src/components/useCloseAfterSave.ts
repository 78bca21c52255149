import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

/** The second tap of a double tap must not reach the control under the Save button. */
export const CLOSE_DELAY_MS = 250

/** Closes the current screen shortly after `isSaved` becomes true. */
export const useCloseAfterSave = (isSaved: boolean): void => {
  const navigation = useNavigation()
  useEffect(() => {
    if (!isSaved) return
    const timer = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [navigation, isSaved])
}
