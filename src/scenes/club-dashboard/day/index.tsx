import {View} from 'react-native';
import {OfflineBanner} from 'components/Banner';
import {DayStrip} from 'components/DayStrip';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {LocalDatePicker} from 'components/LocalDatePicker';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useIsOnline} from 'hooks/useIsOnline';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {type ClubPageProps, createClubScene} from '../createClubScene';
import {DayGrid} from './DayGrid';
import {DayList} from './DayList';
import {ReservationSheet} from './ReservationSheet';
import {useStyles} from './styles';
import {LAYOUTS, useClubDayViewModel} from './useClubDayViewModel';

function EmptyDay({isClosed}: {isClosed: boolean}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.padded}>
      <EmptyState
        icon={isClosed ? 'moon' : 'calendar'}
        title={t(isClosed ? 'reservations.reserve.status.closed' : 'club.day.emptyTitle')}
        message={t(isClosed ? 'club.day.closedMessage' : 'club.day.emptyMessage')}
      />
    </View>
  );
}

function DayPage(props: ClubPageProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const isOnline = useIsOnline();
  const {
    date,
    setDate,
    days,
    layout,
    selectLayout,
    query,
    isPickerVisible,
    setIsPickerVisible,
    selectedReservation,
    selectReservation,
  } = useClubDayViewModel(props);
  const DayLayout = layout === 'grid' ? DayGrid : DayList;
  return (
    <Screen
      isScrollable={false}
      footer={!isOnline && query.data && <OfflineBanner message={t('club.day.offline')} />}
      header={
        <Header
          title={t('club.day.title')}
          actions={
            <IconButton
              icon="calendar-outline"
              label={t('reservations.chooseDate')}
              onPress={() => setIsPickerVisible(true)}
            />
          }
        />
      }>
      <Text variant="caption" color="textMuted" style={styles.subtitle}>
        {formatLocalDate(date, 'long')}
        {query.data && ` · ${t('club.reservationCount', {count: query.data.reservations.length})}`}
      </Text>
      <DayStrip days={days} value={date} onChange={setDate} />
      <View style={styles.layoutSelector}>
        <SegmentedControl
          options={LAYOUTS.map(value => ({value, label: t(`club.day.layouts.${value}`)}))}
          value={layout}
          onChange={selectLayout}
        />
      </View>
      <QueryState
        query={query}
        skeleton={
          <View style={styles.padded}>
            <Skeleton>
              <SkeletonBlock height={380} />
            </Skeleton>
          </View>
        }>
        {day =>
          day.reservations.length > 0 || (layout === 'grid' && day.slots.length > 0) ? (
            <DayLayout
              club={props.club}
              day={day}
              onRefresh={query.refetch}
              onSelect={selectReservation}
            />
          ) : (
            <EmptyDay isClosed={day.slots.length === 0} />
          )
        }
      </QueryState>
      {selectedReservation && (
        <ReservationSheet
          club={props.club}
          reservation={selectedReservation}
          onClose={() => selectReservation(undefined)}
        />
      )}
      {isPickerVisible && (
        <LocalDatePicker
          value={date}
          onChange={setDate}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Screen>
  );
}

export const ClubDayScene = createClubScene(DayPage);
