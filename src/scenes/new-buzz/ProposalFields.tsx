import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {isToday} from 'date-fns/isToday';
import {startOfHour} from 'date-fns/startOfHour';
import {useState} from 'react';
import {View} from 'react-native';
import {ListCard} from 'components/Card';
import {DateTimeDialog} from 'components/DateTimeDialog';
import {IconButton} from 'components/IconButton';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {LocationPickerSheet} from 'components/LocationPicker';
import {BUZZ_LIMITS} from 'data/queries/inbox';
import {useTranslation} from 'i18n';
import {type BuzzDraft, combineDayAndTime, getNextOccurrence} from './buzzDraft';
import {useStyles} from './styles';

interface OptionalRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'onPress'> {
  value: string | undefined;
  clearLabel: string;
  onClear(): void;
}

function OptionalRow({value, clearLabel, onClear, ...rowProps}: OptionalRowProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.optionalRow}>
      <ListRow
        {...rowProps}
        subtitle={value ?? t('buzz.new.optional')}
        accessory={value ? null : undefined}
        style={styles.optionalValue}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={clearLabel}
          style={styles.clearButton}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

interface ProposalFieldsProps {
  draft: BuzzDraft;
  onChange(values: Partial<BuzzDraft>): void;
}

export function ProposalFields({draft: {location, proposedAt}, onChange}: ProposalFieldsProps) {
  const {t, formatDay, formatTime} = useTranslation();
  const [picker, setPicker] = useState<'location' | 'date' | 'time'>();
  const now = new Date();
  const pickerValue = proposedAt === null ? startOfHour(addHours(now, 1)) : new Date(proposedAt);

  function confirmPicker(values: Partial<BuzzDraft>) {
    setPicker(undefined);
    onChange(values);
  }

  function calculateProposedAt(value: Date): number {
    if (picker === 'date') {
      return combineDayAndTime(value, pickerValue);
    }
    return proposedAt === null || isToday(proposedAt)
      ? getNextOccurrence(value, Date.now())
      : combineDayAndTime(proposedAt, value);
  }

  return (
    <>
      <ListCard>
        <OptionalRow
          icon="location"
          title={t('buzz.new.location')}
          value={location?.name}
          clearLabel={t('buzz.new.clearLocation')}
          onPress={() => setPicker('location')}
          onClear={() => onChange({location: null})}
        />
        <OptionalRow
          icon="time"
          title={t('buzz.new.time')}
          value={proposedAt === null ? undefined : formatTime(proposedAt)}
          clearLabel={t('buzz.new.clearTime')}
          onPress={() => setPicker('time')}
          onClear={() => onChange({proposedAt: null})}
        />
        {proposedAt !== null && (
          <ListRow
            icon="calendar"
            title={t('buzz.new.day')}
            subtitle={formatDay(proposedAt)}
            onPress={() => setPicker('date')}
          />
        )}
      </ListCard>
      <LocationPickerSheet
        isVisible={picker === 'location'}
        title={t('buzz.new.chooseLocation')}
        onSelect={({id, name}) => confirmPicker({location: {id, name}})}
        onClose={() => setPicker(undefined)}
      />
      {(picker === 'date' || picker === 'time') && (
        <DateTimeDialog
          mode={picker}
          value={pickerValue}
          {...(picker === 'date' && {
            minimumDate: now,
            maximumDate: addDays(now, BUZZ_LIMITS.maxDaysAhead),
          })}
          onConfirm={value => confirmPicker({proposedAt: calculateProposedAt(value)})}
          onCancel={() => setPicker(undefined)}
        />
      )}
    </>
  );
}
