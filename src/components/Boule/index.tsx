import {useId} from 'react';
import {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';
import {materialColors} from 'theme';

const STOP_OFFSETS = [0, 0.3, 0.68, 1];

interface BallProps {
  x: number;
  y: number;
  radius: number;
}

function ShadedSphere({colors}: {colors: readonly string[]}) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="0.36" cy="0.28" fx="0.36" fy="0.28" r="0.8">
          {colors.map((color, index) => (
            <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={50} fill={`url(#${id})`} />
    </>
  );
}

/** A steel boule, for use inside an `Svg`. `ringColor` marks its team. */
export function Boule({
  x,
  y,
  radius,
  rotation = -28,
  ringColor,
}: BallProps & {rotation?: number; ringColor?: string}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 50})`}>
      <ShadedSphere colors={materialColors.steel} />
      <Path
        d="M-49.6 -2 Q0 30 49.6 -2 M-49.2 6 Q0 39 49.2 6"
        transform={`rotate(${rotation})`}
        fill="none"
        stroke={materialColors.groove}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      {ringColor && <Circle r={50} fill="none" stroke={ringColor} strokeWidth={11} />}
    </G>
  );
}

/** The red jack, for use inside an `Svg`. */
export function Jack({x, y, radius}: BallProps) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 50})`}>
      <ShadedSphere colors={materialColors.jack} />
    </G>
  );
}
