import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {InviteButton} from 'components/InviteButton';
import {PanelList} from 'components/PanelList';
import {PlayerRow} from 'components/PlayerRow';
import {QueryState} from 'components/QueryState';
import {SectionHeader} from 'components/SectionHeader';
import {type Player, useFriends, useSuggestedPlayers} from 'data/queries/friends';
import {useTranslation} from 'i18n';

function PlayerSection({title, players = []}: {title: string; players: Player[] | undefined}) {
  return players.length === 0 ? null : (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {players.map(player => (
          <PlayerRow key={player.id} player={player} />
        ))}
      </ListCard>
    </>
  );
}

export function FriendList() {
  const {t} = useTranslation();
  const query = useFriends();
  const suggestionsQuery = useSuggestedPlayers();
  return (
    <PanelList
      items={query.data?.friends ?? []}
      renderRow={player => <PlayerRow player={player} hasActions={false} />}
      onRefresh={() => Promise.all([query.refetch(), suggestionsQuery.refetch()])}
      header={
        <QueryState query={query}>
          {({friends, receivedRequests, sentRequests}) => (
            <>
              <PlayerSection title={t('friends.receivedRequests')} players={receivedRequests} />
              {friends.length > 0 && (
                <SectionHeader title={t('friends.count', {count: friends.length})} />
              )}
              {friends.length + receivedRequests.length + sentRequests.length === 0 && (
                <EmptyState
                  icon="people"
                  hasIllustration={!suggestionsQuery.data?.items.length}
                  title={t('friends.empty.title')}
                  message={t('friends.empty.message')}
                />
              )}
            </>
          )}
        </QueryState>
      }
      footer={
        query.data && (
          <>
            <PlayerSection title={t('friends.sentRequests')} players={query.data.sentRequests} />
            <PlayerSection
              title={t('friends.suggestions')}
              players={suggestionsQuery.data?.items}
            />
            <InviteButton />
          </>
        )
      }
    />
  );
}
