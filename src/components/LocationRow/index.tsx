import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {LocationSummary} from 'data/queries/locations';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {type Translate, useTranslation} from 'i18n';
import {useStyles} from './styles';

export function describeSurface(t: Translate, surface: LocationSummary['surface']): string {
  return surface === 'other' ? t('location.otherSurface') : t(`location.surfaces.${surface}`);
}

interface LocationRowProps {
  location: LocationSummary;
  /** Without a distance, the row names the city. */
  distanceMeters?: number;
  onPress(): void;
}

export function LocationRow({location, distanceMeters, onPress}: LocationRowProps) {
  const styles = useStyles();
  const {t, formatDistance} = useTranslation();
  const isLargeText = useIsLargeText();
  const {name, city, courtCount, surface, isClub, usesReservations, checkInCount} = location;
  const facts = [
    distanceMeters === undefined && city,
    t('common.courtCount', {count: courtCount}),
    isClub ? t('location.club') : distanceMeters !== undefined && describeSurface(t, surface),
  ];
  return (
    <ListRow
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      accessory={null}
      onPress={onPress}
      trailing={
        <View style={isLargeText ? styles.wrappedFacts : styles.facts}>
          {distanceMeters !== undefined && (
            <Text variant="bodyStrong">{formatDistance(distanceMeters)}</Text>
          )}
          {checkInCount > 0 && (
            <Badge tone="success" label={t('map.playing', {count: checkInCount})} />
          )}
          {usesReservations && <Badge label={t('location.reservations')} />}
          {isClub && !usesReservations && distanceMeters === undefined && (
            <Badge label={t('location.noReservations')} />
          )}
        </View>
      }
    />
  );
}
