import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold'
import { Asset } from 'expo-asset'
import type Svg from 'react-native-svg'

const WIDTH_PX = 1080

/** An SVG that is drawn as an image loads nothing, so it must hold its font. */
async function fontStyle() {
  const file = await (await fetch(Asset.fromModule(Literata_600SemiBold).uri)).blob()
  const reader = new FileReader()
  await new Promise((resolve) => {
    reader.onloadend = resolve
    reader.readAsDataURL(file)
  })
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style')
  style.textContent = `@font-face { font-family: Literata; src: url(${String(reader.result)}) }`
  return style
}

/** Saves the drawing as a PNG among the browser's downloads. */
export async function savePicture(drawing: Svg, name: string): Promise<void> {
  const { elementRef } = drawing as unknown as { elementRef: { current: SVGSVGElement } }
  const svg = elementRef.current.cloneNode(true)
  svg.appendChild(await fontStyle())
  const image = new Image()
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`
  await image.decode()

  const { width, height } = elementRef.current.viewBox.baseVal
  const canvas = document.createElement('canvas')
  canvas.width = WIDTH_PX
  canvas.height = Math.round((WIDTH_PX * height) / width)
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  Object.assign(document.createElement('a'), { href: canvas.toDataURL(), download: `${name}.png` }).click()
}
