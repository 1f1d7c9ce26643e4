import {memo} from 'react';
import {Text as NativeText, View} from 'react-native';
import {Icon} from 'components/Icon';
import {avatarColors, useTheme} from 'theme';
import {getInitials} from './initials';
import {useStyles} from './styles';

const FONT_SIZE_RATIO = 0.375;

interface AvatarProps {
  /** Null for a deleted account or an anonymous player. */
  name: string | null;
  size?: number;
}

function selectColor(name: string) {
  const hash = [...name].reduce(
    (sum, character) => (sum * 37 + (character.codePointAt(0) ?? 0)) % 9973,
    0,
  );
  return avatarColors[hash % avatarColors.length];
}

/** Decorative: the name stands beside it. The initials keep their size at any text scale. */
export const Avatar = memo(function AvatarView({name, size = 40}: AvatarProps) {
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
        <NativeText
          allowFontScaling={false}
          style={[styles.initials, {fontSize: size * FONT_SIZE_RATIO}]}>
          {getInitials(name)}
        </NativeText>
      ) : (
        <Icon name="person" size={size / 2} color="textMuted" />
      )}
    </View>
  );
});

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
