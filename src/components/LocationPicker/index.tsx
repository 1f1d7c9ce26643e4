import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {LocationList} from 'components/LocationList';
import {QueryState} from 'components/QueryState';
import {SearchField} from 'components/SearchField';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {
  type LocationSummary,
  MIN_SEARCH_LENGTH,
  sortByDistance,
  useLocationSearch,
  useNearbyLocations,
  useOwnLocations,
} from 'data/queries/locations';
import {usePosition} from 'data/queries/position';
import {useThrottledValue} from 'hooks/useThrottledValue';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

const NEARBY_COUNT = 8;

interface LocationPickerProps {
  onSelect(location: LocationSummary): void;
}

function SuggestedLocations({onSelect}: LocationPickerProps) {
  const {t} = useTranslation();
  const {fix} = usePosition();
  const ownQuery = useOwnLocations();
  const {data: nearbyLocations = []} = useNearbyLocations(fix);
  return (
    <QueryState query={ownQuery} isCompact>
      {ownLocations => {
        const otherLocations = nearbyLocations.filter(
          ({id}) => !ownLocations.some(own => own.id === id),
        );
        return (
          <>
            <LocationList
              title={t('map.picker.own')}
              locations={ownLocations}
              onSelect={onSelect}
            />
            {fix && (
              <LocationList
                title={t('map.picker.nearby')}
                locations={sortByDistance(otherLocations, fix).slice(0, NEARBY_COUNT)}
                onSelect={onSelect}
              />
            )}
            {ownLocations.length + otherLocations.length === 0 && (
              <Text color="textMuted">{t('map.picker.hint')}</Text>
            )}
          </>
        );
      }}
    </QueryState>
  );
}

/** The player's own and nearby locations, and a search by name. */
export function LocationPicker({onSelect}: LocationPickerProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const searchText = useThrottledValue(text.trim());
  const searchQuery = useLocationSearch(searchText);
  return (
    <>
      <SearchField placeholder={t('map.picker.placeholder')} value={text} onChangeText={setText} />
      {searchText.length < MIN_SEARCH_LENGTH ? (
        <SuggestedLocations onSelect={onSelect} />
      ) : (
        <QueryState query={searchQuery} isCompact>
          {locations =>
            locations.length > 0 ? (
              <LocationList locations={locations} onSelect={onSelect} />
            ) : (
              <EmptyState
                isCompact
                title={t('map.search.noResultsTitle')}
                message={t('map.picker.hint')}
              />
            )
          }
        </QueryState>
      )}
    </>
  );
}

interface LocationPickerSheetProps extends LocationPickerProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

export function LocationPickerSheet({onSelect, ...sheetProps}: LocationPickerSheetProps) {
  // A fixed height keeps the search field still while the results change.
  const contentStyle = {minHeight: useWindowDimensions().height * 0.7, gap: spacing.md};
  return (
    <Sheet {...sheetProps}>
      <View style={contentStyle}>
        <LocationPicker onSelect={onSelect} />
      </View>
    </Sheet>
  );
}
