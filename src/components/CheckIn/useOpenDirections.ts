import {Platform} from 'react-native';
import {useOpenUrl} from 'components/Toast/useOpenUrl';
import type {Schemas} from 'data/api';

export function useOpenDirections(): (
  location: Pick<Schemas['Location'], 'directionsUrls'>,
) => void {
  const openUrl = useOpenUrl();
  return ({directionsUrls}) =>
    openUrl(Platform.OS === 'ios' ? directionsUrls.apple : directionsUrls.google);
}
