import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import {type ColorName, useTheme} from 'theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({name, size = 22, color = 'text'}: IconProps) {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
