import {backofficeModule} from '../backoffice/index.ts';
import type {ServerModule} from '../serverModule.ts';
import {accountModule} from './account/index.ts';
import {authModule} from './auth/index.ts';
import {buzzesModule} from './buzzes/index.ts';
import {checkInsModule} from './checkIns/index.ts';
import {clubsModule} from './clubs/index.ts';
import {friendsModule} from './friends/index.ts';
import {gamesModule} from './games/index.ts';
import {geocodingModule} from './geocoding/index.ts';
import {groupsModule} from './groups/index.ts';
import {healthModule} from './health/index.ts';
import {idempotencyModule} from './idempotency/index.ts';
import {locationsModule} from './locations/index.ts';
import {pushModule} from './push/index.ts';
import {reportsModule} from './reports/index.ts';
import {reservationsModule} from './reservations/index.ts';
import {rulesModule} from './rules/index.ts';
import {statsModule} from './stats/index.ts';
import {stickersModule} from './stickers/index.ts';
import {usersModule} from './users/index.ts';

export const serverModules: ServerModule[] = [
  locationsModule,
  geocodingModule,
  checkInsModule,
  healthModule,
  authModule,
  usersModule,
  idempotencyModule,
  reportsModule,
  rulesModule,
  gamesModule,
  statsModule,
  stickersModule,
  clubsModule,
  reservationsModule,
  friendsModule,
  groupsModule,
  buzzesModule,
  pushModule,
  accountModule,
  backofficeModule,
];
