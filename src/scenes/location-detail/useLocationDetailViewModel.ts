import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useCheckInFlow} from 'components/CheckIn/useCheckInFlow';
import {useOpenDirections} from 'components/CheckIn/useOpenDirections';
import type {Schemas} from 'data/api';
import {formatAddress, PRESENCE_INTERVAL_MS, useLocation} from 'data/queries/locations';
import {useFocusInterval} from 'hooks/useFocusInterval';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useServices} from 'services';

export type LocationDetailViewModel = ReturnType<typeof useLocationDetailViewModel>;

export function useLocationDetailViewModel() {
  const {locationId, buzzId} = useRouteParams<'LocationDetail'>();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const {t} = useTranslation();
  const {share, crashReporter} = useServices();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'report' | 'players'>();
  const query = useLocation(locationId);
  useFocusInterval(query.refetch, PRESENCE_INTERVAL_MS);

  return {
    buzzId,
    query,
    isOnline: useIsOnline(),
    checkInFlow: useCheckInFlow(),
    visibleSheet,
    openSheet: setVisibleSheet,
    closeSheet: () => setVisibleSheet(undefined),
    /** Reloads every query on the screen that names this location: details, lobbies and leaderboard. */
    refresh: () =>
      queryClient.invalidateQueries({predicate: ({queryKey}) => queryKey.includes(locationId)}),
    openDirections: useOpenDirections(),
    startGame: () => navigation.navigate('ChooseCourt', {locationId}),
    reserve: () => navigation.navigate('Reserve', {locationId}),
    sendBuzz: () => navigation.navigate('NewBuzz', {locationId}),
    edit: () => navigation.navigate('EditLocation', {locationId}),
    share(location: Schemas['Location']) {
      const message = t('location.shareMessage', {
        name: location.name,
        address: formatAddress(location),
        url: location.shareUrl,
      });
      share.shareText(message).catch(crashReporter.recordError);
    },
  };
}
