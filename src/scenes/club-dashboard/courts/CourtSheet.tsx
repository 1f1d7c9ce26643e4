import Joi from 'joi';
import {ListCard} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {SwitchRow} from 'components/SwitchRow';
import {TextField} from 'components/TextField';
import type {Schemas} from 'data/api';
import {COURT_LABEL_LIMITS, useSaveCourt} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';
import {AffectedReservationsSheet} from '../AffectedReservationsSheet';
import {useScheduleChange} from '../useScheduleChange';
import {normalizeCourtLabel, suggestCourtLabel} from './courtLabel';

const schema = Joi.object({label: createTextField(COURT_LABEL_LIMITS)});

interface CourtSheetProps {
  club: Schemas['Club'];
  /** Undefined adds a court. */
  court: Schemas['ClubCourt'] | undefined;
  onClose(): void;
}

export function CourtSheet({club, court, onClose}: CourtSheetProps) {
  const {t, formatCourtLabel} = useTranslation();
  const change = useScheduleChange(useSaveCourt(club.id), onClose);
  const {id: courtId, ...initialValues} = court ?? {
    id: undefined,
    label: suggestCourtLabel(club.courts),
    reservable: true,
    isArchived: false,
  };
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async values =>
      change.save({...values, label: normalizeCourtLabel(values.label), courtId}),
  });
  if (change.affected) {
    return <AffectedReservationsSheet affected={change.affected} change={change} />;
  }
  return (
    <ConfirmSheet
      isVisible
      title={court ? formatCourtLabel(court.label) : t('club.courts.add')}
      confirmLabel={t('common.save')}
      isLoading={change.isSaving}
      errorMessage={change.errorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      <TextField label={t('club.courts.label')} {...form.getFieldProps('label')} />
      <ListCard>
        <SwitchRow
          title={t('club.courts.reservable')}
          subtitle={t('club.courts.reservableHint')}
          value={form.values.reservable}
          onChange={reservable => form.setValues({reservable})}
        />
        {court && (
          <SwitchRow
            title={t('club.courts.archive')}
            subtitle={t('club.courts.archiveHint')}
            value={form.values.isArchived}
            onChange={isArchived => form.setValues({isArchived})}
          />
        )}
      </ListCard>
    </ConfirmSheet>
  );
}
