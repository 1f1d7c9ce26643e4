import {View} from 'react-native';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Schemas} from 'data/api';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {Timeline} from './timeline';

interface CourtColumnProps {
  court: Schemas['ClubDay']['courts'][number];
  isArchived: boolean;
  reservations: Schemas['ClubReservation'][];
  timeline: Timeline;
  width: number;
  headerHeight: number;
  /** The grid's vertical scroll offset, by which the header stays in view. */
  scrollOffset: SharedValue<number>;
  onSelect(reservation: Schemas['ClubReservation']): void;
}

export function CourtColumn({
  court,
  isArchived,
  reservations,
  timeline,
  width,
  headerHeight,
  scrollOffset,
  onSelect,
}: CourtColumnProps) {
  const styles = useStyles();
  const {t, formatCourtLabel} = useTranslation();
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{translateY: Math.max(0, scrollOffset.value)}],
  }));
  const courtName = formatCourtLabel(court.label);
  const statusKey = court.status === 'blocked' ? 'club.day.blocked' : 'club.courts.freePlay';
  return (
    <View style={{width}}>
      <Animated.View style={[styles.columnHeader, {height: headerHeight}, stickyStyle]}>
        <Text role="heading" variant="label" numberOfLines={1}>
          {courtName}
        </Text>
        {court.status !== 'reservable' && (
          <Text variant="micro" color="highlightText" numberOfLines={1}>
            {t(isArchived ? 'club.courts.archived' : statusKey)}
          </Text>
        )}
      </Animated.View>
      <View
        style={[
          styles.track,
          court.status !== 'reservable' && styles.unavailableTrack,
          {height: timeline.height},
        ]}>
        {reservations.map(reservation => {
          const name = reservation.displayName ?? t('common.formerPlayer');
          const times = `${reservation.startTime}–${reservation.endTime}`;
          return (
            <View
              key={reservation.startTime}
              style={[styles.frame, timeline.getFrame(reservation)]}>
              <Touchable
                aria-label={`${name}, ${courtName}, ${times}`}
                onPress={() => onSelect(reservation)}
                style={[styles.reservation, reservation.hasEnded && styles.ended]}>
                <Text variant="label" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="micro" color={reservation.hasEnded ? 'textMuted' : 'primaryText'}>
                  {times}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}
