import Joi from 'joi';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {CLUB_NAME_LIMITS, useUpdateClub} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {ScheduleFormScreen} from '../ScheduleFormScreen';
import {useScheduleChange} from '../useScheduleChange';

const schema = Joi.object({name: createTextField(CLUB_NAME_LIMITS)});

function SettingsPage({club}: ClubPageProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const change = useScheduleChange(useUpdateClub(club.id), navigation.goBack);
  const form = useForm({
    initialValues: {name: club.name, usesReservations: club.usesReservations},
    schema,
    onSubmit: async values => change.save(values),
  });
  return (
    <ScheduleFormScreen
      header={<Header title={t('club.settings.title')} />}
      change={change}
      isDirty={form.isDirty}
      action={{label: t('common.save'), isDisabled: !form.isDirty, onPress: form.submit}}>
      <TextField label={t('club.name')} autoCapitalize="words" {...form.getFieldProps('name')} />
      <ListCard>
        <SwitchRow
          icon="calendar"
          title={t('club.settings.usesReservations')}
          subtitle={t('club.settings.usesReservationsHint')}
          value={form.values.usesReservations}
          onChange={usesReservations => form.setValues({usesReservations})}
        />
      </ListCard>
      <Text variant="caption" color="textMuted">
        {t('club.settings.rules')}
      </Text>
    </ScheduleFormScreen>
  );
}

export const ClubSettingsScene = createClubScene(SettingsPage);
