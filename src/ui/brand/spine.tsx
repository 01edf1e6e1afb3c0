import type { ReactNode } from 'react'
import { G, Rect } from 'react-native-svg'
import { CLOTHS, FOIL } from '../theme/palette'

interface Props {
  /** Its place on the shelf, which decides its cloth. */
  index: number
  x: number
  y: number
  width: number
  height: number
  /** What is stamped on it, in the given colour. */
  children: (stamp: string) => ReactNode
}

/** One book seen from the back, for an SVG whose ground is the first cloth. */
export function Spine({ index, x, y, width, height, children }: Props) {
  const isPale = index % 7 === 4
  const cloth = isPale ? FOIL : CLOTHS[1 + ((index * 3) % (CLOTHS.length - 1))]
  const stamp = isPale ? CLOTHS[0] : FOIL
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect width={width} height={height} rx={0.8} fill={cloth} />
      <Rect x={width * 0.08} width={width * 0.11} height={height} fill={FOIL} opacity={0.1} />
      {[5, 7, height - 6].map((lineY) => (
        <Rect key={lineY} y={lineY} width={width} height={0.6} fill={stamp} opacity={0.7} />
      ))}
      {children(stamp)}
    </G>
  )
}
