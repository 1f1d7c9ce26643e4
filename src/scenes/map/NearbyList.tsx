import {Fragment} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Divider} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {LocationRow} from 'components/LocationRow';
import {QueryState} from 'components/QueryState';
import {SectionHeader} from 'components/SectionHeader';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {MapNotices} from './MapNotices';
import {useStyles} from './styles';
import type {MapViewModel} from './useMapViewModel';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 800;

export function NearbyList({viewModel}: {viewModel: MapViewModel}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  // The resting sheet must show an empty state's action above the tab bar.
  const isLargeText = useIsLargeText();
  const hasNotice = Boolean(
    viewModel.positionNotice || viewModel.tiles.hasFailed || viewModel.checkInFlow.activeCheckIn,
  );
  const hasIllustration = !isLargeText && !hasNotice && height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const {
    origin,
    nearbyQuery,
    isShowingLastResults,
    isNothingNearby,
    isOnline,
    hasFilters,
    clearFilters,
    registerLocation,
    openLocation,
  } = viewModel;
  const locations = nearbyQuery.data ?? [];

  function getTitle() {
    if (isShowingLastResults) {
      return t('map.lastResults');
    }
    if (origin.kind === 'place') {
      return t('map.nearPlace', {place: origin.name});
    }
    return origin.kind === 'player' ? t('map.nearYou') : t('map.inArea');
  }

  return (
    <>
      <View style={styles.listHeader}>
        <SectionHeader
          title={getTitle()}
          action={
            isOnline
              ? {label: t('map.addLocation'), icon: 'add', onPress: registerLocation}
              : undefined
          }
        />
      </View>
      <MapNotices viewModel={viewModel} />
      <View style={styles.inset}>
        <QueryState query={nearbyQuery} isCompact hasIllustration={hasIllustration}>
          {() => (
            <>
              {isNothingNearby && (
                <EmptyState
                  isCompact
                  hasIllustration={hasIllustration}
                  title={t('map.emptyTitle')}
                  message={isLargeText ? undefined : t('map.emptyMessage')}
                  action={{
                    label: t('map.register'),
                    icon: 'add',
                    isDisabled: !isOnline,
                    onPress: registerLocation,
                  }}
                />
              )}
              {isNothingNearby && locations.length > 0 && (
                <View style={styles.fartherHeader}>
                  <SectionHeader title={t('map.fartherAway')} />
                </View>
              )}
              {hasFilters && locations.length === 0 && (
                <EmptyState
                  isCompact
                  hasIllustration={hasIllustration}
                  title={t('map.noMatchTitle')}
                  message={isLargeText ? undefined : t('map.noMatchMessage')}
                  action={{
                    label: t('map.clearFilters'),
                    variant: 'secondary',
                    onPress: clearFilters,
                  }}
                />
              )}
            </>
          )}
        </QueryState>
      </View>
      <View testID="nearby-list">
        {locations.map((location, index) => (
          <Fragment key={location.id}>
            {index > 0 && <Divider />}
            <LocationRow
              location={location}
              distanceMeters={origin.kind === 'area' ? undefined : location.distanceMeters}
              onPress={() => openLocation(location.id)}
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}
