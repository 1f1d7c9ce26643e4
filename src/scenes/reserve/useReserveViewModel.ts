import {useCallback, useState} from 'react';
import {useToast} from 'components/Toast';
import {hasErrorCode} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useAvailability, useCreateReservation} from 'data/queries/reservations';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';
import {findOffer, type SlotOffer, type SlotSelection} from './slotSelection';

const UNAVAILABLE_CODES = ['reservations_disabled', 'location_hidden'];

export type ReserveViewModel = ReturnType<typeof useReserveViewModel>;

export function useReserveViewModel() {
  const {locationId} = useRouteParams<'Reserve'>();
  const navigation = useStackNavigation();
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [requestedDate, setRequestedDate] = useState<string>();
  const [selection, setSelection] = useState<SlotSelection>();
  const [sheet, setSheet] = useState<{kind: 'confirm' | 'taken'; offer: SlotOffer}>();
  const query = useAvailability(locationId, requestedDate);
  const creation = useCreateReservation();

  const isUnavailable = UNAVAILABLE_CODES.some(code => hasErrorCode(query.error, code));
  const availability = query.isPlaceholderData ? undefined : query.data;
  const selectedOffer = availability && selection && findOffer(availability, selection);

  function selectDate(date: string) {
    // Today is requested without a date, so that an open screen follows the club past midnight.
    setRequestedDate(date === query.data?.days[0]?.date ? undefined : date);
  }

  function reserveSlot(offer: SlotOffer) {
    creation.mutate(
      {courtId: offer.courtId, start: offer.start, end: offer.end},
      {
        onSuccess() {
          setSheet(undefined);
          showToast(t('reservations.reserve.reserved'));
          navigation.popTo('MyReservations', {period: 'upcoming'});
        },
        onError(error) {
          haptics.trigger('error');
          setSheet({kind: hasErrorCode(error, 'slot_taken') ? 'taken' : 'confirm', offer});
        },
      },
    );
  }

  /** The open confirmation stays when its slot fills; the server then gives the reason. */
  function getSheetOffer() {
    if (!sheet || !availability) {
      return sheet?.offer;
    }
    return sheet.kind === 'taken'
      ? findOffer(availability, {start: sheet.offer.start})
      : (findOffer(availability, sheet.offer) ?? sheet.offer);
  }

  return {
    query: {...query, data: availability},
    /** The previous day's response while another day loads. */
    calendar: query.data && {
      ...query.data,
      date: requestedDate ?? query.data.days[0]?.date ?? query.data.date,
    },
    /** Set when the club takes no reservations, also when it stops while the screen is open. */
    unavailableMessage: isUnavailable ? getErrorMessage(query.error) : undefined,
    selectedOffer,
    isOnline,
    sheetKind: sheet?.kind,
    sheetOffer: getSheetOffer(),
    isReserving: creation.isPending,
    errorMessage:
      creation.error && sheet?.kind === 'confirm' ? getErrorMessage(creation.error) : undefined,
    selectDate,
    selectSlot: useCallback(
      (slot: SlotSelection) => {
        haptics.trigger('selection');
        setSelection(slot);
      },
      [haptics],
    ),
    goToSlot(slot: SlotSelection & {date: string}) {
      selectDate(slot.date);
      setSelection(slot);
    },
    openConfirmation(offer: SlotOffer) {
      creation.reset();
      setSheet({kind: 'confirm', offer});
    },
    closeSheet: () => setSheet(undefined),
    reserveSlot,
    openMap: () => navigation.popTo('Tabs', {screen: 'Map', params: {filter: 'usesReservations'}}),
    openOwnReservations: () => navigation.navigate('MyReservations'),
  };
}
