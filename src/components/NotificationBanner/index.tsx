import {Banner} from 'components/Banner';
import {useNotificationPermission} from 'hooks/useNotificationPermission';
import {useTranslation} from 'i18n';
import {useServices} from 'services';

/** Renders only while the phone does not allow the notifications that the account has on. */
export function NotificationBanner() {
  const {t} = useTranslation();
  const {linking} = useServices();
  const {isMissing, isBlocked, request} = useNotificationPermission();
  if (!isMissing) {
    return null;
  }
  return isBlocked ? (
    <Banner
      icon="notifications-off"
      message={t('buzz.permission.blocked')}
      action={{label: t('common.openSettings'), onPress: linking.openAppSettings}}
    />
  ) : (
    <Banner
      icon="notifications"
      message={t('buzz.permission.ask')}
      action={{label: t('buzz.permission.turnOn'), onPress: request}}
    />
  );
}
