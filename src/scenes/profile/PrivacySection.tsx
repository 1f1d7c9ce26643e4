import {ActivityIndicator} from 'react-native';
import {AccountSwitchRow} from 'components/AccountSwitchRow';
import {ListCard} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {SectionHeader} from 'components/SectionHeader';
import {useToast} from 'components/Toast';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useExportAccount} from 'data/queries/account';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useTheme} from 'theme';

export function PrivacySection() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {mutate: exportAccount, isPending: isExporting} = useExportAccount();
  return (
    <>
      <SectionHeader title={t('profile.privacy')} />
      <ListCard>
        <AccountSwitchRow icon="eye-off" setting="checkInsFriendsOnly" />
        <ListRow
          icon="ban"
          title={t('friends.blocked.title')}
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
        <ListRow
          icon="download"
          title={t('profile.export')}
          isDisabled={isExporting}
          accessory={
            isExporting ? <ActivityIndicator aria-hidden color={colors.textMuted} /> : undefined
          }
          onPress={() =>
            exportAccount(undefined, {onError: error => showToast(getErrorMessage(error), 'error')})
          }
        />
      </ListCard>
    </>
  );
}
