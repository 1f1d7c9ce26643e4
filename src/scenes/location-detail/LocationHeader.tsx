import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'components/IconButton';
import {MapPin} from 'components/MapPin';
import {Text} from 'components/Text';
import type {LocationSummary} from 'data/queries/locations';
import {useTranslation} from 'i18n';
import {useServices} from 'services';
import {useTheme} from 'theme';
import {useStyles} from './styles';

export const MAP_HEIGHT = 132;

export function LocationMap({location: {id, lat, lon, courtCount}}: {location: LocationSummary}) {
  const styles = useStyles();
  const {MapView} = useServices();
  const {colorScheme} = useTheme();
  const {top} = useSafeAreaInsets();
  const camera = useMemo(() => ({lat, lon, zoom: 15}), [lat, lon]);
  // The extra inset centres the pin's head rather than its tip.
  const insets = useMemo(() => ({top: top + 44, bottom: 0}), [top]);
  const style = [styles.map, {height: top + MAP_HEIGHT}];
  // A map view is slow to create and has no tiles in its first frame, so the screen opens without it.
  const isMapMounted = useDeferredValue(true, false);
  if (!isMapMounted) {
    return <View style={style} />;
  }
  return (
    <MapView
      style={style}
      colorScheme={colorScheme}
      camera={camera}
      insets={insets}
      isAnimated={false}
      isInteractive={false}
      markers={[
        {id, lat, lon, anchor: 'bottom', element: <MapPin isLarge courtCount={courtCount} />},
      ]}
    />
  );
}

/** Floats over the map, and becomes a solid bar with `title` once the map has scrolled away. */
export function FloatingHeader({
  title,
  onOpenMenu,
}: {
  title: string | undefined;
  onOpenMenu(): void;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();
  const variant = title ? 'plain' : 'floating';
  return (
    <View
      style={[styles.header, title !== undefined && styles.solidHeader, {paddingTop: insets.top}]}>
      <IconButton
        variant={variant}
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {title ? (
        <Text variant="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
      ) : null}
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={onOpenMenu}
      />
    </View>
  );
}
