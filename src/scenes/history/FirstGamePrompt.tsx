import {EmptyState} from 'components/EmptyState';
import {useTranslation} from 'i18n';

interface FirstGamePromptProps {
  title: string;
  message: string;
  onScan(): void;
}

export function FirstGamePrompt({title, message, onScan}: FirstGamePromptProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      title={title}
      message={message}
      action={{label: t('history.empty.action'), icon: 'scan', onPress: onScan}}
    />
  );
}
