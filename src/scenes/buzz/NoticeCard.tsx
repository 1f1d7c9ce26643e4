import {millisecondsInMinute} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import {memo} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {ItemHeading} from 'components/BuzzCard/ItemHeading';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {useServerNow} from 'data/api/useServerNow';
import {useTranslation} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useStyles} from './styles';

export const NoticeCard = memo(function NoticeCardView({notice}: {notice: Schemas['Notice']}) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const {t, formatDate, formatTime, formatTimeAgo, formatCourtLabel} = useTranslation();
  const now = useServerNow(millisecondsInMinute);
  const start = parseISO(notice.localStart);
  return (
    <Card>
      <ItemHeading
        leading={
          <View style={styles.noticeIcon}>
            <Icon name="calendar" size={20} color="highlightText" />
          </View>
        }
        title={notice.location.name}
        subtitle={formatTimeAgo(notice.createdAt, now)}
        isUnread={notice.isUnread}
      />
      <Text variant="reading">
        {t('buzz.notice.cancelled', {
          court: formatCourtLabel(notice.courtLabel),
          date: formatDate(start, 'EEEE d MMMM'),
          time: formatTime(start),
        })}
      </Text>
      {/* A board must give a reason, so only a cancellation by hiding the location has none. */}
      <Text color="textMuted">
        {notice.reason
          ? t('buzz.notice.reason', {reason: notice.reason})
          : t('buzz.notice.locationHidden')}
      </Text>
      <Button
        isCompact
        variant="secondary"
        label={t('profile.reservations')}
        onPress={() => navigation.navigate('MyReservations')}
      />
    </Card>
  );
});
