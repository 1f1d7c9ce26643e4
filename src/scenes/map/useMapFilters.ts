import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {LocationFilters} from 'data/queries/locations';
import {useRouteParams} from 'navigation/hooks';
import type {TabParamList} from 'navigation/types';

/** The player's filters. The route's `filter` parameter replaces them, once for each navigation. */
export function useMapFilters() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Map'>>();
  const requestedFilter = useRouteParams<'Map'>()?.filter;
  const [filters, setFilters] = useState<LocationFilters>({});

  useEffect(() => {
    if (requestedFilter) {
      setFilters({[requestedFilter]: true});
      navigation.setParams({filter: undefined});
    }
  }, [navigation, requestedFilter]);

  return {
    filters,
    hasFilters: Object.keys(filters).length > 0,
    clearFilters: () => setFilters({}),
    toggleFilter(name: keyof LocationFilters) {
      const {[name]: isSet, ...otherFilters} = filters;
      setFilters(isSet ? otherFilters : {...otherFilters, [name]: true});
    },
  };
}
