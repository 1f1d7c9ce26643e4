import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {findPlayer, type Game} from 'data/realtime/liveGame/score';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {type Translate, useTranslation} from 'i18n';
import {FormatPicker} from './FormatPicker';
import {InvitationCard} from './InvitationCard';
import {PlayerList} from './PlayerList';
import {useStyles} from './styles';
import {balanceTeams, fitTeams, listTeamMismatches, type Teams} from './teams';
import type {LobbyViewModel} from './useLobbyViewModel';

const EXPIRY_WARNING_SECONDS = 60;

function describeReadiness(t: Translate, game: Game, isCreator: boolean): string {
  const mismatches = listTeamMismatches(game).map(({team, missingCount}) =>
    missingCount > 0
      ? t('games.lobby.teamNeeds', {team, count: missingCount})
      : t('games.lobby.teamSurplus', {team, count: -missingCount}),
  );
  if (mismatches.length > 0) {
    return mismatches.join('\n');
  }
  if (!isCreator) {
    const creator = game.createdBy ? findPlayer(game, game.createdBy) : undefined;
    return t('games.lobby.waitingForStart', {
      name: creator?.displayName ?? t('common.formerPlayer'),
    });
  }
  const leftOutCount = game.players.filter(player => !player.team).length;
  return leftOutCount > 0
    ? t('games.lobby.leftOut', {count: leftOutCount})
    : t('games.lobby.ready');
}

function Countdown({seconds}: {seconds: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View role="timer" style={styles.countdown}>
      <Badge
        icon="time-outline"
        tone={seconds <= EXPIRY_WARNING_SECONDS ? 'highlight' : 'neutral'}
        label={t('games.lobby.timeLeft', {time})}
      />
    </View>
  );
}

export function OpenLobby({game, viewModel}: {game: Game; viewModel: LobbyViewModel}) {
  const {t, formatTime} = useTranslation();
  const {isCreator, isSocketOpen, reservation} = viewModel;
  const isEditable = isCreator && isSocketOpen;
  const readiness = describeReadiness(t, game, isCreator);
  const changeTeams = (teams: Teams) => viewModel.updateLobby(game, game.format, teams);
  useAnnouncement(readiness);

  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {readiness}
      </Text>
      {isCreator ? (
        <Button
          label={t('games.lobby.start')}
          isDisabled={!isSocketOpen || listTeamMismatches(game).length > 0}
          isLoading={viewModel.isStarting}
          onPress={() => viewModel.start(game)}
        />
      ) : (
        <Button variant="secondary" label={t('games.lobby.leave')} onPress={viewModel.leave} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('games.lobby.title')}
          actions={<Countdown seconds={Math.max(0, viewModel.remainingSeconds)} />}
        />
      }
      footer={footer}>
      {!isSocketOpen && <Banner icon="cloud-offline" message={t('games.lobby.disconnected')} />}
      {reservation && (
        <Banner
          icon="calendar"
          tone={reservation.isOwn ? 'success' : 'highlight'}
          message={t(reservation.isOwn ? 'games.lobby.reservedByYou' : 'games.lobby.reserved', {
            time: formatTime(reservation.end),
          })}
        />
      )}
      <InvitationCard game={game} />
      <SectionHeader title={t('games.lobby.format')} />
      <FormatPicker
        value={game.format}
        isDisabled={!isEditable}
        onChange={format => viewModel.updateLobby(game, format, fitTeams(game.players, format))}
      />
      <SectionHeader
        title={t('games.lobby.teams')}
        action={
          isEditable && game.players.length > 2
            ? {
                label: t('games.lobby.balance'),
                onPress: () => changeTeams(balanceTeams(game.players, game.format)),
              }
            : undefined
        }
      />
      <PlayerList
        game={game}
        isEditable={isEditable}
        onChangeTeams={changeTeams}
        onRemove={player => viewModel.removePlayer(game, player)}
      />
      {isCreator && (
        <Button variant="text" label={t('games.lobby.leave')} onPress={viewModel.leave} />
      )}
    </Screen>
  );
}
