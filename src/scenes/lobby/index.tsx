import {Banner} from 'components/Banner';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {UnavailableState} from 'components/QueryState/UnavailableState';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {useTranslation} from 'i18n';
import {radius} from 'theme';
import {LiveGameChoice} from './LiveGameChoice';
import {OpenLobby} from './OpenLobby';
import {useLobbyViewModel} from './useLobbyViewModel';

export function LobbyScene() {
  const {t} = useTranslation();
  const viewModel = useLobbyViewModel();
  const {status, game, joinAgain} = viewModel;
  if (status === 'open' && game) {
    return <OpenLobby game={game} viewModel={viewModel} />;
  }
  if (status === 'inLiveGame') {
    return <LiveGameChoice viewModel={viewModel} />;
  }
  return (
    <Screen header={<Header title={t('games.lobby.title')} />}>
      {status === 'joining' && (
        <>
          {!viewModel.isSocketOpen && (
            <Banner tone="neutral" icon="sync" message={t('games.connecting')} />
          )}
          <Skeleton>
            {[140, 76, 190].map(height => (
              <SkeletonBlock key={height} height={height} borderRadius={radius.md} />
            ))}
          </Skeleton>
        </>
      )}
      {status === 'offline' && (
        <EmptyState
          icon="cloud-offline"
          title={t('common.offlineTitle')}
          message={t('games.lobby.offline')}
        />
      )}
      {status === 'unavailable' && <UnavailableState error={viewModel.joinError} />}
      {status === 'failed' && (
        <EmptyState
          icon="alert"
          title={t('games.lobby.failedTitle')}
          message={viewModel.joinErrorMessage}
          action={{label: t('common.retry'), icon: 'refresh', onPress: joinAgain}}
        />
      )}
      {(status === 'expired' || status === 'removed') && (
        <EmptyState
          icon={status === 'expired' ? 'time' : 'exit'}
          title={t(`games.lobby.${status}.title`)}
          message={t(`games.lobby.${status}.message`)}
          action={{label: t(`games.lobby.${status}.action`), onPress: joinAgain}}
        />
      )}
    </Screen>
  );
}
