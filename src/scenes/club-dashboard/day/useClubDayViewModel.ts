import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useState} from 'react';
import {hasErrorCode, type Schemas} from 'data/api';
import {useClubDay} from 'data/queries/clubs';
import type {ClubPageProps} from '../createClubScene';

const STRIP_DAY_COUNT = 15;

export const LAYOUTS = ['grid', 'list'] as const;
type Layout = (typeof LAYOUTS)[number];

/** The bookable days, or the days from `date` when it lies outside them. */
function listStripDays(club: Schemas['Club'], date: string) {
  const offset = differenceInCalendarDays(parseISO(date), parseISO(club.today));
  const firstDay = parseISO(offset >= 0 && offset < STRIP_DAY_COUNT ? club.today : date);
  return Array.from({length: STRIP_DAY_COUNT}, (_, index) => addDays(firstDay, index)).map(day => ({
    date: format(day, 'yyyy-MM-dd'),
    isOpen: club.openingSlots.some(({weekday}) => weekday === day.getDay()),
  }));
}

export function useClubDayViewModel({club, refreshClub}: ClubPageProps) {
  const [date, setDate] = useState(club.today);
  const [layout, setLayout] = useState<Layout>('grid');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [selectedReservation, selectReservation] = useState<Schemas['ClubReservation']>();
  const query = useClubDay(club.id, date);
  const isRevoked = hasErrorCode(query.error, 'forbidden');
  useEffect(() => {
    if (isRevoked) {
      void refreshClub();
    }
  }, [isRevoked, refreshClub]);
  return {
    date,
    setDate,
    days: listStripDays(club, date),
    layout,
    selectLayout: (value: Layout) => setLayout(value),
    query,
    isPickerVisible,
    setIsPickerVisible,
    selectedReservation,
    selectReservation,
  };
}
