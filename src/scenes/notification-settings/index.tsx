import {AccountSwitchRow} from 'components/AccountSwitchRow';
import {OfflineBanner} from 'components/Banner';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {NotificationBanner} from 'components/NotificationBanner';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

export function NotificationSettingsScene() {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={t('profile.notifications.title')} />}>
      <OfflineBanner message={t('profile.notifications.offline')} />
      <NotificationBanner />
      <ListCard>
        <AccountSwitchRow icon="notifications" setting="pushEnabled" />
        <AccountSwitchRow icon="mail" setting="buzzEmailEnabled" />
      </ListCard>
      <Text color="textMuted">{t('profile.notifications.explanation')}</Text>
    </Screen>
  );
}
