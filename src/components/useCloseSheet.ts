import { createContext, useContext } from 'react'

export const CloseSheetContext = createContext(() => {})

/** Returns a function that slides the enclosing sheet away and then calls its `onClose`. */
export const useCloseSheet = (): (() => void) => useContext(CloseSheetContext)
