import { useCallback, useEffect, useState, type PropsWithChildren } from 'react'
import { ErrorScreen } from '@/components/ErrorScreen'
import { Screen } from '@/components/Screen'
import { useAppStores } from '@/store/appContext'
import { loadStoredState } from '@/store/createAppStores'

/** Renders `children` only after storage has been read, so defaults never overwrite stored data. */
export const StorageLoader = ({ children }: PropsWithChildren) => {
  const stores = useAppStores()
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading')

  const loadStorage = useCallback(() => {
    loadStoredState(stores).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    )
  }, [stores])

  useEffect(loadStorage, [loadStorage])

  if (status === 'loading') return <Screen />
  if (status === 'ready') return children
  return (
    <ErrorScreen
      title="Couldn’t open your drawings"
      message="Nothing has been changed. If your phone is out of space, free some up first."
      onRetry={loadStorage}
    />
  )
}
