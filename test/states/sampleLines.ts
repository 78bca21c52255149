const SAMPLE_COUNT = 300

/** Samples `getPoint` for t from 0 to 1. Its coordinates lie in -1 to 1. */
const sampleCurve = (getPoint: (t: number) => [number, number]) =>
  Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const [x, y] = getPoint(index / SAMPLE_COUNT)
    return { x: 0.3 + 0.35 * x, y: 0.5 + 0.35 * y }
  })

const { sin, cos, PI } = Math

export const SAMPLE_LINES = {
  day: sampleCurve(t => [
    -0.68 * cos(2.6 * PI * t + 0.5),
    2 * t - 1 + 0.085 * sin(5.2 * PI * t + 1),
  ]),
  week: sampleCurve(t => [
    -0.6 * cos(3.4 * PI * t + 0.7),
    2 * t - 1 + 0.07 * sin(6.8 * PI * t + 1.4),
  ]),
  month: sampleCurve(t => [
    (0.75 - 0.5 * t) * sin(3.2 * PI * t),
    (0.65 * t - 1) * cos(3.2 * PI * t),
  ]),
  year: sampleCurve(t => [0.72 * sin(0.15 + (2 * PI - 0.3) * t), -cos(0.15 + (2 * PI - 0.3) * t)]),
}
