import { expect, test, type Page } from '@playwright/test'
import { createEvent } from '../builders'
import { getButton, getTab, openPreview, openWidgetPreview } from './preview'

const events = [
  createEvent('Confidential visit', '15:00', '16:00', { location: 'Confidential clinic' }),
]

const visitEveryScreen = async (page: Page) => {
  await page.getByTestId('event-dot').click()
  await getButton(page, 'Open in Calendar').click()
  await getButton(page, 'Redraw').click()
  await getButton(page, 'Wave').click()
  await getButton(page, 'Save').click()
  await getButton(page, 'Add event').click()
  await page.getByRole('textbox', { name: 'Title' }).fill('Confidential meeting')
  await getButton(page, 'Save').click()
  for (const mode of ['Week', 'Month', 'Year']) await getTab(page, mode).click()
  await getButton(page, /Choose a date$/).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Friday 12 February/ })
    .click()
  await openWidgetPreview(page)
  await expect(page.getByRole('heading', { name: 'Widgets' })).toBeVisible()
}

test('the app makes no network call', async ({ page, baseURL }) => {
  const urls: string[] = []
  page.on('request', request => urls.push(request.url()))
  page.on('websocket', socket => urls.push(socket.url()))
  await openPreview(page, { events })
  await visitEveryScreen(page)
  const isPreviewFile = (url: string) =>
    url === `${baseURL}/` || url.startsWith(`${baseURL}/assets/`)
  expect(urls.filter(url => !isPreviewFile(url))).toEqual([])
})

test('no event text is logged', async ({ page }) => {
  const messages: string[] = []
  page.on('console', message => messages.push(message.text()))
  await openPreview(page, { events })
  await visitEveryScreen(page)
  expect(messages.filter(message => message.includes('Confidential'))).toEqual([])
})
