import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'
import { themes } from '../../../src/ui/theme/palette'

const CONTROLS =
  'button, input, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"], [role="slider"]'

async function seriousIn(page: Page, onlyRule?: string) {
  // Loading axe takes longer than running it, so a page that has it is given an empty source.
  const hasAxe = await page.evaluate(() => 'axe' in window)
  const axe = new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, preload: false })
  const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)
}

const smallTargets = (page: Page) =>
  page.evaluate(
    (controls) =>
      [...document.querySelectorAll<HTMLElement>(controls)]
        .filter(
          (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map((control) => `under 48 dp: ${control.ariaLabel ?? control.textContent}`),
    CONTROLS,
  )

/** Nothing serious for axe in either theme, and no control under 48 dp. Leaves the page light. */
export async function expectAccessible(page: Page, screen: string) {
  const found = [...(await smallTargets(page)), ...(await seriousIn(page))]
  await showTheme(page, 'dark')
  found.push(...(await seriousIn(page, 'color-contrast')))
  await showTheme(page, 'light')
  expect.soft(found, screen).toEqual([])
}

async function showTheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme })
  await expect(page.locator('meta[name="theme-color"]')).toHaveAttribute(
    'content',
    themes[colorScheme].colors.ground,
  )
}
