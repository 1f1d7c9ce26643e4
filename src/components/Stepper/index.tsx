import {AccessibilityInfo, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useStyles} from './styles';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {haptics} = useServices();

  function changeBy(difference: number) {
    haptics.trigger('selection');
    const newValue = Math.min(max, Math.max(min, value + difference));
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
    onChange(newValue);
  }

  return (
    <View style={styles.stepper}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          variant="filled"
          icon="remove"
          label={t('common.decrease', {label})}
          isDisabled={value <= min}
          onPress={() => changeBy(-step)}
        />
        <Text variant="subtitle" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          variant="filled"
          icon="add"
          label={t('common.increase', {label})}
          isDisabled={value >= max}
          onPress={() => changeBy(step)}
        />
      </View>
    </View>
  );
}
