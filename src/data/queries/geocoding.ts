import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {type Schemas, useApi} from 'data/api';
import {roundCoordinates} from 'data/geometry';
import {useTranslation} from 'i18n';
import type {Coordinates} from 'services';
import {MIN_SEARCH_LENGTH} from './locations';

export function usePlaceSearch(text: string) {
  const api = useApi();
  const {language} = useTranslation();
  return useQuery({
    queryKey: ['places', language, text],
    queryFn: async ({signal}) =>
      (await api.get('/geocoding/search', {query: {query: text, language}, signal})).items,
    enabled: text.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useGeocodeAddress() {
  const api = useApi();
  const {language} = useTranslation();
  return useMutation({
    mutationFn: async ({
      postcode,
      city,
      countryCode,
    }: Pick<Schemas['LocationInput'], 'postcode' | 'city' | 'countryCode'>) =>
      (await api.get('/geocoding/address', {query: {postcode, city, countryCode, language}})).place,
  });
}

export function useReverseGeocode() {
  const api = useApi();
  const {language} = useTranslation();
  return useMutation({
    mutationFn: async (position: Coordinates) =>
      (await api.post('/geocoding/reverse', {body: {...roundCoordinates(position), language}}))
        .place,
  });
}
