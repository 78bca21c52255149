import { createStore, type StoreApi } from 'zustand'

export interface Notice {
  text: string
  action?: { label: string; onPress: () => void }
}

export interface NoticeState {
  notice: Notice | null
  /** Replaces the current notice. */
  showNotice: (notice: Notice) => void
  dismissNotice: () => void
}

export const createNoticeStore = (): StoreApi<NoticeState> =>
  createStore(set => ({
    notice: null,
    showNotice: notice => set({ notice }),
    dismissNotice: () => set({ notice: null }),
  }))
