import {AvatarStack} from 'components/Avatar';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {PanelList} from 'components/PanelList';
import {QueryState} from 'components/QueryState';
import {useGroups} from 'data/queries/groups';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

export function GroupList() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const query = useGroups();
  return (
    <PanelList
      items={query.data ?? []}
      onRefresh={query.refetch}
      header={
        !query.data?.length && (
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="people"
                title={t('friends.groups.emptyTitle')}
                message={t('friends.groups.emptyMessage')}
              />
            )}
          </QueryState>
        )
      }
      renderRow={({id, name, members}) => (
        <ListRow
          title={name}
          subtitle={t('friends.groups.memberCount', {count: members.length})}
          trailing={<AvatarStack names={members.map(member => member.displayName)} />}
          onPress={() => navigation.navigate('Group', {groupId: id})}
        />
      )}
    />
  );
}
