import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type Svg from 'react-native-svg'

/** Offers the drawing as a PNG, at the screen's density, to the photo library and other apps. */
export async function savePicture(drawing: Svg, name: string): Promise<void> {
  const base64 = await new Promise<string>((resolve) => drawing.toDataURL(resolve))
  const file = new File(Paths.cache, `${name}.png`)
  await file.write(base64, { encoding: 'base64' })
  await shareAsync(file.uri, { mimeType: 'image/png' })
}
