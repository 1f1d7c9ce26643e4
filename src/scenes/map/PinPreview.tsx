import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {useOpenDirections} from 'components/CheckIn/useOpenDirections';
import {IconButton} from 'components/IconButton';
import {LocationFacts} from 'components/LocationFacts';
import {Text} from 'components/Text';
import {formatAddress, type LocationSummary, useLocation} from 'data/queries/locations';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

interface PinPreviewProps {
  summary: LocationSummary;
  onOpen(): void;
  onClose(): void;
}

export function PinPreview({summary, onOpen, onClose}: PinPreviewProps) {
  const styles = useStyles();
  const {t} = useTranslation();
  const openDirections = useOpenDirections();
  const {data: details} = useLocation(summary.id);
  const location = details ?? summary;
  useAnnouncement(summary.name);
  // The actions precede the facts, so that they are in view on a small phone and with large text.
  return (
    <View style={styles.preview}>
      <View>
        <View style={styles.previewHeader}>
          <Text role="heading" variant="subtitle" style={styles.fill}>
            {location.name}
          </Text>
          <IconButton variant="filled" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <Text color="textMuted">{details ? formatAddress(details) : location.city}</Text>
      </View>
      <View style={styles.previewActions}>
        <Button label={t('map.viewLocation')} onPress={onOpen} style={styles.previewButton} />
        <Button
          variant="secondary"
          icon="navigate"
          label={t('location.directions')}
          isDisabled={!details}
          onPress={() => details && openDirections(details)}
          style={styles.previewButton}
        />
      </View>
      <LocationFacts location={location}>
        {location.checkInCount > 0 && (
          <Badge
            tone="success"
            icon="people"
            label={t('location.hereNow', {count: location.checkInCount})}
          />
        )}
      </LocationFacts>
    </View>
  );
}
