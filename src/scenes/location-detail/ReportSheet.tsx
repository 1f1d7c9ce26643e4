import Joi from 'joi';
import {ListCard} from 'components/Card';
import {ChoiceRow} from 'components/ChoiceRow';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {TextField} from 'components/TextField';
import {useToast} from 'components/Toast';
import {useReportLocation} from 'data/queries/locations';
import {createTextField} from 'forms/fields';
import {REPORT_COMMENT_LIMITS} from 'forms/locationLimits';
import {useForm} from 'forms/useForm';
import {useTranslation} from 'i18n';

const REASONS = [
  'wrong_position',
  'wrong_details',
  'does_not_exist',
  'duplicate',
  'inappropriate',
  'other',
] as const;

const schema = Joi.object({comment: createTextField(REPORT_COMMENT_LIMITS)});

/** Stays mounted while closed, so that a dismissed sheet keeps its input. */
export function ReportSheet({
  locationId,
  isVisible,
  onClose,
}: {
  locationId: string;
  isVisible: boolean;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const report = useReportLocation(locationId);
  const form = useForm<{reason?: (typeof REASONS)[number]; comment: string}>({
    initialValues: {comment: ''},
    schema,
    async onSubmit({reason = 'other', comment}) {
      await report.mutateAsync({reason, comment});
      form.reset();
      onClose();
      showToast(t('location.report.sent'));
    },
  });
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('location.report.title')}
      confirmLabel={t('location.report.submit')}
      isConfirmDisabled={!form.values.reason}
      isLoading={form.isSubmitting}
      errorMessage={form.submitErrorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      <ListCard role="radiogroup" aria-label={t('location.report.title')}>
        {REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            title={t(`location.report.reasons.${reason}`)}
            isSelected={form.values.reason === reason}
            onPress={() => form.setValues({reason})}
          />
        ))}
      </ListCard>
      <TextField
        multiline
        label={t('location.report.comment')}
        {...form.getFieldProps('comment')}
      />
    </ConfirmSheet>
  );
}
