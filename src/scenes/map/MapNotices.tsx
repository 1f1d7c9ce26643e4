import {View} from 'react-native';
import {Banner, OfflineBanner} from 'components/Banner';
import {Button} from 'components/Button';
import {useErrorMessage} from 'data/api/useErrorMessage';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {MapViewModel} from './useMapViewModel';

/** What the player should know before the list: connection, position, tiles and their check-in. */
export function MapNotices({viewModel}: {viewModel: MapViewModel}) {
  const styles = useStyles();
  const {t, formatDuration} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {
    isOnline,
    isShowingLastResults,
    nearbyQuery,
    positionNotice,
    tiles,
    checkInFlow,
    locationInRange,
  } = viewModel;
  const {activeCheckIn} = checkInFlow;
  return (
    <View style={styles.notices}>
      <OfflineBanner message={t('map.offline')} />
      {isOnline && isShowingLastResults && (
        <Banner
          icon="cloud-offline"
          message={getErrorMessage(nearbyQuery.error)}
          action={{label: t('map.retry'), onPress: nearbyQuery.refetch}}
        />
      )}
      {isOnline && tiles.hasFailed && (
        <Banner
          icon="map"
          message={t('map.tilesFailed')}
          action={{label: t('map.retry'), onPress: tiles.retry}}
        />
      )}
      {positionNotice && <Banner icon="location" tone="secondary" {...positionNotice} />}
      {activeCheckIn && (
        <Banner
          icon="checkmark-circle"
          tone="success"
          message={t('map.checkedInAt', {
            name: activeCheckIn.location.name,
            duration: formatDuration(activeCheckIn.minutesLeft),
          })}
          action={
            isOnline
              ? {label: t('location.checkIn.checkOut'), onPress: checkInFlow.checkOut}
              : undefined
          }
        />
      )}
      {isOnline && locationInRange && locationInRange.id !== activeCheckIn?.location.id && (
        <Button
          isCompact
          icon="location"
          label={t('map.checkInAt', {name: locationInRange.name})}
          onPress={() => checkInFlow.start(locationInRange)}
        />
      )}
    </View>
  );
}
