import type {PropsWithChildren} from 'react';
import {ErrorBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isConfirmDisabled,
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            isDisabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      <ErrorBanner message={errorMessage} />
    </Sheet>
  );
}
