import type { Locator, Page } from '@playwright/test'
import type { Point } from '@/types/geometry'

/** Returns `count` + 1 points from `from` to `to`. */
export const interpolatePoints = (from: Point, to: Point, count = 20): Point[] =>
  Array.from({ length: count + 1 }, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / count,
    y: from.y + ((to.y - from.y) * index) / count,
  }))

/** Sends real touch points through the DevTools protocol. `id` identifies a finger. */
export const createTouchscreen = async (page: Page) => {
  const session = await page.context().newCDPSession(page)
  const fingers = new Map<number, Point>()
  const sendTouchEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints })
  const sendAllFingers = (type: string) =>
    sendTouchEvent(
      type,
      [...fingers].map(([id, point]) => ({ id, ...point })),
    )

  return {
    pressFinger: (point: Point, id = 0) => {
      fingers.set(id, point)
      return sendAllFingers('touchStart')
    },
    moveFinger: async (points: Point[], id = 0) => {
      for (const point of points) {
        fingers.set(id, point)
        await sendAllFingers('touchMove')
      }
    },
    liftFinger: (id = 0) => {
      const point = fingers.get(id)
      fingers.delete(id)
      return sendTouchEvent('touchEnd', [{ id, ...point }])
    },
    cancelTouches: () => {
      fingers.clear()
      return sendTouchEvent('touchCancel', [])
    },
  }
}

export const dragFinger = async (page: Page, [start, ...rest]: Point[]) => {
  const touchscreen = await createTouchscreen(page)
  await touchscreen.pressFinger(start)
  await touchscreen.moveFinger(rest)
  await touchscreen.liftFinger()
}

export const getCenter = async (locator: Locator): Promise<Point> => {
  const box = await locator.boundingBox()
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

/** Returns the page coordinates of the points at `fractions` along an SVG path. */
export const getPathPoints = (path: Locator, fractions: number[]): Promise<Point[]> =>
  path.evaluate(
    (element: SVGPathElement, values) =>
      values.map(fraction => {
        const point = element.getPointAtLength(fraction * element.getTotalLength())
        const { x, y } = point.matrixTransform(element.getScreenCTM())
        return { x, y }
      }),
    fractions,
  )

/** Returns the points of the Timeline's line from `startFraction` to `endFraction`. */
export const getLinePoints = (
  page: Page,
  startFraction: number,
  endFraction = startFraction,
  count = 20,
) =>
  getPathPoints(
    page.getByTestId('timeline-line').last(),
    interpolatePoints({ x: startFraction, y: 0 }, { x: endFraction, y: 0 }, count).map(
      ({ x }) => x,
    ),
  )
