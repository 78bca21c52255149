import type { SystemGateway } from './SystemGateway'

/** Calls `reload` once a restart has been requested and nothing blocks it. */
export const createRestartScheduler = (
  reload: () => void,
): Pick<SystemGateway, 'requestRestart' | 'blockRestart'> => {
  let blockCount = 0
  let isRequested = false

  const reloadIfUnblocked = () => {
    if (!isRequested || blockCount > 0) return
    isRequested = false
    reload()
  }

  return {
    requestRestart: () => {
      isRequested = true
      reloadIfUnblocked()
    },
    blockRestart: () => {
      blockCount++
      return () => {
        blockCount--
        reloadIfUnblocked()
      }
    },
  }
}
