import type { Confirmation } from '@/services/SystemGateway'

const createElement = (tagName: string, properties: object): HTMLElement =>
  Object.assign(document.createElement(tagName), properties)

/** Stands in for a system alert. Resolves with true if the user confirms. */
export const showAlert = ({ title, message, confirmLabel, cancelLabel }: Confirmation) =>
  new Promise<boolean>(resolve => {
    const form = createElement('form', { method: 'dialog' })
    form.append(
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      createElement('button', { textContent: confirmLabel, value: 'confirm' }),
      createElement('button', { textContent: cancelLabel, value: 'cancel' }),
    )
    const dialog = document.createElement('dialog')
    Object.assign(dialog, {
      className: 'alert',
      role: 'alertdialog',
      ariaLabel: title,
      dir: 'auto',
    })
    dialog.append(form)
    dialog.addEventListener('close', () => {
      dialog.remove()
      resolve(dialog.returnValue === 'confirm')
    })
    document.body.append(dialog)
    dialog.showModal()
  })
