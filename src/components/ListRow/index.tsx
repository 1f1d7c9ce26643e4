import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useIsLargeText} from 'hooks/useIsLargeText';
import type {ColorName} from 'theme';
import {useStyles} from './styles';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Shown in a crimson tile. `leading` is the alternative, such as an avatar. */
  icon?: IconName;
  leading?: ReactNode;
  /** A value, badge or buttons at the end of the row. At large text sizes it moves below the title. */
  trailing?: ReactNode;
  /** A small mark that stays at the end. A pressable row has a chevron unless this is set, or null. */
  accessory?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  leading,
  trailing,
  accessory,
  onPress,
  isDisabled,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={20} color="primaryText" />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDisabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {accessory === undefined && onPress ? (
        <Icon name="chevron-forward" size={20} color="textMuted" />
      ) : (
        accessory
      )}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.row, style]}
      {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}
