import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {useOpenDirections} from 'components/CheckIn/useOpenDirections';
import {ReservationSummary} from 'components/ReservationSummary';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useLocation} from 'data/queries/locations';
import {useIsOnline} from 'hooks/useIsOnline';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useStyles} from './styles';

interface ReservationCardProps {
  reservation: Schemas['Reservation'];
  isUpcoming: boolean;
  onCancel(): void;
}

function DirectionsButton({locationId}: {locationId: string}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const openDirections = useOpenDirections();
  const {data: location, isFetching} = useLocation(locationId);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="navigate"
      label={t('reservations.list.directions')}
      isLoading={!location && isFetching}
      isDisabled={!location}
      onPress={() => location && openDirections(location)}
      style={styles.action}
    />
  );
}

export function ReservationCard({reservation, isUpcoming, onCancel}: ReservationCardProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const formatLocalDate = useLocalDateFormat();
  const isOnline = useIsOnline();
  const {location, cancelledBy, cancellationReason, isCancellable} = reservation;
  const isActive = isUpcoming && reservation.status === 'booked';
  return (
    <Card style={styles.card}>
      <ReservationSummary
        reservation={reservation}
        detail={`${reservation.clubName} · ${location.city}`}
        isMuted={!isActive}
      />
      {cancelledBy && (
        <View style={styles.cancellation}>
          <Badge
            icon="close-circle"
            tone={cancelledBy === 'player' ? 'neutral' : 'primary'}
            label={t(`reservations.list.cancelledBy.${cancelledBy}`)}
          />
          {cancellationReason ? <Text>{cancellationReason}</Text> : null}
        </View>
      )}
      {isActive && (
        <View style={styles.actions}>
          <DirectionsButton locationId={location.id} />
          {isCancellable && (
            <Button
              isCompact
              variant="danger"
              label={t('reservations.list.cancel')}
              accessibilityLabel={t('reservations.list.cancelLabel', {
                time: `${formatLocalDate(reservation.date, 'long')} ${reservation.startTime}`,
              })}
              isDisabled={!isOnline}
              onPress={onCancel}
              style={styles.action}
            />
          )}
        </View>
      )}
      {isActive && !isCancellable && (
        <Text variant="caption" color="textMuted">
          {t('reservations.list.tooLate')}
        </Text>
      )}
      {!isActive && cancelledBy !== 'operator' && (
        <Button
          isCompact
          variant="secondary"
          label={t('reservations.list.bookAgain')}
          onPress={() => navigation.navigate('Reserve', {locationId: location.id})}
        />
      )}
    </Card>
  );
}
