import {addHours} from 'date-fns/addHours';
import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import type {Context} from '../../src/context.ts';
import {checkIns} from '../../src/modules/checkIns/tables.ts';
import {insertLocationWithCourts, type LocationWithCourts} from '../insertLocationWithCourts.ts';
import type {DemoPlayers} from './players.ts';

// Real squares and parks. The court counts and the clubs are invented.
const SITES = {
  sarphatipark: [
    'Sarphatipark',
    'Sarphatipark 1',
    '1073 CZ',
    'Amsterdam',
    52.3543,
    4.8965,
    4,
    'gravel',
  ],
  amstel: [
    'Boulesclub De Amstel',
    'Amsteldijk 130',
    '1078 RT',
    'Amsterdam',
    52.3489,
    4.9072,
    12,
    'gravel',
  ],
  museumplein: ['Museumplein', 'Museumplein 6', '1071 DJ', 'Amsterdam', 52.3573, 4.8815, 2, 'sand'],
  oosterpark: ['Oosterpark', 'Oosterpark 9', '1091 AC', 'Amsterdam', 52.3602, 4.9203, 3, 'gravel'],
  vondelpark: ['Vondelpark', 'Vondelpark 3', '1071 AA', 'Amsterdam', 52.358, 4.8686, 2, 'sand'],
  westerpark: [
    'Westerpark',
    'Haarlemmerweg 8',
    '1014 BE',
    'Amsterdam',
    52.3865,
    4.8758,
    6,
    'gravel',
  ],
  lepelenburg: [
    'Park Lepelenburg',
    'Lepelenburg 1',
    '3512 NN',
    'Utrecht',
    52.0881,
    5.129,
    3,
    'gravel',
  ],
  voorhout: [
    'Lange Voorhout',
    'Lange Voorhout 34',
    '2514 EE',
    'Den Haag',
    52.0831,
    4.3129,
    8,
    'other',
  ],
  noordplein: ['Noordplein', 'Noordplein 1', '3035 EA', 'Rotterdam', 51.9314, 4.4826, 2, 'gravel'],
  plantsoen: [
    'Noorderplantsoen',
    'Leliesingel 1',
    '9712 TC',
    'Groningen',
    53.2241,
    6.5553,
    2,
    'sand',
  ],
  parade: ['De Parade', 'Parade 18', '5211 KL', "'s-Hertogenbosch", 51.6874, 5.3072, 4, 'gravel'],
  spoorNoord: [
    'Park Spoor Noord',
    'Ellermanstraat 81',
    '2060',
    'Antwerpen',
    51.2304,
    4.4245,
    5,
    'gravel',
  ],
  gent: ['Petanqueclub De Leie', 'Zuiderlaan 5', '9000', 'Gent', 51.0472, 3.6893, 16, 'gravel'],
  cinquantenaire: [
    'Parc du Cinquantenaire',
    'Avenue de la Renaissance 1',
    '1000',
    'Bruxelles',
    50.8417,
    4.3889,
    6,
    'gravel',
  ],
  boverie: [
    'Parc de la Boverie',
    'Parc de la Boverie 3',
    '4020',
    'Liège',
    50.6281,
    5.5766,
    4,
    'sand',
  ],
} as const;

export type DemoLocations = Record<keyof typeof SITES, LocationWithCourts>;

export async function insertDemoLocations(
  {database, clock}: Context,
  players: DemoPlayers,
): Promise<DemoLocations> {
  const now = clock.now();
  const locationsByKey: Record<string, LocationWithCourts> = {};
  for (const [
    key,
    [name, address, postcode, city, lat, lon, courtCount, surface],
  ] of Object.entries(SITES)) {
    locationsByKey[key] = await insertLocationWithCourts(database, {
      name,
      address,
      postcode,
      city,
      lat,
      lon,
      courtCount,
      surface,
      countryCode: postcode.length === 4 ? 'BE' : 'NL',
      isClub: name.includes('club'),
      createdBy: key === 'museumplein' ? players.sanne.id : players.joris.id,
      createdAt: subDays(now, 90),
    });
  }
  const locations = locationsByKey as DemoLocations;
  await database.insert(checkIns).values(
    [players.anouk, players.joris, players.maud].map((player, index) => {
      const at = subMinutes(now, 40 - index * 12);
      return {
        userId: player.id,
        locationId: locations.sarphatipark.id,
        at,
        expiresAt: addHours(at, 3),
      };
    }),
  );
  return locations;
}
