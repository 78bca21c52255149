import type { Steps } from '@/utils/steps'

/** React Native provides this global, but its type definitions omit it. */
declare const performance: { now: () => number }

/** A slice ends with the step that exceeds this. The longest step is one attempt at labelling. */
const SLICE_BUDGET_MS = 1

export interface TimeSlicer {
  /** Pauses if the slice's budget is used up. Rejects once the update is superseded. */
  pauseIfDue: () => Promise<void>
  runTask: <Result>(task: Steps<Result>) => Promise<Result>
}

export const waitForTimer = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0))

/** `pause` must resolve in a later task of the event loop, so that input is handled in between. */
export const createTimeSlicer = (
  pause: () => Promise<void>,
  isSuperseded: () => boolean,
): TimeSlicer => {
  let sliceStart = performance.now()

  const pauseIfDue = async () => {
    if (performance.now() - sliceStart >= SLICE_BUDGET_MS) {
      await pause()
      sliceStart = performance.now()
    }
    if (isSuperseded()) throw new Error('A newer widget update has superseded this one')
  }

  const runTask = async <Result>(task: Steps<Result>): Promise<Result> => {
    for (;;) {
      await pauseIfDue()
      const step = task.next()
      if (step.done) return step.value
    }
  }

  return { pauseIfDue, runTask }
}
