import {useNavigation} from '@react-navigation/native';
import {Badge} from 'components/Badge';
import {ListCard} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {SectionHeader} from 'components/SectionHeader';
import {useOpenLobbies} from 'data/queries/games';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';

/** Renders only while the location has a lobby to join. */
export function OpenLobbies({locationId}: {locationId: string}) {
  const navigation = useNavigation();
  const {t, formatCourtLabel, formatList} = useTranslation();
  const {data: lobbies = []} = useOpenLobbies(locationId);
  if (!useIsOnline() || lobbies.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('games.openLobbies.title')} />
      <ListCard>
        {lobbies.map(({gameId, courtId, courtLabel, playerNames}) => (
          <ListRow
            key={gameId}
            icon="people"
            title={formatCourtLabel(courtLabel)}
            subtitle={formatList(playerNames)}
            trailing={<Badge tone="success" label={t('games.openLobbies.join')} />}
            onPress={() => navigation.navigate('Lobby', {courtId})}
          />
        ))}
      </ListCard>
    </>
  );
}
