import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {MapPin, PositionDot} from 'components/MapPin';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {LocationSummary} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import type {MapMarker} from 'services';
import {useTheme} from 'theme';
import {useStyles} from './styles';
import type {MapViewModel} from './useMapViewModel';

function LocationMarker({
  location,
  isSelected,
  onPress,
}: {
  location: LocationSummary;
  isSelected: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {name, courtCount, checkInCount} = location;
  const facts = [
    name,
    t('common.courtCount', {count: courtCount}),
    checkInCount > 0 && t('map.playing', {count: checkInCount}),
  ];
  return (
    <Touchable
      testID="location-pin"
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.pinTarget}>
      <MapPin courtCount={courtCount} isPlaying={checkInCount > 0} isLarge={isSelected} />
    </Touchable>
  );
}

function ClusterMarker({count, onPress}: {count: number; onPress(): void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('map.cluster', {count})}
      onPress={onPress}
      style={styles.clusterTarget}>
      <View style={styles.cluster}>
        <Text variant="micro" color="background" style={styles.clusterCount}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      </View>
    </Touchable>
  );
}

function PositionMarker() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View accessible role="img" aria-label={t('map.ownPosition')}>
      <Svg width={48} height={48}>
        <Circle cx={24} cy={24} r={24} fill={colors.position} fillOpacity={0.2} />
        <PositionDot x={24} y={24} />
      </Svg>
    </View>
  );
}

/** In drawing order. */
export function createMarkers({
  position,
  viewport,
  selectedLocation,
  selectPin,
  zoomTo,
}: MapViewModel): MapMarker[] {
  const positionMarkers = (position ? [position] : []).map<MapMarker>(({lat, lon}) => ({
    id: 'position',
    lat,
    lon,
    anchor: 'center',
    element: <PositionMarker />,
  }));
  const clusterMarkers = (viewport?.clusters ?? []).map<MapMarker>(cluster => ({
    id: cluster.id,
    lat: cluster.lat,
    lon: cluster.lon,
    anchor: 'center',
    element: (
      <ClusterMarker
        count={cluster.locationCount}
        onPress={() => zoomTo(cluster, cluster.expansionZoom)}
      />
    ),
  }));
  const locationMarkers = (viewport?.locations ?? []).map<MapMarker>(location => ({
    id: location.id,
    lat: location.lat,
    lon: location.lon,
    anchor: 'bottom',
    element: (
      <LocationMarker
        location={location}
        isSelected={location.id === selectedLocation?.id}
        onPress={() => selectPin(location)}
      />
    ),
  }));
  return [...positionMarkers, ...clusterMarkers, ...locationMarkers];
}
