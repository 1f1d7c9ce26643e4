import type {Schemas} from 'data/api';

export function listActiveCourts(club: Schemas['Club']): Schemas['ClubCourt'][] {
  return club.courts.filter(court => !court.isArchived);
}

export function countCourts(club: Schemas['Club']) {
  const courts = listActiveCourts(club);
  return {total: courts.length, reservable: courts.filter(court => court.reservable).length};
}

export function countOpenDays(openingSlots: Schemas['OpeningSlot'][]): number {
  return new Set(openingSlots.map(range => range.weekday)).size;
}
