import type {ReservationPeriod} from 'data/queries/reservations';
import {ClubDashboardScene} from 'scenes/club-dashboard';
import {ClubBlockedDatesScene} from 'scenes/club-dashboard/blocked-dates';
import {ClubCourtsScene} from 'scenes/club-dashboard/courts';
import {ClubDayScene} from 'scenes/club-dashboard/day';
import {ClubHoursScene} from 'scenes/club-dashboard/hours';
import {ClubNewBlockScene} from 'scenes/club-dashboard/new-block';
import {ClubSettingsScene} from 'scenes/club-dashboard/settings';
import {ClubSetupScene} from 'scenes/club-dashboard/setup';
import {ClubsScene} from 'scenes/clubs';
import {MyReservationsScene} from 'scenes/my-reservations';
import {RequestClubAccessScene} from 'scenes/request-club-access';
import {ReserveScene} from 'scenes/reserve';
import type {Feature} from '../types';

type ClubParams = {clubId: string};

export type ReservationsParamList = {
  Reserve: {locationId: string};
  MyReservations: {period?: ReservationPeriod} | undefined;
  /** The player's clubs and access requests. */
  Clubs: undefined;
  RequestClubAccess: undefined;
  ClubDashboard: ClubParams;
  ClubSetup: ClubParams;
  ClubDay: ClubParams;
  ClubCourts: ClubParams;
  ClubHours: ClubParams;
  ClubBlockedDates: ClubParams;
  ClubNewBlock: ClubParams;
  ClubSettings: ClubParams;
};

export const reservationsFeature: Feature = {
  screens: {
    Reserve: ReserveScene,
    MyReservations: MyReservationsScene,
    Clubs: ClubsScene,
    RequestClubAccess: RequestClubAccessScene,
    ClubDashboard: ClubDashboardScene,
    ClubSetup: ClubSetupScene,
    ClubDay: ClubDayScene,
    ClubCourts: ClubCourtsScene,
    ClubHours: ClubHoursScene,
    ClubBlockedDates: ClubBlockedDatesScene,
    ClubNewBlock: ClubNewBlockScene,
    ClubSettings: ClubSettingsScene,
  },
  links: {Reserve: 'locations/:locationId/reserve', MyReservations: 'reservations', Clubs: 'clubs'},
};
