import type {StoredValueDefinition} from 'data/storage/storedValue';
import type {CommandQueue} from './commandQueue';
import type {Game} from './score';

// Separate keys, so that a corrupt game cannot take the queue with it.

export const storedQueue: StoredValueDefinition<CommandQueue> = {
  scope: 'queue',
  name: 'commands',
  version: 1,
  parse(data) {
    const queue = data as CommandQueue;
    return queue.commands.every(({type, clientId, gameId}) => type && clientId && gameId)
      ? queue
      : undefined;
  },
};

export const storedGame: StoredValueDefinition<Game> = {
  scope: 'queue',
  name: 'game',
  version: 1,
  parse(data) {
    const game = data as Game;
    const isValid =
      game.id &&
      game.revision > 0 &&
      game.startedAt &&
      game.players.every(player => player.id) &&
      game.ends.every(end => end.clientId && end.team && end.points > 0);
    return isValid ? game : undefined;
  },
};
