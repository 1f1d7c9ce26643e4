import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {describeSurface} from 'components/LocationRow';
import {calculateDistanceMeters} from 'data/geometry';
import type {LocationSummary} from 'data/queries/locations';
import {usePosition} from 'data/queries/position';
import {useTranslation} from 'i18n';

const WALKING_RANGE_METERS = 2500;

const styles = StyleSheet.create({facts: {flexDirection: 'row', flexWrap: 'wrap', gap: 6}});

/** A row of badges, which starts with `children`. */
export function LocationFacts({
  location,
  children,
}: PropsWithChildren<{location: LocationSummary}>) {
  const {t, formatDistance} = useTranslation();
  const {fix} = usePosition();
  const distanceMeters = fix && calculateDistanceMeters(fix, location);
  return (
    <View style={styles.facts}>
      {children}
      <Badge label={t('common.courtCount', {count: location.courtCount})} />
      <Badge label={describeSurface(t, location.surface)} />
      {distanceMeters !== undefined && (
        <Badge
          icon={distanceMeters <= WALKING_RANGE_METERS ? 'walk' : 'navigate'}
          label={formatDistance(distanceMeters)}
        />
      )}
      {location.isClub && <Badge label={t('location.club')} />}
      {location.usesReservations ? (
        <Badge tone="success" icon="calendar" label={t('location.reservationsAvailable')} />
      ) : (
        <Badge label={t('location.noReservations')} />
      )}
    </View>
  );
}
