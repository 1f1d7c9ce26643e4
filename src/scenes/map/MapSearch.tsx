import {useEffect, useEffectEvent, useState} from 'react';
import {Modal, View} from 'react-native';
import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {LocationList} from 'components/LocationList';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SearchField} from 'components/SearchField';
import {SectionHeader} from 'components/SectionHeader';
import {usePlaceSearch} from 'data/queries/geocoding';
import {MIN_SEARCH_LENGTH, useLocationSearch} from 'data/queries/locations';
import {useThrottledValue} from 'hooks/useThrottledValue';
import {useTranslation} from 'i18n';
import type {RecentSearch} from './storedMapState';
import {useStyles} from './styles';
import type {MapViewModel} from './useMapViewModel';

const PLACE_COUNT = 5;
/** Keeps the first court or club above the keyboard. */
const PLACE_COUNT_WITH_LOCATIONS = 3;

function SearchRow({
  search,
  icon,
  onPress,
}: {
  search: RecentSearch;
  icon: 'time-outline' | 'location-outline';
  onPress(): void;
}) {
  const {t} = useTranslation();
  const details =
    search.kind === 'place'
      ? [
          search.target.postcode,
          search.target.region,
          t(`common.countries.${search.target.countryCode}`),
        ]
      : [search.target.city];
  return (
    <ListRow
      leading={<Icon name={icon} color="textMuted" />}
      title={search.target.name}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory={null}
      onPress={onPress}
    />
  );
}

export function MapSearch({viewModel}: {viewModel: MapViewModel}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {recentSearches, clearRecentSearches, selectSearchResult, setIsSearching} = viewModel;
  const [text, setText] = useState('');
  const searchText = useThrottledValue(text.trim());
  const placeQuery = usePlaceSearch(searchText);
  const locationQuery = useLocationSearch(searchText);
  const locations = locationQuery.data ?? [];
  const placeCount = locations.length > 0 ? PLACE_COUNT_WITH_LOCATIONS : PLACE_COUNT;
  const [submittedText, setSubmittedText] = useState<string>();
  const close = () => setIsSearching(false);

  const renderRows = (searches: RecentSearch[], icon: 'time-outline' | 'location-outline') => (
    <ListCard>
      {searches.map((search, index) => (
        <SearchRow
          key={index}
          search={search}
          icon={icon}
          onPress={() => selectSearchResult(search)}
        />
      ))}
    </ListCard>
  );

  const renderRecentSearches = () =>
    recentSearches.length === 0 ? (
      <EmptyState
        icon="search"
        title={t('map.search.hintTitle')}
        message={t('map.search.hintMessage')}
      />
    ) : (
      <>
        <SectionHeader
          title={t('map.search.recent')}
          action={{label: t('map.search.clearRecent'), onPress: clearRecentSearches}}
        />
        {renderRows(recentSearches, 'time-outline')}
      </>
    );

  const renderResults = () => (
    <QueryState query={placeQuery}>
      {places => (
        <>
          {places.length > 0 && <SectionHeader title={t('map.search.places')} />}
          {places.length > 0 &&
            renderRows(
              places.slice(0, placeCount).map(target => ({kind: 'place', target})),
              'location-outline',
            )}
          <LocationList
            title={t('map.search.locations')}
            locations={locations}
            onSelect={target => selectSearchResult({kind: 'location', target})}
          />
          {places.length + locations.length === 0 && !locationQuery.isFetching && (
            <EmptyState
              icon="search"
              title={t('map.search.noResultsTitle')}
              message={t('map.search.noResultsMessage')}
            />
          )}
        </>
      )}
    </QueryState>
  );

  const selectFirstResult = useEffectEvent(() => {
    const [place] = placeQuery.data ?? [];
    const [location] = locations;
    if (place) {
      selectSearchResult({kind: 'place', target: place});
    } else if (location) {
      selectSearchResult({kind: 'location', target: location});
    }
  });
  // The keyboard's search key usually precedes the results for the last letters.
  const hasSubmittedResults =
    submittedText === searchText &&
    [placeQuery, locationQuery].every(query => !query.isPending && !query.isPlaceholderData);
  useEffect(() => {
    if (hasSubmittedResults) {
      selectFirstResult();
    }
  }, [hasSubmittedResults]);

  function changeText(newText: string) {
    setText(newText);
    setSubmittedText(undefined);
  }

  return (
    <Modal
      aria-label={t('map.searchPlaceholder')}
      statusBarTranslucent
      navigationBarTranslucent
      transparent
      onRequestClose={close}>
      <Screen
        header={
          <View style={styles.searchHeader}>
            <SearchField
              autoFocus
              placeholder={t('map.searchPlaceholder')}
              value={text}
              onChangeText={changeText}
              onSubmitEditing={() => setSubmittedText(text.trim())}
              leading={<IconButton icon="chevron-back" label={t('common.back')} onPress={close} />}
            />
          </View>
        }>
        {searchText.length < MIN_SEARCH_LENGTH ? renderRecentSearches() : renderResults()}
      </Screen>
    </Modal>
  );
}
