import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {PanelList} from 'components/PanelList';
import {PlayerRow} from 'components/PlayerRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useBlockedPlayers} from 'data/queries/friends';
import {useTranslation} from 'i18n';

export function BlockedPlayersScene() {
  const {t} = useTranslation();
  const query = useBlockedPlayers();
  const players = query.data?.items ?? [];
  return (
    <Screen
      isScrollable={players.length === 0}
      header={<Header title={t('friends.blocked.title')} />}>
      {players.length > 0 ? (
        <PanelList
          items={players}
          renderRow={player => <PlayerRow player={player} />}
          header={<Text color="textMuted">{t('friends.blocked.explanation')}</Text>}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="ban"
              title={t('friends.blocked.emptyTitle')}
              message={t('friends.blocked.emptyMessage')}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
