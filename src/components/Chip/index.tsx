import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles} from './styles';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Omit it for a chip that is an action. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  onPress(): void;
}

export function Chip({label, icon, isSelected, role = 'checkbox', onPress}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  const shownIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
