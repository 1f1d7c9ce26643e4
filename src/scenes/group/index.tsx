import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {useGroups} from 'data/queries/groups';
import {useTranslation} from 'i18n';
import {useRouteParams} from 'navigation/hooks';
import {GroupDetail} from './GroupDetail';

export function GroupScene() {
  const {t} = useTranslation();
  const {groupId} = useRouteParams<'Group'>();
  const query = useGroups();
  const group = query.data?.find(({id}) => id === groupId);
  return group ? (
    <GroupDetail group={group} onRefresh={query.refetch} />
  ) : (
    <Screen header={<Header title={t('friends.groups.title')} />} onRefresh={query.refetch}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="people"
            title={t('friends.groups.missingTitle')}
            message={t('friends.groups.missingMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
