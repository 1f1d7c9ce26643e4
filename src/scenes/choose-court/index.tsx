import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {OfflineBanner} from 'components/Banner';
import {Header} from 'components/Header';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useOpenLobbies} from 'data/queries/games';
import {useLocation} from 'data/queries/locations';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {CourtTile} from './CourtTile';
import {useStyles} from './styles';

export function ChooseCourtScene() {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const {t} = useTranslation();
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

  const lobbies = isOnline ? lobbiesQuery.data : undefined;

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
            <View style={styles.tiles}>
              {location.courts.map(({id, label}) => (
                <CourtTile
                  key={id}
                  label={label}
                  lobby={lobbies?.find(({courtId}) => courtId === id)}
                  isDisabled={!isOnline}
                  onPress={() => navigation.replace('Lobby', {courtId: id})}
                />
              ))}
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
