// Draws the icons and the splash image: npx tsx assets/draw-icons.ts [path to Chromium]
import { chromium } from '@playwright/test'
import { MARK_PATH } from '../src/ui/brand/mark'
import { FOIL, themes } from '../src/ui/theme/palette'

const cloth = (corner: number) => `
  <linearGradient id="light" x2="0" y2="1"><stop stop-color="#fff" stop-opacity=".1"/><stop offset="1" stop-opacity=".22"/></linearGradient>
  <pattern id="weave" width="1" height="1" patternUnits="userSpaceOnUse"><path d="M0 .25h1M.25 0v1" stroke="#000" stroke-opacity=".09" stroke-width=".3"/></pattern>
  ${[themes.light.colors.accent, 'url(#weave)', 'url(#light)'].map((fill) => `<rect width="100" height="100" rx="${corner}" fill="${fill}"/>`).join('')}`

const mark = (scale: number) =>
  `<path d="${MARK_PATH}" fill="${FOIL}" fill-rule="evenodd" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`

const PICTURES = [
  { path: 'assets/icon.png', size: 1024, shapes: cloth(0) + mark(1) },
  // Android may cut an adaptive icon down to a circle of 61% of its side.
  { path: 'assets/adaptive-icon.png', size: 1024, shapes: mark(0.66) },
  // Android's splash screen cuts to a circle too.
  {
    path: 'assets/splash.png',
    size: 640,
    shapes: `<g transform="translate(12 12) scale(.76)">${cloth(8) + mark(1)}</g>`,
  },
  { path: 'assets/favicon.png', size: 48, shapes: cloth(12) + mark(1.15) },
  { path: 'public/icon-192.png', size: 192, shapes: cloth(18) + mark(1) },
  { path: 'public/icon-512.png', size: 512, shapes: cloth(18) + mark(1) },
]

async function draw() {
  const browser = await chromium.launch({ executablePath: process.argv[2] })
  const page = await browser.newPage()
  for (const { path, size, shapes } of PICTURES) {
    await page.setViewportSize({ width: size, height: size })
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
    )
    await page.screenshot({ path, omitBackground: true })
  }
  await browser.close()
}

void draw()
