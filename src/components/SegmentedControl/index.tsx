import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useStyles} from './styles';

interface SegmentedControlProps<Value extends string> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  /** With a label, it is a form field of radio buttons; without one, it switches between views as tabs. */
  label?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {label ? (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      ) : null}
      <View
        role={label ? 'radiogroup' : 'tablist'}
        aria-label={label}
        style={[styles.track, isLargeText && styles.wrapping]}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              {...(label
                ? {role: 'radio', 'aria-checked': isSelected}
                : {role: 'tab', 'aria-selected': isSelected})}
              hitSlop={4}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                !isLargeText && styles.equalWidth,
                isSelected && styles.selected,
              ]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                style={styles.segmentLabel}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
