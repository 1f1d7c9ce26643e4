import type {UseQueryResult} from '@tanstack/react-query';
import {Banner, OfflineBanner} from 'components/Banner';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';

/** Says why the cached data below it may be out of date. */
export function StaleDataBanner({
  query,
}: {
  query: Pick<UseQueryResult, 'isRefetchError'> & {refetch(): unknown};
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline && query.isRefetchError ? (
    <Banner
      icon="alert-circle"
      message={t('history.refreshFailed')}
      action={{label: t('common.retry'), onPress: query.refetch}}
    />
  ) : (
    <OfflineBanner message={t('history.offline')} />
  );
}
