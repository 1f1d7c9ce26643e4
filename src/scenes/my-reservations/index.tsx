import {FlashList} from '@shopify/flash-list';
import {RefreshControl} from 'react-native';
import {OfflineBanner} from 'components/Banner';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {ReservationSummary} from 'components/ReservationSummary';
import {Screen, useBottomPadding} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {ReservationCard} from './ReservationCard';
import {useStyles} from './styles';
import {useMyReservationsViewModel} from './useMyReservationsViewModel';

const PERIODS = ['upcoming', 'past'] as const;

export function MyReservationsScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const viewModel = useMyReservationsViewModel();
  const {period, query, reservationToCancel, isCancellationClosed} = viewModel;
  const refreshProps = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding();
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('reservations.list.title')} />}
      contentStyle={styles.content}>
      <SegmentedControl
        options={PERIODS.map(value => ({value, label: t(`reservations.list.${value}`)}))}
        value={period}
        onChange={viewModel.selectPeriod}
      />
      <OfflineBanner message={t('reservations.list.offline')} />
      <QueryState query={query}>
        {reservations => (
          <FlashList
            key={period}
            data={reservations}
            keyExtractor={reservation => reservation.id}
            maintainVisibleContentPosition={{disabled: true}}
            showsVerticalScrollIndicator={false}
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={{paddingBottom}}
            onEndReached={viewModel.loadNextPage}
            renderItem={({item}) => (
              <ReservationCard
                reservation={item}
                isUpcoming={period === 'upcoming'}
                onCancel={() => viewModel.openCancellation(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="calendar"
                title={t(`reservations.list.empty.${period}.title`)}
                message={t(`reservations.list.empty.${period}.message`)}
                action={{
                  label: t('reservations.list.findClub'),
                  icon: 'map-outline',
                  onPress: () =>
                    navigation.popTo('Tabs', {screen: 'Map', params: {filter: 'usesReservations'}}),
                }}
              />
            }
          />
        )}
      </QueryState>
      {reservationToCancel && (
        <ConfirmSheet
          isVisible
          title={t('reservations.cancel.title')}
          confirmLabel={t('reservations.cancel.confirm')}
          cancelLabel={t(isCancellationClosed ? 'common.close' : 'reservations.cancel.keep')}
          isConfirmDisabled={isCancellationClosed}
          isLoading={viewModel.isCancelling}
          errorMessage={viewModel.cancellationErrorMessage}
          onConfirm={() => viewModel.cancelReservation(reservationToCancel.id)}
          onClose={viewModel.closeCancellation}>
          <ReservationSummary
            reservation={reservationToCancel}
            detail={reservationToCancel.clubName}
          />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
