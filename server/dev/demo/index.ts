import type {Context} from '../../src/context.ts';
import {insertDemoClubs} from './clubs.ts';
import type {DemoData} from './demoData.ts';
import {insertDemoGames} from './games.ts';
import {insertDemoLocations} from './locations.ts';
import {insertDemoPlayers} from './players.ts';
import {insertDemoSocial} from './social.ts';
import {insertDemoStickers} from './stickers.ts';

export async function insertDemoData(context: Context): Promise<DemoData> {
  const players = await insertDemoPlayers(context);
  const demoData = {players, locations: await insertDemoLocations(context, players)};
  await insertDemoGames(context, demoData);
  await insertDemoStickers(context, demoData);
  await insertDemoClubs(context, demoData);
  await insertDemoSocial(context, demoData);
  return demoData;
}
