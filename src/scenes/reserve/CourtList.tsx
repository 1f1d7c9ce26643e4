import {FlashList} from '@shopify/flash-list';
import {RefreshControl, ScrollView} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import type {Schemas} from 'data/api';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useTranslation} from 'i18n';
import {CourtSlots} from './CourtSlots';
import {useStyles} from './styles';
import type {ReserveViewModel} from './useReserveViewModel';

const STATUS_ICONS = {
  closed: 'moon',
  blocked: 'lock-closed',
  full: 'people',
  ended: 'time',
} as const;

interface CourtListProps {
  availability: Schemas['Availability'];
  viewModel: ReserveViewModel;
}

export function CourtList({availability, viewModel}: CourtListProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const refreshControl = <RefreshControl {...usePullToRefresh(viewModel.query.refetch)} />;
  const {status, blockReason, nextFreeSlot, courts, slots, isLimitReached} = availability;
  const {selectedOffer} = viewModel;

  if (status !== 'available') {
    const nextSlotText = nextFreeSlot
      ? t('reservations.reserve.nextFree', {
          day: formatLocalDate(nextFreeSlot.date, 'long'),
          time: nextFreeSlot.startTime,
        })
      : t('reservations.reserve.nothingFree');
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.message}>
        <EmptyState
          icon={STATUS_ICONS[status]}
          title={t(`reservations.reserve.status.${status}`)}
          message={
            status === 'blocked' && blockReason ? `${blockReason}\n\n${nextSlotText}` : nextSlotText
          }
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={courts}
      extraData={selectedOffer}
      keyExtractor={court => court.id}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      renderItem={({item: court}) => (
        <CourtSlots
          court={court}
          slots={slots}
          selectedStart={selectedOffer?.courtId === court.id ? selectedOffer.start : undefined}
          isDisabled={isLimitReached}
          onSelect={viewModel.selectSlot}
        />
      )}
    />
  );
}
