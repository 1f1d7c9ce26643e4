import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {hasErrorCode} from 'data/api';
import {usePlayer} from 'data/queries/friends';
import {useTranslation} from 'i18n';
import {useRouteParams} from 'navigation/hooks';
import {PlayerProfile} from './PlayerProfile';

export function PlayerScene() {
  const {t} = useTranslation();
  const query = usePlayer(useRouteParams<'Player'>().userId);
  const isMissing =
    hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_request');
  if (query.data && !isMissing) {
    return <PlayerProfile player={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen header={<Header title={t('friends.player.title')} />}>
      {isMissing ? (
        <EmptyState
          icon="person"
          title={t('friends.player.missingTitle')}
          message={t('friends.player.missingMessage')}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
