import type {LocationWithCourts} from '../../dev/insertLocationWithCourts.ts';
import {createLocation, createPlayer} from './factories.ts';
import {createAbandonedGame, createFinishedGame, type GameValues} from './gameFactories.ts';
import type {TestServer} from './testServer.ts';

type RecordValues = Partial<GameValues> & {location?: LocationWithCourts};

/** A player, an opponent and a location, with functions that record their games two hours apart. */
export async function setUpGameRecorder(server: TestServer) {
  const location = await createLocation(server);
  const player = await createPlayer(server);
  const opponent = await createPlayer(server, {displayName: 'Anouk Visser'});

  function createRecorder(createGame: typeof createFinishedGame) {
    return (values: RecordValues = {}) => {
      server.clock.advance({hours: 2});
      const [court] = (values.location ?? location).courts;
      return createGame(server, {court, teamA: [player], teamB: [opponent], ...values});
    };
  }

  return {
    location,
    player,
    opponent,
    /** `player` wins 13–8, unless the values say otherwise. */
    recordGame: createRecorder(createFinishedGame),
    recordAbandonedGame: createRecorder(createAbandonedGame),
  };
}
