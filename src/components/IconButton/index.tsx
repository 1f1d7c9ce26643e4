import {memo} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';
import {useStyles} from './styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `floating` is for use over a map or the camera. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = memo(function IconButtonView({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
});
