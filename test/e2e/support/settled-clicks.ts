import type { Locator, Page } from '@playwright/test'

const SETTLED = Symbol('settled')

/** A background task runs only once React has no work left, and no fake clock stops it. */
const settle = (page: Page) =>
  page.evaluate(() => scheduler.postTask(() => {}, { priority: 'background' })).catch(() => {})

/**
 * The router draws the next screen some tasks after a click, and until then the next step could find the old
 * screen's controls. So every click also waits for the page to finish what it began.
 */
export function settleAfterClicks(page: Page) {
  const locators = Object.getPrototypeOf(page.locator('body'))
  if (locators[SETTLED]) return
  const { click } = locators
  locators[SETTLED] = true
  locators.click = async function (this: Locator, options) {
    await click.call(this, options)
    await settle(this.page())
  }
}
