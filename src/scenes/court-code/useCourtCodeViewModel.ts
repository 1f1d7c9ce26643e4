import {useEffect} from 'react';
import {hasErrorCode} from 'data/api';
import {useStickerLookup} from 'data/queries/games';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export function useCourtCodeViewModel() {
  const navigation = useStackNavigation();
  const {code} = useRouteParams<'CourtCode'>();
  const query = useStickerLookup(code);

  const courtId = query.data?.court?.id;
  useEffect(() => {
    if (courtId) {
      navigation.replace('Lobby', {courtId});
    }
  }, [courtId, navigation]);

  return {
    query,
    isUnknown:
      hasErrorCode(query.error, 'unknown_code') || hasErrorCode(query.error, 'invalid_request'),
    linkSticker: (stickerCode: string) => navigation.replace('LinkSticker', {code: stickerCode}),
    openScanner: () => navigation.popTo('Tabs', {screen: 'Play'}),
  };
}
