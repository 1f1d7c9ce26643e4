import type {Schemas} from 'data/api';
import {parseTime} from './timeOfDay';

export function listActiveCourts(club: Schemas['Club']): Schemas['ClubCourt'][] {
  return club.courts.filter(court => !court.isArchived);
}

export function countCourts(club: Schemas['Club']) {
  const courts = listActiveCourts(club);
  return {total: courts.length, reservable: courts.filter(court => court.reservable).length};
}

export function sortByStartTime(reservations: Schemas['ClubReservation'][]) {
  return [...reservations].sort(
    (first, second) => parseTime(first.startTime) - parseTime(second.startTime),
  );
}
