import type {Context} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/database.ts';
import {type UserRow, users} from '../../src/modules/users/tables.ts';

export const DEMO_OPERATOR_EMAIL = 'operator@carreau.example';

const DISPLAY_NAMES = {
  sanne: 'Sanne Evers',
  anouk: 'Anouk Visser',
  joris: 'Joris Bakker',
  maud: 'Maud Dekker',
  luc: 'Luc Lambert',
  fatima: 'Fatima El Idrissi',
  piet: 'Piet Claes',
  henk: 'Henk de Groot',
};

export type DemoPlayers = Record<keyof typeof DISPLAY_NAMES, UserRow>;

export const TEST_LOGINS = [
  {email: 'sanne@carreau.example', role: 'player with games, friends and a reservation'},
  {email: 'anouk@carreau.example', role: 'second player'},
  {email: 'henk@carreau.example', role: 'board member of Boulesclub De Amstel'},
];

export async function insertDemoPlayers({database, clock}: Context): Promise<DemoPlayers> {
  const players: Record<string, UserRow> = {};
  for (const [key, displayName] of Object.entries(DISPLAY_NAMES)) {
    players[key] = getFirstRow(
      await database
        .insert(users)
        .values({email: `${key}@carreau.example`, displayName, createdAt: clock.now()})
        .returning(),
    );
  }
  return players as DemoPlayers;
}
