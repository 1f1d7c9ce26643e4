import {Avatar} from 'components/Avatar';
import {ListRow, type ListRowProps} from 'components/ListRow';
import type {Schemas} from 'data/api';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';

interface ReservationRowProps extends Pick<ListRowProps, 'onPress' | 'style'> {
  reservation: Schemas['ClubReservation'];
  /** Replaces the start and end time. */
  timeText?: string;
}

export function ReservationRow({reservation, timeText, ...rowProps}: ReservationRowProps) {
  const {t, formatCourtLabel} = useTranslation();
  const isLargeText = useIsLargeText();
  const {displayName, startTime, endTime, courtLabel, hasEnded} = reservation;
  return (
    <ListRow
      leading={!isLargeText && <Avatar name={displayName} />}
      title={displayName ?? t('common.formerPlayer')}
      titleColor={hasEnded ? 'textMuted' : 'text'}
      subtitle={`${timeText ?? `${startTime}–${endTime}`} · ${formatCourtLabel(courtLabel)}`}
      {...rowProps}
    />
  );
}
