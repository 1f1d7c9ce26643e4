import {ConfirmSheet} from 'components/ConfirmSheet';
import {DisplayNameField} from 'components/DisplayNameField';
import {useToast} from 'components/Toast';
import {useDisplayNameForm} from 'forms/useDisplayNameForm';
import {useTranslation} from 'i18n';

export function NameSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const form = useDisplayNameForm(() => {
    showToast(t('profile.nameSaved'));
    onClose();
  });
  return (
    <ConfirmSheet
      isVisible
      title={t('profile.editName')}
      confirmLabel={t('common.save')}
      isLoading={form.isSubmitting}
      onConfirm={form.submit}
      onClose={onClose}>
      <DisplayNameField form={form} />
    </ConfirmSheet>
  );
}
