import {useNavigation} from '@react-navigation/native';
import {ListCard} from 'components/Card';
import {SectionHeader} from 'components/SectionHeader';
import {useOpenLobbies} from 'data/queries/games';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {LobbyRow} from './LobbyRow';

/** Renders only while the location has a lobby to join. */
export function OpenLobbies({locationId}: {locationId: string}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {data: lobbies = []} = useOpenLobbies(locationId);
  if (!useIsOnline() || lobbies.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('games.openLobbies.title')} />
      <ListCard>
        {lobbies.map(lobby => (
          <LobbyRow
            key={lobby.gameId}
            lobby={lobby}
            onPress={() => navigation.navigate('Lobby', {courtId: lobby.courtId})}
          />
        ))}
      </ListCard>
    </>
  );
}
