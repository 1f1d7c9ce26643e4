import Joi from 'joi';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ReservationSummary} from 'components/ReservationSummary';
import {Sheet} from 'components/Sheet';
import {TextField} from 'components/TextField';
import {useToast} from 'components/Toast';
import type {Schemas} from 'data/api';
import {CANCELLATION_REASON_LIMITS, useCancelClubReservation} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';

const schema = Joi.object({reason: createTextField(CANCELLATION_REASON_LIMITS)});

interface ReservationSheetProps {
  club: Schemas['Club'];
  reservation: Schemas['ClubReservation'];
  onClose(): void;
}

export function ReservationSheet({club, reservation, onClose}: ReservationSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const cancellation = useCancelClubReservation(club.id, reservation.id);
  const form = useForm({
    initialValues: {reason: ''},
    schema,
    async onSubmit(values) {
      await cancellation.mutateAsync(values);
      onClose();
      showToast(t('reservations.cancel.done'));
    },
  });
  const sheetProps = {
    isVisible: true,
    title: reservation.displayName ?? t('common.formerPlayer'),
    onClose,
  };
  const summary = (
    <ReservationSummary
      reservation={reservation}
      detail={club.name}
      isMuted={reservation.hasEnded}
    />
  );
  if (reservation.hasEnded) {
    return <Sheet {...sheetProps}>{summary}</Sheet>;
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={t('reservations.cancel.confirm')}
      cancelLabel={t('reservations.cancel.keep')}
      isLoading={form.isSubmitting}
      errorMessage={form.submitErrorMessage}
      onConfirm={form.submit}>
      {summary}
      <TextField
        label={t('club.reason')}
        hint={t('club.reasonHint')}
        {...form.getFieldProps('reason')}
      />
    </ConfirmSheet>
  );
}
