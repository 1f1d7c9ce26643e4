import {useState} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {LocalTimePicker} from 'components/LocalDatePicker';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import {divideRange, formatRange, type TimeRange} from './weeklyHours';

interface RangeRowProps {
  range: TimeRange;
  slotMinutes: number;
  onChange(range: TimeRange): void;
  onRemove(): void;
}

export function RangeRow({range, slotMinutes, onChange, onRemove}: RangeRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [editedEdge, setEditedEdge] = useState<keyof TimeRange>();
  const {slotCount, remainder} = divideRange(range, slotMinutes);
  const renderTimeButton = (edge: keyof TimeRange) => (
    <Button
      isCompact
      variant="secondary"
      label={range[edge]}
      accessibilityLabel={t(`club.hours.${edge}`, {time: range[edge]})}
      onPress={() => setEditedEdge(edge)}
      style={styles.growing}
    />
  );
  return (
    <>
      <View style={styles.row}>
        {renderTimeButton('start')}
        <Text aria-hidden color="textMuted">
          –
        </Text>
        {renderTimeButton('end')}
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('club.hours.remove', {range: formatRange(range)})}
          onPress={onRemove}
        />
      </View>
      {slotCount > 0 && (
        <Text variant="caption" color={remainder ? 'highlightText' : 'textMuted'}>
          {t('club.hours.slotCount', {count: slotCount})}
          {remainder && ` · ${t('club.hours.remainder', {range: formatRange(remainder)})}`}
        </Text>
      )}
      {editedEdge && (
        <LocalTimePicker
          value={range[editedEdge]}
          onChange={time =>
            onChange({
              ...range,
              [editedEdge]: editedEdge === 'end' && time === '00:00' ? '24:00' : time,
            })
          }
          onClose={() => setEditedEdge(undefined)}
        />
      )}
    </>
  );
}
