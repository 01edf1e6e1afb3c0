import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { chromium } from '@playwright/test'
import { coverName } from '../clips'
import { PORTRAITS } from './portraits'
import { recordClips } from './record-clips'
import { SERIES_COVERS } from './series-covers'
import { SHOW_COVERS } from './show-covers'
import { SINGLE_COVERS } from './single-covers'
import { SIDE } from './svg'

const ASSETS_DIR = join(__dirname, '../assets')
const COVER_PX = 800

function literata(weight: number, name: string, style: string): string {
  const font = readFileSync(
    require.resolve(`@expo-google-fonts/literata/${name}/Literata_${name}.ttf`),
    'base64',
  )
  return `@font-face{font-family:Literata;font-weight:${weight};font-style:${style};src:url(data:font/ttf;base64,${font})}`
}

async function drawCovers(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM })
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } })
  const fonts = [
    literata(400, '400Regular', 'normal'),
    literata(400, '400Regular_Italic', 'italic'),
    literata(600, '600SemiBold', 'normal'),
    literata(600, '600SemiBold_Italic', 'italic'),
    literata(900, '900Black', 'normal'),
  ].join('')
  for (const [slug, draw] of Object.entries({
    ...SERIES_COVERS,
    ...SINGLE_COVERS,
    ...SHOW_COVERS,
    ...PORTRAITS,
  })) {
    await page.setContent(
      `<style>${fonts}body{margin:0}</style><svg width="${SIDE}" height="${SIDE}">${draw().join('')}</svg>`,
    )
    await page.evaluate('document.fonts.ready')
    const options = `-v error -y -i - -vf scale=${COVER_PX}:-1:flags=lanczos -pix_fmt bgra -quality 84`
    execFileSync('ffmpeg', [...options.split(' '), join(ASSETS_DIR, coverName(slug))], {
      input: await page.screenshot(),
    })
  }
  await browser.close()
}

const parts = process.argv.length > 2 ? process.argv.slice(2) : ['audio', 'covers']
for (const part of ['audio', 'covers']) mkdirSync(join(ASSETS_DIR, part), { recursive: true })
if (parts.includes('audio')) recordClips(ASSETS_DIR)
if (parts.includes('covers')) void drawCovers()
