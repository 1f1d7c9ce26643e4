import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {memo} from 'react';
import {type ColorName, useTheme} from 'theme';

const Glyph = memo(Ionicons);

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, size = 22, color = 'text'}: IconProps) {
  const {colors} = useTheme();
  return <Glyph aria-hidden name={name} size={size} color={colors[color]} />;
}
