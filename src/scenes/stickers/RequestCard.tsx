import {endOfDay} from 'date-fns/endOfDay';
import {isPast} from 'date-fns/isPast';
import {parseISO} from 'date-fns/parseISO';
import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api';
import {type Translator, useTranslation} from 'i18n';
import {toneColors, useTheme} from 'theme';
import {useStyles} from './styles';

const STATUSES = ['requested', 'shipped', 'delivered'] as const;
const STATUS_BADGES = {
  requested: {icon: 'time', tone: 'highlight'},
  shipped: {icon: 'paper-plane', tone: 'secondary'},
  delivered: {icon: 'checkmark-circle', tone: 'success'},
} as const;
const DATE_PATTERN = 'EEEE d MMMM';

function describeDelivery(
  {t, formatDate}: Translator,
  {shippedAt, expectedDeliveryDate}: Schemas['StickerRequest'],
): string {
  if (shippedAt) {
    return t('stickers.shippedOn', {date: formatDate(shippedAt, DATE_PATTERN)});
  }
  const expectedDate = parseISO(expectedDeliveryDate);
  return isPast(endOfDay(expectedDate))
    ? t('stickers.delayed')
    : t('stickers.expected', {date: formatDate(expectedDate, DATE_PATTERN)});
}

export function RequestCard({request}: {request: Schemas['StickerRequest']}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const translator = useTranslation();
  const {t} = translator;
  const {status, quantity, linkedCount, recipientName, street, houseNumber, postcode, city} =
    request;
  const badge = STATUS_BADGES[status];
  const reachedStyle = {backgroundColor: colors[toneColors[badge.tone].text]};
  return (
    <Card accessible>
      <View style={styles.cardHeader}>
        <Text variant="subtitle">{t('stickers.stickerCount', {count: quantity})}</Text>
        <Badge label={t(`stickers.status.${status}`)} {...badge} />
      </View>
      <View aria-hidden style={styles.progress}>
        {STATUSES.map((step, index) => (
          <View
            key={step}
            style={[styles.progressStep, index <= STATUSES.indexOf(status) && reachedStyle]}
          />
        ))}
      </View>
      <Text variant="bodyStrong">{describeDelivery(translator, request)}</Text>
      <Text variant="caption" color="textMuted">
        {`${recipientName}\n${street} ${houseNumber}, ${postcode} ${city}`}
      </Text>
      {status !== 'requested' && (
        <View style={styles.cardHeader}>
          <Badge icon="link" label={t('stickers.linkedCount', {linkedCount, quantity})} />
        </View>
      )}
    </Card>
  );
}
