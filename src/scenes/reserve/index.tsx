import {useState} from 'react';
import {View} from 'react-native';
import {Banner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {DayStrip} from 'components/DayStrip';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {LocalDatePicker} from 'components/LocalDatePicker';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {radius} from 'theme';
import {CourtList} from './CourtList';
import {ReserveSheet} from './ReserveSheet';
import {useStyles} from './styles';
import {type ReserveViewModel, useReserveViewModel} from './useReserveViewModel';

function MainAction({viewModel}: {viewModel: ReserveViewModel}) {
  const {t, formatCourtLabel} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const {selectedOffer, query} = viewModel;
  const nextFreeSlot = query.data?.nextFreeSlot;
  const formatSlot = ({date, startTime}: {date: string; startTime: string}) =>
    `${formatLocalDate(date, 'weekday')} ${startTime}`;
  if (viewModel.calendar?.isLimitReached) {
    return (
      <Button
        variant="secondary"
        label={t('reservations.list.title')}
        onPress={viewModel.openOwnReservations}
      />
    );
  }
  if (nextFreeSlot) {
    return (
      <Button
        label={t('reservations.reserve.goToSlot', {time: formatSlot(nextFreeSlot)})}
        icon="arrow-forward"
        iconPosition="end"
        onPress={() => viewModel.goToSlot(nextFreeSlot)}
      />
    );
  }
  return (
    <Button
      label={
        selectedOffer
          ? t('reservations.reserve.action', {
              court: formatCourtLabel(selectedOffer.courtLabel),
              time: formatSlot(selectedOffer),
            })
          : t('reservations.reserve.chooseSlot')
      }
      isDisabled={!selectedOffer || !viewModel.isOnline}
      onPress={() => selectedOffer && viewModel.openConfirmation(selectedOffer)}
    />
  );
}

export function ReserveScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useReserveViewModel();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {calendar, unavailableMessage} = viewModel;
  if (unavailableMessage) {
    return (
      <Screen header={<Header title={t('reservations.reserve.title')} />}>
        <EmptyState
          icon="calendar"
          title={t('reservations.reserve.unavailable')}
          message={unavailableMessage}
          action={{
            label: t('reservations.list.findClub'),
            icon: 'map-outline',
            onPress: viewModel.openMap,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('reservations.reserve.title')}
          actions={
            calendar && (
              <IconButton
                icon="calendar-outline"
                label={t('reservations.chooseDate')}
                onPress={() => setIsPickerVisible(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {calendar?.isLimitReached ? (
            <Banner icon="information-circle" message={t('reservations.reserve.limit')} />
          ) : (
            <OfflineBanner message={t('reservations.reserve.offline')} />
          )}
          {calendar && <MainAction viewModel={viewModel} />}
        </>
      }>
      {calendar && (
        <>
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.subtitle}>
            {t('reservations.reserve.subtitle', {
              club: calendar.clubName,
              minutes: calendar.slotMinutes,
            })}
          </Text>
          <DayStrip days={calendar.days} value={calendar.date} onChange={viewModel.selectDate} />
        </>
      )}
      <QueryState
        query={viewModel.query}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton>
              {[1, 2, 3].map(key => (
                <SkeletonBlock key={key} height={164} borderRadius={radius.md} />
              ))}
            </Skeleton>
          </View>
        }>
        {availability => <CourtList availability={availability} viewModel={viewModel} />}
      </QueryState>
      <ReserveSheet viewModel={viewModel} />
      {calendar && isPickerVisible && (
        <LocalDatePicker
          value={calendar.date}
          minimum={calendar.days[0]?.date}
          maximum={calendar.days.at(-1)?.date}
          onChange={viewModel.selectDate}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Screen>
  );
}
