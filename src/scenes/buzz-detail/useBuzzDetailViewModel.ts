import {useEffect} from 'react';
import {hasErrorCode} from 'data/api';
import {useOpenedBuzz} from 'data/queries/inbox';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export function useBuzzDetailViewModel() {
  const {buzzId} = useRouteParams<'BuzzDetail'>();
  const navigation = useStackNavigation();
  const query = useOpenedBuzz(buzzId);
  const buzz = query.data;
  const locationId = buzz?.location?.id;
  const isOwn = buzz?.isOwn;

  // A recipient answers on the proposed location's page.
  useEffect(() => {
    if (locationId && !isOwn) {
      navigation.replace('LocationDetail', {locationId, buzzId});
    }
  }, [buzzId, isOwn, locationId, navigation]);

  return {
    query,
    isMissing:
      hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_request'),
    repeatBuzz: () => navigation.navigate('NewBuzz', {repeatedBuzz: buzz}),
    buzzSender: () => navigation.navigate('NewBuzz', {recipientId: buzz?.sender.id}),
    openLocation: locationId
      ? () => navigation.navigate('LocationDetail', {locationId})
      : undefined,
  };
}
