import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {type Tone, toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small fact that cannot be pressed; `Chip` is the pressable one. */
export function Badge({label, icon, tone = 'neutral'}: BadgeProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {text, container} = toneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[container]}]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
