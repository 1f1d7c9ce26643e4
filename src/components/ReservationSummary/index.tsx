import {View} from 'react-native';
import {Text} from 'components/Text';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useLocalDateFormat} from 'hooks/useLocalDateFormat';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface ReservationSummaryProps {
  reservation: {date: string; startTime: string; endTime: string; courtLabel: string};
  /** The club, or who booked. */
  detail: string;
  isMuted?: boolean;
}

/** A calendar tile beside the time and the court. */
export function ReservationSummary({
  reservation: {date, startTime, endTime, courtLabel},
  detail,
  isMuted = false,
}: ReservationSummaryProps) {
  const styles = useStyles();
  const {formatCourtLabel} = useTranslation();
  const formatLocalDate = useLocalDateFormat();
  const isLargeText = useIsLargeText();
  const tileColor = isMuted ? 'textMuted' : 'primaryText';
  return (
    <View accessible style={styles.summary}>
      {!isLargeText && (
        <View style={[styles.tile, isMuted && styles.mutedTile]}>
          <Text variant="micro" color={tileColor}>
            {formatLocalDate(date, 'weekday')}
          </Text>
          <Text variant="subtitle" color={tileColor} style={styles.dayOfMonth}>
            {formatLocalDate(date, 'dayOfMonth')}
          </Text>
          <Text variant="micro" color={tileColor}>
            {formatLocalDate(date, 'month')}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        {isLargeText && (
          <Text variant="label" color={tileColor}>
            {formatLocalDate(date, 'short')}
          </Text>
        )}
        <Text
          variant="subtitle"
          color={isMuted ? 'textMuted' : 'text'}>{`${startTime}–${endTime}`}</Text>
        <Text variant="bodyStrong">{formatCourtLabel(courtLabel)}</Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
