import type { SvgPath } from '@/types/artwork'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'

type ArtworkProps = {
  paths: SvgPath[]
  size: number
  viewBoxSize: number
}

/** A square, decorative drawing that screen readers skip. */
export function Artwork({ paths, size, viewBoxSize }: ArtworkProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`} width={size}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {paths.map(path => (
            <Path key={`${path.d} ${path.stroke}`} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  )
}
