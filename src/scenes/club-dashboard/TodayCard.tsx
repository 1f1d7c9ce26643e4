import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useClubDay} from 'data/queries/clubs';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {sortByStartTime} from './clubFigures';
import {ReservationRow} from './ReservationRow';
import {useStyles} from './styles';

const LISTED_RESERVATION_COUNT = 3;

export function TodayCard({club}: {club: Schemas['Club']}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const formatLocalDate = useLocalDateFormat();
  const reservations = useClubDay(club.id, club.today).data?.reservations;
  const remainingReservations = reservations?.filter(({hasEnded}) => !hasEnded);
  const nextReservations = sortByStartTime(remainingReservations ?? []).slice(
    0,
    LISTED_RESERVATION_COUNT,
  );
  const figures = [
    {label: t('club.overview.bookedToday'), value: reservations?.length},
    {label: t('club.overview.stillToPlay'), value: remainingReservations?.length},
  ];
  return (
    <Card>
      <Text variant="label" color="textMuted">
        {formatLocalDate(club.today, 'long')}
      </Text>
      <View style={styles.figures}>
        {figures.map(({label, value}) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="display">{value ?? '–'}</Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {nextReservations.map(reservation => (
        <ReservationRow key={reservation.id} reservation={reservation} style={styles.nextRow} />
      ))}
      <Button
        icon="calendar"
        label={t('club.day.title')}
        onPress={() => navigation.navigate('ClubDay', {clubId: club.id})}
      />
    </Card>
  );
}
