import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useToast} from 'components/Toast';
import {hasErrorCode, isUnavailableError} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useServerNow} from 'data/api/useServerNow';
import {useCurrentUser} from 'data/queries/currentUser';
import {recordEndedGame, useCurrentReservation} from 'data/queries/games';
import {useLiveGameState} from 'data/realtime/liveGame';
import {hasQueuedAbandonment} from 'data/realtime/liveGame/commandQueue';
import {getActiveGameId} from 'data/realtime/liveGame/liveGameStore';
import type {Game} from 'data/realtime/liveGame/score';
import {type LobbyCommand, sendLobbyCommand} from 'data/realtime/sendLobbyCommand';
import {useIsSocketOpen, useSocket} from 'data/realtime/socket';
import {useIsOnline} from 'hooks/useIsOnline';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import type {Format, LobbyPlayer, Teams} from './teams';
import {useLobbyMembership} from './useLobbyMembership';

const LOBBY_DURATION_SECONDS = 600;

export type LobbyViewModel = ReturnType<typeof useLobbyViewModel>;

export function useLobbyViewModel() {
  const navigation = useStackNavigation();
  const {courtId} = useRouteParams<'Lobby'>();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const isOnline = useIsOnline();
  const isSocketOpen = useIsSocketOpen();
  const isFocused = useIsFocused();
  const now = useServerNow(1000);
  const userId = useCurrentUser().id;
  const liveState = useLiveGameState();
  const activeGameId = getActiveGameId(liveState);
  const {game, isMember, joinError, joinAgain} = useLobbyMembership(
    courtId,
    isFocused && !activeGameId,
  );
  const command = useMutation({
    mutationFn: (lobbyCommand: LobbyCommand) => sendLobbyCommand(socket, lobbyCommand),
    onError: error => showToast(getErrorMessage(error), 'error'),
  });

  const hasStarted = game !== undefined && game.id === activeGameId;
  useEffect(() => {
    if (hasStarted && isFocused) {
      // The stack may still hold the Live Score of a game that was abandoned for this one.
      navigation.popTo('LiveScore');
    }
  }, [hasStarted, isFocused, navigation]);

  // A phone that was locked in the lobby can miss the whole game.
  const hasEnded = game?.status === 'finished' || game?.status === 'abandoned';
  const missedGame = hasEnded && isMember && !hasStarted ? game : undefined;
  useEffect(() => {
    if (missedGame && isFocused) {
      recordEndedGame(queryClient, missedGame);
      navigation.replace('GameSummary', {gameId: missedGame.id});
    }
  }, [isFocused, missedGame, navigation, queryClient]);

  // That refusal gave the store the live game. The next join is sent when that game has ended.
  const isBlockedByLiveGame = Boolean(activeGameId) && hasErrorCode(joinError, 'already_in_game');
  useEffect(() => {
    if (isBlockedByLiveGame) {
      joinAgain();
    }
  }, [isBlockedByLiveGame, joinAgain]);

  const remainingSeconds = game
    ? Math.min(LOBBY_DURATION_SECONDS, Math.ceil((Date.parse(game.lobbyExpiresAt) - now) / 1000))
    : 0;

  function getStatus() {
    if (activeGameId && !hasStarted) {
      return 'inLiveGame';
    }
    if (!game && !isOnline) {
      return 'offline';
    }
    if (!game && isUnavailableError(joinError)) {
      return 'unavailable';
    }
    if (!game) {
      return joinError ? 'failed' : 'joining';
    }
    if (game.status === 'lobby' && remainingSeconds <= 0) {
      return 'expired';
    }
    return isMember ? 'open' : 'removed';
  }

  return {
    status: getStatus(),
    game,
    remainingSeconds,
    isSocketOpen,
    isCreator: game?.createdBy === userId,
    isStarting: command.isPending && command.variables.type === 'start',
    reservation: useCurrentReservation(courtId).data,
    joinError,
    joinErrorMessage: getErrorMessage(joinError),
    joinAgain,
    isAbandoning: hasQueuedAbandonment(liveState.queue) && !liveState.queue.hasConflict,
    canAbandon: liveState.game?.status === 'live' && !liveState.queue.hasConflict,
    resumeGame: () => navigation.popTo('LiveScore'),
    leave: navigation.goBack,
    start: ({id}: Game) => command.mutate({type: 'start', gameId: id}),
    updateLobby: ({id}: Game, format: Format, teams: Teams) =>
      command.mutate({type: 'update_lobby', gameId: id, format, teams}),
    removePlayer: ({id}: Game, player: LobbyPlayer) =>
      player.userId && command.mutate({type: 'remove_player', gameId: id, userId: player.userId}),
  } as const;
}
