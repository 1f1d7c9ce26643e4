import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

const styles = StyleSheet.create({pressed: {opacity: 0.65}});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with a role and a pressed state. */
export function Touchable({style, role = 'button', ...props}: TouchableProps) {
  return (
    <Pressable role={role} style={({pressed}) => [style, pressed && styles.pressed]} {...props} />
  );
}
