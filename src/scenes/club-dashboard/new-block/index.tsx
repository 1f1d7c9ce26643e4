import {useState} from 'react';
import {View} from 'react-native';
import {ListCard} from 'components/Card';
import {Chip} from 'components/Chip';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {LocalDatePicker} from 'components/LocalDatePicker';
import {SwitchRow} from 'components/SwitchRow';
import {FieldError, TextField} from 'components/TextField';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {listActiveCourts} from '../clubFigures';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {ScheduleFormScreen} from '../ScheduleFormScreen';
import {useStyles} from '../styles';
import {useNewBlockViewModel} from './useNewBlockViewModel';

const DATE_FIELDS = ['firstDate', 'lastDate'] as const;

function NewBlockPage({club}: ClubPageProps) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const {form, change, setDate, toggleCourt} = useNewBlockViewModel(club);
  const [editedField, setEditedField] = useState<(typeof DATE_FIELDS)[number]>();
  const {courtIds, firstDate} = form.values;
  return (
    <ScheduleFormScreen
      header={<Header title={t('club.blocks.add')} />}
      change={change}
      isDirty={form.isDirty}
      action={{label: t('common.save'), onPress: form.submit}}>
      <ListCard>
        {DATE_FIELDS.map(field => (
          <ListRow
            key={field}
            icon="calendar"
            title={t(`club.blocks.${field}`)}
            subtitle={formatLocalDate(form.values[field], 'long')}
            onPress={() => setEditedField(field)}
          />
        ))}
      </ListCard>
      <ListCard>
        <SwitchRow
          icon="grid"
          title={t('club.blocks.allCourts')}
          value={courtIds === null}
          onChange={isAll => form.setValues({courtIds: isAll ? null : []})}
        />
      </ListCard>
      {courtIds && (
        <View style={styles.chips}>
          {listActiveCourts(club).map(({id, label}) => (
            <Chip
              key={id}
              label={formatCourtLabel(label)}
              isSelected={courtIds.includes(id)}
              onPress={() => toggleCourt(id)}
            />
          ))}
        </View>
      )}
      <FieldError message={form.getFieldError('courtIds') && t('club.blocks.courtsRequired')} />
      <TextField label={t('club.blocks.note')} {...form.getFieldProps('reason')} />
      {editedField && (
        <LocalDatePicker
          value={form.values[editedField]}
          minimum={editedField === 'firstDate' ? club.today : firstDate}
          onChange={date => setDate(editedField, date)}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </ScheduleFormScreen>
  );
}

export const ClubNewBlockScene = createClubScene(NewBlockPage);
