import Joi from 'joi';
import {ErrorBanner} from 'components/Banner';
import {ListCard} from 'components/Card';
import {ChoiceRow} from 'components/ChoiceRow';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {type AffectedReservations, CANCELLATION_REASON_LIMITS} from 'data/queries/clubs';
import {createTextField} from 'forms/fields';
import {useForm} from 'forms/useForm';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {ReservationRow} from './ReservationRow';
import type {ScheduleChangeState} from './useScheduleChange';

const ACTIONS = ['keep', 'cancel'] as const;
const schema = Joi.object({
  reason: Joi.when('action', {is: 'cancel', then: createTextField(CANCELLATION_REASON_LIMITS)}),
});

interface AffectedReservationsSheetProps {
  affected: AffectedReservations;
  change: ScheduleChangeState;
}

export function AffectedReservationsSheet({
  affected: {fingerprint, reservationCount, reservations},
  change,
}: AffectedReservationsSheetProps) {
  const {t} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const form = useForm<{action: (typeof ACTIONS)[number]; reason: string}>({
    initialValues: {action: 'keep', reason: ''},
    schema,
    onSubmit: async ({action, reason}) =>
      change.sendDecision(
        action === 'keep' ? {action, fingerprint} : {action, fingerprint, reason},
      ),
  });
  const hiddenCount = reservationCount - reservations.length;
  return (
    <ConfirmSheet
      isVisible
      title={t('club.affected.title', {count: reservationCount})}
      message={t('club.affected.message')}
      confirmLabel={t(`club.affected.confirm.${form.values.action}`, {count: reservationCount})}
      cancelLabel={t('common.back')}
      isLoading={change.isSaving}
      onConfirm={form.submit}
      onClose={change.dismissConflict}>
      <ErrorBanner message={change.errorMessage} />
      <ListCard role="radiogroup" aria-label={t('club.affected.message')}>
        {ACTIONS.map(action => (
          <ChoiceRow
            key={action}
            title={t(`club.affected.${action}`, {count: reservationCount})}
            subtitle={t(`club.affected.${action}Hint`)}
            isSelected={form.values.action === action}
            onPress={() => form.setValues({action})}
          />
        ))}
      </ListCard>
      {form.values.action === 'cancel' && (
        <TextField
          autoFocus
          label={t('club.reason')}
          hint={t('club.reasonHint')}
          {...form.getFieldProps('reason')}
        />
      )}
      <ListCard>
        {reservations.map(reservation => (
          <ReservationRow
            key={reservation.id}
            reservation={reservation}
            timeText={`${formatLocalDate(reservation.date, 'short')} ${reservation.startTime}`}
          />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <Text color="textMuted">{t('club.affected.more', {count: hiddenCount})}</Text>
      )}
    </ConfirmSheet>
  );
}
