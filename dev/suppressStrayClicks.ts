const MAX_TAP_DISTANCE = 10

/**
 * A browser also sends `click` after a drag, and to an element that appeared under the finger
 * during a tap. A phone sends neither.
 */
export const suppressStrayClicks = (): void => {
  let press: PointerEvent | null = null
  window.addEventListener('pointerdown', event => (press = event), { capture: true })
  window.addEventListener(
    'click',
    event => {
      // Keyboard and scripted clicks have a `detail` of 0.
      if (!press || event.detail === 0) return
      const hasMoved =
        Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY) > MAX_TAP_DISTANCE
      const dialog = (event.target as Element).closest('[aria-modal]')
      const isInNewDialog = dialog !== null && !dialog.contains(press.target as Node)
      if (hasMoved || isInNewDialog) event.stopPropagation()
    },
    { capture: true },
  )
}
