import {ErrorBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {PlayerChecklist} from 'components/PlayerChecklist';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {useAddGroupMembersViewModel} from './useAddGroupMembersViewModel';

export function AddGroupMembersScene() {
  const {t} = useTranslation();
  const {
    friendsQuery,
    candidates,
    selectedIds,
    setSelectedIds,
    isSaving,
    errorMessage,
    addMembers,
    openSearch,
  } = useAddGroupMembersViewModel();
  const header = <Header title={t('friends.groups.addMembers')} />;
  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <QueryState query={friendsQuery}>
          {() => (
            <EmptyState
              icon="people"
              title={t('friends.groups.nobodyToAddTitle')}
              message={t('friends.groups.nobodyToAddMessage')}
              action={{icon: 'search', label: t('friends.search.title'), onPress: openSearch}}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('friends.groups.addToGroup')}
            isDisabled={selectedIds.length === 0}
            isLoading={isSaving}
            onPress={addMembers}
          />
        </>
      }>
      <PlayerChecklist players={candidates} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Screen>
  );
}
