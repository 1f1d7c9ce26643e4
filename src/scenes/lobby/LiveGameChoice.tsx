import {useState} from 'react';
import {AbandonGameSheet} from 'components/AbandonGameSheet';
import {OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import type {LobbyViewModel} from './useLobbyViewModel';

/** Shown in place of the lobby while the player has another game. */
export function LiveGameChoice({viewModel}: {viewModel: LobbyViewModel}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const footer = (
    <>
      <Button icon="play" label={t('games.resume')} onPress={viewModel.resumeGame} />
      {viewModel.canAbandon && (
        <Button
          variant="danger"
          label={t('games.lobby.abandonAndJoin')}
          isLoading={viewModel.isAbandoning}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );
  return (
    <Screen header={<Header title={t('games.lobby.title')} />} footer={footer}>
      <OfflineBanner message={t('games.play.offline')} />
      <EmptyState
        icon="radio"
        title={t('games.lobby.inGameTitle')}
        message={t('games.errors.already_in_game')}
      />
      <AbandonGameSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
