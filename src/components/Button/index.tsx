import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {radius, useTheme} from 'theme';
import {useStyles} from './styles';
import {useLabelWrap} from './useLabelWrap';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'text',
  danger: 'primaryText',
  text: 'primaryText',
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  iconPosition?: 'start' | 'end';
  /** 48 points high, for use inside a card or row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  iconPosition = 'start',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isDisabled ? 'textMuted' : CONTENT_COLORS[variant];
  const appearance = isDisabled && variant !== 'text' ? 'secondary' : variant;
  const textVariant = isCompact || variant === 'text' ? 'bodyStrong' : 'button';
  // A wrapped label fills the button, which would leave the icon alone at the edge.
  const labelWrap = useLabelWrap(label, textVariant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[appearance],
        isCompact && styles.compact,
        iconPosition === 'end' && styles.reversed,
        style,
      ]}>
      {appearance === 'primary' && <Gradient borderRadius={radius.md} />}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !labelWrap.hasWrapped && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={textVariant}
        color={color}
        align="center"
        onLayout={icon && labelWrap.onLayout}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
