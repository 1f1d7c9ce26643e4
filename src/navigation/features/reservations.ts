import type {Feature} from '../types';

export type ReservationsParamList = {
  Reserve: {locationId: string};
  MyReservations: undefined;
  /** The player's clubs and access requests. */
  Clubs: undefined;
};

export const reservationsFeature: Feature = {};
