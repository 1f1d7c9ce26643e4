import {View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {Icon} from 'components/Icon';
import {avatarColors, fonts, useTheme} from 'theme';
import {useStyles} from './styles';

interface AvatarProps {
  /** Null for a deleted account or an anonymous player. */
  name: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map(word => [...word]);
  const [firstWord = [], ...otherWords] = words;
  return [firstWord[0], otherWords.at(-1)?.[0] ?? firstWord[1]].join('').toUpperCase();
}

function selectColor(name: string) {
  const hash = [...name].reduce(
    (sum, character) => (sum * 37 + (character.codePointAt(0) ?? 0)) % 9973,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

/** Decorative: the name stands beside it. The initials are SVG text, so they keep their size at any text scale. */
export function Avatar({name, size = 40}: AvatarProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: name ? selectColor(name) : colors.surfaceVariant,
        },
      ]}>
      {name ? (
        <Svg width={size} height={size} viewBox="0 0 40 40">
          <SvgText
            x={20}
            y={25.3}
            textAnchor="middle"
            fontFamily={fonts.extraBold}
            fontSize={15}
            fill={colors.onFill}>
            {getInitials(name)}
          </SvgText>
        </Svg>
      ) : (
        <Icon name="person" size={size / 2} color="textMuted" />
      )}
    </View>
  );
}

export function AvatarStack({names}: {names: (string | null)[]}) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {names.slice(0, 3).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} size={34} />
        </View>
      ))}
    </View>
  );
}
