import {PanelList} from 'components/PanelList';
import type {Schemas} from 'data/api';
import {sortByStartTime} from '../clubFigures';
import {ReservationRow} from '../ReservationRow';

export interface DayLayoutProps {
  club: Schemas['Club'];
  day: Schemas['ClubDay'];
  onRefresh(): Promise<unknown>;
  onSelect(reservation: Schemas['ClubReservation']): void;
}

/** The day's reservations in the order of play, including those on courts that the grid has off screen. */
export function DayList({day, onRefresh, onSelect}: DayLayoutProps) {
  return (
    <PanelList
      items={sortByStartTime(day.reservations)}
      onRefresh={onRefresh}
      renderRow={reservation => (
        <ReservationRow reservation={reservation} onPress={() => onSelect(reservation)} />
      )}
    />
  );
}
