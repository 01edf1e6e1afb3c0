import { expect, type Page } from '@playwright/test'

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

/** The phone has a notch and a home bar. */
export const PRESETS = {
  phone: { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } },
  phoneWithKeyboard: { width: 390, height: 508, insets: { ...NO_INSETS, top: 47 } },
  phoneOnItsSide: { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  tablet: { width: 820, height: 1180, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  desktop: { width: 1280, height: 800, insets: NO_INSETS },
  tinyWindow: { width: 420, height: 320, insets: NO_INSETS },
}

export async function createPresets(page: Page) {
  const devtools = await page.context().newCDPSession(page)
  let current = PRESETS.desktop
  return {
    async show(name: keyof typeof PRESETS) {
      current = PRESETS[name]
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: current.insets })
      await page.setViewportSize({ width: current.width, height: current.height })
    },
    /** There is such a control, and each is whole on the screen, clear of the notch and the home bar. */
    async expectClear(controls: ReturnType<Page['locator']>) {
      await expect(controls.first()).toBeVisible()
      const cutOff = () =>
        controls.evaluateAll(
          (all, { width, height, insets }) =>
            all
              .filter((control) => {
                const { top, right, bottom, left } = control.getBoundingClientRect()
                const gaps = [
                  top - insets.top,
                  left - insets.left,
                  width - insets.right - right,
                  height - insets.bottom - bottom,
                ]
                return Math.min(...gaps) < -0.5
              })
              .map((control) => control.ariaLabel ?? control.textContent),
          current,
        )
      await expect.poll(cutOff).toEqual([])
    },
  }
}
