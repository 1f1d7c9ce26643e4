import {View} from 'react-native';
import Svg, {Ellipse, G, Path, Rect, Text} from 'react-native-svg';
import {Boule, Jack} from 'components/Boule';
import {fonts, useTheme} from 'theme';

/** A decorative pattern that no scanner reads as a code. */
const MODULE_ROWS = [
  '###.#.###',
  '#.#...#.#',
  '###.#.###',
  '....##...',
  '#.##.#.##',
  '....#..#.',
  '###.###.#',
  '#.#..#.##',
  '###.#.##.',
];
const MODULES_PATH = MODULE_ROWS.flatMap((row, y) =>
  [...row].map((cell, x) => (cell === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

/** A court sticker beside a boule and the jack. */
export function StickerIllustration({height}: {height: number}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 1.5} height={height} viewBox="0 0 240 160">
        <Ellipse cx={120} cy={136} rx={116} ry={22} fill={colors.surfaceVariant} />
        <G transform="translate(30 16) rotate(-6)">
          <Rect width={116} height={126} rx={14} fill={colors.black} stroke={colors.textMuted} />
          <Path d="M0 108h116v4a14 14 0 0 1-14 14H14a14 14 0 0 1-14-14z" fill={colors.primary} />
          <Text
            x={58}
            y={21}
            textAnchor="middle"
            fontFamily={fonts.black}
            fontSize={16}
            fill={colors.white}>
            Carreau
          </Text>
          <Rect x={22} y={29} width={72} height={72} rx={7} fill={colors.white} />
          <Path d={MODULES_PATH} transform="translate(31 38) scale(6)" fill={colors.black} />
          <Path
            d="M34 117h48"
            stroke={colors.white}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="10 9"
          />
        </G>
        <Ellipse cx={180} cy={141} rx={30} ry={7} fill={colors.shadow} />
        <Boule x={174} y={110} radius={33} />
        <Jack x={216} y={136} radius={9} />
      </Svg>
    </View>
  );
}
