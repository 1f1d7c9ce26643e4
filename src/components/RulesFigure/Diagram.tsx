import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'theme';

/** The width of every diagram's coordinate system. */
export const DIAGRAM_WIDTH = 340;
const PEBBLE_COUNT = 150;

/** Scatters dots with a fixed pseudo-random sequence, so that the gravel never changes. */
function createGravelPath(): string {
  let seed = 13;
  const getNextCoordinate = () => {
    seed = (seed * 16807) % 2147483647;
    return seed % DIAGRAM_WIDTH;
  };
  return Array.from(
    {length: PEBBLE_COUNT},
    () => `M${getNextCoordinate()} ${getNextCoordinate()}h0.4`,
  ).join('');
}

const GRAVEL_PATH = createGravelPath();

interface DiagramProps {
  height: number;
  /** The text alternative. */
  description: string;
}

/** A gravel canvas as wide as its parent. */
export function Diagram({height, description, children}: PropsWithChildren<DiagramProps>) {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{aspectRatio: DIAGRAM_WIDTH / height, backgroundColor: colors.highlightContainer}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${height}`}>
        <Path
          d={GRAVEL_PATH}
          stroke={colors.highlightText}
          strokeOpacity={0.16}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {children}
      </Svg>
    </View>
  );
}
