import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {EmptyState} from 'components/EmptyState';
import {ListSkeleton} from 'components/Skeleton';
import {isUnavailableError} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {UnavailableState} from './UnavailableState';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch(): unknown;
  };
  skeleton?: ReactNode;
  isCompact?: boolean;
  hasIllustration?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached data included; without data, the offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  hasIllustration,
  children,
}: QueryStateProps<Data>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        isCompact={isCompact}
        hasIllustration={hasIllustration}
        icon="cloud-offline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (isUnavailableError(query.error)) {
    return (
      <UnavailableState
        error={query.error}
        isCompact={isCompact}
        hasIllustration={hasIllustration}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        isCompact={isCompact}
        hasIllustration={hasIllustration}
        icon="alert"
        title={t('common.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          variant: 'secondary',
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );
  }
  return skeleton;
}
