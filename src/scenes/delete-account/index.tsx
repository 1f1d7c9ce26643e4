import {Fragment} from 'react';
import {OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {useTranslation} from 'i18n';
import {useDeleteAccountViewModel} from './useDeleteAccountViewModel';

const SECTIONS = [
  {
    title: 'removed',
    rows: [
      {name: 'identity', icon: 'person'},
      {name: 'social', icon: 'notifications'},
      {name: 'activity', icon: 'calendar'},
    ],
  },
  {
    title: 'kept',
    rows: [
      {name: 'games', icon: 'time'},
      {name: 'shared', icon: 'location'},
    ],
  },
] as const;

export function DeleteAccountScene() {
  const {t} = useTranslation();
  const {email, isOnline, isConfirming, setIsConfirming, deleteAccount, isDeleting, errorMessage} =
    useDeleteAccountViewModel();
  return (
    <Screen
      header={<Header title={t('profile.deletion.title')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('profile.deletion.action')}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <OfflineBanner message={t('profile.deletion.offline')} />
      {SECTIONS.map(({title, rows}) => (
        <Fragment key={title}>
          <SectionHeader title={t(`profile.deletion.${title}`)} />
          <ListCard>
            {rows.map(({name, icon}) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`profile.deletion.${name}.title`)}
                subtitle={t(`profile.deletion.${name}.description`)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage', {email})}
        confirmLabel={t('profile.deletion.confirm')}
        isLoading={isDeleting}
        errorMessage={errorMessage}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
