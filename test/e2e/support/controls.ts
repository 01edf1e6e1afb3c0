import { expect, type Page } from '@playwright/test'

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true })
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })

/** Presses the screen's own Play or Resume, not the mini-player's. */
export const pressPlay = (page: Page) =>
  page
    .getByRole('main')
    .getByRole('button', { name: /^(Play|Resume)/ })
    .first()
    .click()

/** The screen before stays for a moment after the click, and its controls could be taken for the new one's. */
export async function openTab(page: Page, name: string) {
  await tab(page, name).click()
  await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true')
}

export async function openPlayer(page: Page) {
  await button(page, /^Open player/).click()
  await expect(button(page, /^Open player/)).toBeHidden()
}
