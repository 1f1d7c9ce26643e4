import type {DemoLocations} from './locations.ts';
import type {DemoPlayers} from './players.ts';

/** The rows on which each feature's demo data builds. */
export interface DemoData {
  players: DemoPlayers;
  locations: DemoLocations;
}
