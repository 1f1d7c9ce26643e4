import {View} from 'react-native';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {type ColorName, useTheme} from 'theme';
import {useStyles} from './styles';

interface AnswerOptionsProps<Value> {
  question: string;
  options: {value: Value; label: string; color?: ColorName}[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function AnswerOptions<Value>({
  question,
  options,
  value,
  onChange,
}: AnswerOptionsProps<Value>) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.question}>
      <Text variant="bodyStrong">{question}</Text>
      <View role="radiogroup" aria-label={question} style={styles.options}>
        {options.map(({value: optionValue, label, color = 'text'}) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(optionValue)}
              style={[
                styles.option,
                isSelected && {backgroundColor: colors[color], borderColor: colors[color]},
              ]}>
              <Text variant="bodyStrong" color={isSelected ? 'background' : color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
