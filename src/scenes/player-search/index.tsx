import {useState} from 'react';
import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {InviteButton} from 'components/InviteButton';
import {PanelList} from 'components/PanelList';
import {PlayerRow} from 'components/PlayerRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SearchField} from 'components/SearchField';
import {SectionHeader} from 'components/SectionHeader';
import {
  type Player,
  PLAYER_QUERY_LIMITS,
  usePlayerSearch,
  useSuggestedPlayers,
} from 'data/queries/friends';
import {countCharacters} from 'forms/fields';
import {useThrottledValue} from 'hooks/useThrottledValue';
import {useTranslation} from 'i18n';
import {useStyles} from './styles';

const renderPlayer = (player: Player) => <PlayerRow player={player} />;

function SearchResults({text}: {text: string}) {
  const {t} = useTranslation();
  const query = usePlayerSearch(text);
  const players = query.data?.items ?? [];
  return (
    <PanelList
      items={players}
      renderRow={renderPlayer}
      header={
        players.length === 0 && (
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="search"
                title={t('friends.search.emptyTitle')}
                message={t('friends.search.emptyMessage')}
              />
            )}
          </QueryState>
        )
      }
      footer={query.data && <InviteButton />}
    />
  );
}

function Suggestions() {
  const {t} = useTranslation();
  const players = useSuggestedPlayers().data?.items ?? [];
  return (
    <PanelList
      items={players}
      renderRow={renderPlayer}
      header={
        players.length > 0 ? (
          <SectionHeader title={t('friends.suggestions')} />
        ) : (
          <EmptyState
            icon="person-add"
            title={t('friends.search.startTitle')}
            message={t('friends.search.startMessage')}
          />
        )
      }
      footer={<InviteButton />}
    />
  );
}

export function PlayerSearchScene() {
  const styles = useStyles();
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const throttledText = useThrottledValue(text.trim());
  return (
    <Screen isScrollable={false} header={<Header title={t('friends.search.title')} />}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          placeholder={t('friends.search.placeholder')}
          maxLength={PLAYER_QUERY_LIMITS.maxLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      {countCharacters(throttledText) >= PLAYER_QUERY_LIMITS.minLength ? (
        <SearchResults text={throttledText} />
      ) : (
        <Suggestions />
      )}
    </Screen>
  );
}
