import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ApiError, useApi} from 'data/api';
import {useCurrentUser} from 'data/queries/currentUser';
import {parseGameEvent} from 'data/realtime/liveGame/gameMessages';
import {findPlayer, type Game} from 'data/realtime/liveGame/score';
import {sendLobbyCommand} from 'data/realtime/sendLobbyCommand';
import {useIsSocketOpen, useSocket, useSocketMessage, useSocketSync} from 'data/realtime/socket';

/** Joins the court's lobby once `canJoin` is true, follows its revisions, and leaves it on unmount. */
export function useLobbyMembership(courtId: string, canJoin: boolean) {
  const api = useApi();
  const socket = useSocket();
  const isSocketOpen = useIsSocketOpen();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const [games, setGames] = useState<Record<string, Game>>({});
  const [inaccessibleGameId, setInaccessibleGameId] = useState<string>();
  const isMounted = useRef(true);

  // Kept by id, because another player's event can precede the acknowledgement that names the lobby.
  function receiveGame(game: Game) {
    setGames(current =>
      game.revision > (current[game.id]?.revision ?? 0) ? {...current, [game.id]: game} : current,
    );
  }

  function leaveLobby(game: Game) {
    if (game.status === 'lobby' && findPlayer(game, userId)) {
      const refreshLobbies = () => queryClient.invalidateQueries({queryKey: ['games', 'lobbies']});
      // After a failure the player stays listed until the creator removes them or the lobby expires.
      sendLobbyCommand(socket, {type: 'remove_player', gameId: game.id, userId}).then(
        refreshLobbies,
        refreshLobbies,
      );
    }
  }

  const join = useMutation({
    mutationFn: () => sendLobbyCommand(socket, {type: 'join_lobby', courtId}),
    onMutate: () => setInaccessibleGameId(undefined),
    onSuccess: game => (isMounted.current ? receiveGame(game) : leaveLobby(game)),
  });
  const game = join.data && games[join.data.id];

  const {isIdle, mutate: sendJoin} = join;
  useEffect(() => {
    if (canJoin && isSocketOpen && isIdle) {
      sendJoin();
    }
  }, [canJoin, isIdle, isSocketOpen, sendJoin]);

  useSocketMessage(message => {
    const receivedGame = parseGameEvent(message)?.game;
    if (receivedGame) {
      receiveGame(receivedGame);
    }
  });

  useSocketSync(() => {
    if (game) {
      api.get('/games/{id}', {path: {id: game.id}}).then(receiveGame, error => {
        if (error instanceof ApiError && !error.isTransient) {
          setInaccessibleGameId(game.id);
        }
      });
    } else if (join.isError) {
      join.reset();
    }
  });

  const handleUnmount = useEffectEvent(() => {
    isMounted.current = false;
    if (game) {
      leaveLobby(game);
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    game,
    isMember:
      game !== undefined && game.id !== inaccessibleGameId && Boolean(findPlayer(game, userId)),
    joinError: join.error,
    joinAgain: join.reset,
  };
}
