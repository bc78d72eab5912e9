import {G, Path} from 'react-native-svg';

/** An arrow on a 24 × 24 grid. The head's base is at the end of `path`. */
export interface ArrowShape {
  path: string;
  head: {x: number; y: number; angleDeg: number; scale?: number};
  isMirrored?: boolean;
  /** The road not taken, drawn faintly behind the arrow. */
  branchPath?: string;
}

export const FADED_OPACITY = 0.35;

interface ArrowProps {
  shape: ArrowShape;
  color: string;
  opacity?: number;
}

export function mirrorArrow(shape: ArrowShape): ArrowShape {
  return {...shape, isMirrored: true};
}

export function Arrow({shape, color, opacity}: ArrowProps) {
  const {x, y, angleDeg, scale = 1} = shape.head;

  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
      // On iOS, react-native-svg keeps the previous transform when this becomes undefined.
      transform={shape.isMirrored ? 'translate(24 0) scale(-1 1)' : 'scale(1 1)'}>
      {shape.branchPath ? <Path d={shape.branchPath} opacity={FADED_OPACITY} /> : null}
      <Path d={shape.path} />
      <Path
        d="M-4.8 0L0 -6L4.8 0Z"
        fill={color}
        strokeWidth={1.2}
        transform={`translate(${x} ${y}) rotate(${angleDeg}) scale(${scale})`}
      />
    </G>
  );
}
