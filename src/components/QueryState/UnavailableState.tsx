import {EmptyState, type EmptyStateProps} from 'components/EmptyState';
import {hasErrorCode} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

interface UnavailableStateProps extends Pick<EmptyStateProps, 'isCompact' | 'hasIllustration'> {
  error: unknown;
}

/** Explains an error that a retry cannot resolve. As a screen's content, it offers to go back. */
export function UnavailableState({error, ...layoutProps}: UnavailableStateProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const getErrorMessage = useErrorMessage();
  const canGoBack = !layoutProps.isCompact && navigation.canGoBack();
  return (
    <EmptyState
      {...layoutProps}
      icon="help"
      title={t('common.unavailableTitle')}
      message={
        hasErrorCode(error, 'invalid_request') ? t('common.invalidLink') : getErrorMessage(error)
      }
      action={
        canGoBack
          ? {label: t('common.goBack'), variant: 'secondary', onPress: navigation.goBack}
          : undefined
      }
    />
  );
}
