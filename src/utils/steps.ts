/** A computation that its caller can pause at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>

/** Runs `steps` to the end without pausing. */
export const runSteps = <Result>(steps: Steps<Result>): Result => {
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}
