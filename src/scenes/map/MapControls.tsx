import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {ProfileButton} from 'components/ProfileButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useIsLargeText} from 'hooks/useIsLargeText';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';
import type {MapViewModel} from './useMapViewModel';

const FILTER_NAMES = ['isPlayingNow', 'usesReservations', 'isClub'] as const;

/** The search box and the filters, above the map. */
export function MapControls({viewModel}: {viewModel: MapViewModel}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {t} = useTranslation();
  const placeholder = t(useIsLargeText() ? 'map.shortSearchPlaceholder' : 'map.searchPlaceholder');
  const {origin, filters, toggleFilter, setIsSearching, isShowingLastResults} = viewModel;
  return (
    <View style={[styles.controls, {top: insets.top}]}>
      <View style={styles.searchBox}>
        <Touchable
          aria-label={t('map.searchPlaceholder')}
          onPress={() => setIsSearching(true)}
          style={styles.searchButton}>
          <Icon name="search" size={20} color="textMuted" />
          <Text
            color={origin.kind === 'place' ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.searchText}>
            {origin.kind === 'place' ? origin.name : placeholder}
          </Text>
        </Touchable>
        <ProfileButton />
      </View>
      {!isShowingLastResults && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}>
          {FILTER_NAMES.map(name => (
            <Chip
              key={name}
              label={t(`map.filters.${name}`)}
              isSelected={filters[name] ?? false}
              onPress={() => toggleFilter(name)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
