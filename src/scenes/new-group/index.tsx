import {ErrorBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {DiscardGuard} from 'components/DiscardGuard';
import {GroupNameField} from 'components/GroupNameField';
import {Header} from 'components/Header';
import {PlayerChecklist} from 'components/PlayerChecklist';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useNewGroupViewModel} from './useNewGroupViewModel';

export function NewGroupScene() {
  const {t} = useTranslation();
  const {form, friendsQuery} = useNewGroupViewModel();
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('friends.groups.new')} />}
      footer={
        <>
          <ErrorBanner message={form.submitErrorMessage} />
          <Button
            label={t('friends.groups.create')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <PlayerChecklist
        players={friendsQuery.data?.friends ?? []}
        selectedIds={form.values.memberIds}
        onChange={memberIds => form.setValues({memberIds})}
        header={
          <>
            <GroupNameField {...form.getFieldProps('name')} />
            <SectionHeader title={t('friends.groups.members')} />
            <QueryState isCompact query={friendsQuery}>
              {({friends}) =>
                friends.length === 0 && (
                  <Text color="textMuted">{t('friends.groups.noFriends')}</Text>
                )
              }
            </QueryState>
          </>
        }
      />
      <DiscardGuard isActive={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
