import { screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'

/** The canvas is hidden from screen readers, so its elements need an explicit query option. */
export const queryCanvasElements = (testID: string) =>
  screen.queryAllByTestId(testID, { includeHiddenElements: true })

const getPathXs = (testID: string): number[] =>
  [...queryCanvasElements(testID)[0].props.d.matchAll(/[ML](-?[\d.]+)/g)].map(match =>
    Number(match[1]),
  )

/** Converts an x coordinate to a fraction of the line, which must be horizontal. */
const toFraction = (x: number): number => {
  const lineXs = getPathXs('timeline-line')
  return (x - lineXs[0]) / (lineXs.at(-1) - lineXs[0])
}

export const getDotFractions = (): number[] =>
  screen.queryAllByTestId('event-dot').map(dot => {
    const { left, width } = StyleSheet.flatten(dot.props.style)
    return toFraction(left + width / 2)
  })

/** Returns the start and end of the only tail. */
export const getTailFractions = (): number[] => {
  const tailXs = getPathXs('event-tails')
  return [tailXs[0], tailXs.at(-1)].map(toFraction)
}

export const getNowFraction = (): number => toFraction(getPathXs('now-tick')[0])

export const getLinePoint = (fraction: number) => {
  const lineXs = getPathXs('timeline-line')
  const y = Number(queryCanvasElements('timeline-line')[0].props.d.split(' ').at(-1))
  return { x: lineXs[0] + fraction * (lineXs.at(-1) - lineXs[0]), y }
}
