import {useState} from 'react';
import {useToast} from 'components/Toast';
import {hasErrorCode, type Schemas} from 'data/api';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {
  type ReservationPeriod,
  useCancelReservation,
  useReservations,
} from 'data/queries/reservations';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export function useMyReservationsViewModel() {
  const {t} = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const navigation = useStackNavigation();
  const period: ReservationPeriod =
    useRouteParams<'MyReservations'>()?.period === 'past' ? 'past' : 'upcoming';
  const [reservationToCancel, setReservationToCancel] = useState<Schemas['Reservation']>();
  const query = useReservations(period);
  const cancellation = useCancelReservation();
  const closeCancellation = () => setReservationToCancel(undefined);
  return {
    period,
    selectPeriod: (value: ReservationPeriod) => navigation.setParams({period: value}),
    query,
    loadNextPage: () => void (query.hasNextPage && query.fetchNextPage({cancelRefetch: false})),
    reservationToCancel,
    isCancelling: cancellation.isPending,
    isCancellationClosed: hasErrorCode(cancellation.error, 'cancellation_closed'),
    cancellationErrorMessage: cancellation.error ? getErrorMessage(cancellation.error) : undefined,
    openCancellation(reservation: Schemas['Reservation']) {
      cancellation.reset();
      setReservationToCancel(reservation);
    },
    closeCancellation,
    cancelReservation(reservationId: string) {
      cancellation.mutate(reservationId, {
        onSuccess() {
          closeCancellation();
          showToast(t('reservations.cancel.done'));
        },
        onError(error) {
          // The list's `isCancellable` is stale.
          if (hasErrorCode(error, 'cancellation_closed')) {
            void query.refetch();
          }
        },
      });
    },
  };
}
