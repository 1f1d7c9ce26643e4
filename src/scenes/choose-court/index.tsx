import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {OfflineBanner} from 'components/Banner';
import {ListCard} from 'components/Card';
import {Header} from 'components/Header';
import {ListRow} from 'components/ListRow';
import {LobbyRow} from 'components/OpenLobbies/LobbyRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useOpenLobbies} from 'data/queries/games';
import {useLocation} from 'data/queries/locations';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

export function ChooseCourtScene() {
  const navigation = useStackNavigation();
  const {t, formatCourtLabel} = useTranslation();
  const {locationId} = useRouteParams<'ChooseCourt'>();
  const locationQuery = useLocation(locationId);
  const lobbiesQuery = useOpenLobbies(locationId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const courts = locationQuery.data?.courts;
  const onlyCourtId = courts?.length === 1 ? courts[0]?.id : undefined;
  useEffect(() => {
    if (onlyCourtId && isOnline && isFocused) {
      navigation.replace('Lobby', {courtId: onlyCourtId});
    }
  }, [isFocused, isOnline, navigation, onlyCourtId]);

  function renderCourt({id, label}: {id: string; label: string}) {
    const lobby = lobbiesQuery.data?.find(({courtId}) => courtId === id);
    const openLobby = () => navigation.replace('Lobby', {courtId: id});
    return lobby && isOnline ? (
      <LobbyRow key={id} lobby={lobby} onPress={openLobby} />
    ) : (
      <ListRow
        key={id}
        icon="flag"
        title={formatCourtLabel(label)}
        isDisabled={!isOnline}
        onPress={openLobby}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('games.chooseCourt.title')} />}
      onRefresh={() => Promise.all([locationQuery.refetch(), lobbiesQuery.refetch()])}>
      <QueryState query={locationQuery}>
        {location => (
          <>
            <OfflineBanner message={t('games.play.offline')} />
            <Text role="heading" variant="subtitle">
              {location.name}
            </Text>
            <Text color="textMuted">{t('games.chooseCourt.instruction')}</Text>
            <ListCard>{location.courts.map(renderCourt)}</ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
