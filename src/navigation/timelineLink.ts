import { MODES, type Mode } from '@/types/mode'

const LINK_PREFIX = 'meander://'

export const isAppLink = (url: string): boolean => url.startsWith(LINK_PREFIX)

/** Returns the mode of `meander://timeline?mode=…`, or undefined for any other link. */
export const parseLinkMode = (url: string): Mode | undefined => {
  const value = /^meander:\/\/timeline\/?\?(?:[^#]*&)?mode=([^&#]*)/.exec(url)?.[1]
  return MODES.find(mode => mode === value)
}
