import Svg, {Circle, G, Path, Text as SvgText} from 'react-native-svg';
import {fonts, useTheme} from 'theme';

const PIN_WIDTH = 48;
const PIN_HEIGHT = 56;

interface PinShapeProps {
  /** The number of courts; without it, the pin has a dot. */
  courtCount?: number;
  isPlaying?: boolean;
}

/** For use inside an `Svg`. Its tip is at the origin. */
export function PinShape({courtCount, isPlaying = false}: PinShapeProps) {
  const {colors} = useTheme();
  return (
    <G transform="translate(-24 -55)">
      <Path
        d="M24 54C16 46 4 36 4 22a20 20 0 1 1 40 0c0 14-12 24-20 32Z"
        fill={colors.primary}
        stroke={colors.white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {courtCount === undefined ? (
        <Circle cx={24} cy={22} r={7} fill={colors.white} />
      ) : (
        <SvgText
          x={24}
          y={29.5}
          textAnchor="middle"
          fontFamily={fonts.black}
          fontSize={20}
          fill={colors.white}>
          {String(courtCount)}
        </SvgText>
      )}
      {isPlaying && (
        <Circle
          cx={40}
          cy={8}
          r={6.5}
          fill={colors.successText}
          stroke={colors.white}
          strokeWidth={2}
        />
      )}
    </G>
  );
}

export function MapPin({isLarge = false, ...shapeProps}: PinShapeProps & {isLarge?: boolean}) {
  const scale = isLarge ? 1.08 : 0.8;
  return (
    <Svg
      aria-hidden
      width={PIN_WIDTH * scale}
      height={PIN_HEIGHT * scale}
      viewBox={`-24 -55 ${PIN_WIDTH} ${PIN_HEIGHT}`}>
      <PinShape {...shapeProps} />
    </Svg>
  );
}

/** For use inside an `Svg`. */
export function PositionDot({x, y}: {x: number; y: number}) {
  const {colors} = useTheme();
  return (
    <Circle cx={x} cy={y} r={9} fill={colors.position} stroke={colors.white} strokeWidth={3} />
  );
}
