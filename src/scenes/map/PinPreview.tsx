import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {useOpenDirections} from 'components/CheckIn/useOpenDirections';
import {IconButton} from 'components/IconButton';
import {LocationFacts} from 'components/LocationFacts';
import {Text} from 'components/Text';
import {formatAddress, type LocationSummary, useLocation} from 'data/queries/locations';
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
  return (
    <View style={styles.preview}>
      <View style={styles.previewHeader}>
        <View style={styles.fill}>
          <Text role="heading" variant="subtitle">
            {location.name}
          </Text>
          <Text color="textMuted">{details ? formatAddress(details) : location.city}</Text>
        </View>
        <IconButton variant="filled" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <LocationFacts location={location} />
      {location.checkInCount > 0 && (
        <View style={styles.previewRow}>
          <Badge
            tone="success"
            icon="people"
            label={t('location.hereNow', {count: location.checkInCount})}
          />
        </View>
      )}
      <View style={styles.previewRow}>
        <Button
          variant="secondary"
          icon="navigate"
          label={t('location.directions')}
          isDisabled={!details}
          onPress={() => details && openDirections(details)}
          style={styles.previewButton}
        />
        <Button label={t('map.viewLocation')} onPress={onOpen} style={styles.previewButton} />
      </View>
    </View>
  );
}
