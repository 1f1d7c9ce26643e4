import {useEffect} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {ListCard} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {EndTable} from 'components/EndTable';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {BoulesIllustration} from 'components/Illustration';
import {ListRow} from 'components/ListRow';
import {QueryState} from 'components/QueryState';
import {Screen} from 'components/Screen';
import {SectionHeader} from 'components/SectionHeader';
import {Skeleton, SkeletonBlock} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useGame} from 'data/queries/games';
import {useLiveGameState} from 'data/realtime/liveGame';
import type {Game} from 'data/realtime/liveGame/score';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTranslation} from 'i18n';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {radius} from 'theme';
import {RatingRow} from './RatingRow';
import {useStyles} from './styles';
import {useGameSummaryViewModel} from './useGameSummaryViewModel';

function Summary({game}: {game: Game}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const viewModel = useGameSummaryViewModel(game);
  const {score, isFinished, hasWon} = viewModel;
  const shareButton = isFinished && (
    <IconButton icon="share-outline" label={t('common.share')} onPress={viewModel.shareResult} />
  );
  return (
    <Screen
      hasGlow={isFinished}
      header={<Header actions={shareButton} />}
      contentStyle={styles.content}
      footer={
        <Button
          icon="refresh"
          label={t('games.summary.rematch')}
          onPress={viewModel.startRematch}
        />
      }>
      <View style={styles.result}>
        {hasWon ? (
          <Icon name="trophy" size={44} color="highlightText" />
        ) : (
          <BoulesIllustration height={44} />
        )}
        <Text role="heading" variant="title" align="center">
          {viewModel.title}
        </Text>
        <View accessible role="group" aria-label={t('games.score', score)} style={styles.score}>
          <Text variant="score" color="primaryText" style={styles.numeral}>
            {score.A}
          </Text>
          <View style={styles.dash} />
          <Text variant="score" color="secondaryText" style={styles.numeral}>
            {score.B}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {viewModel.details}
        </Text>
      </View>
      {game.ends.length > 0 && <EndTable ends={game.ends} />}
      <SectionHeader title={t('games.summary.rating')} />
      {game.status === 'abandoned' && <Text color="textMuted">{t('games.summary.unrated')}</Text>}
      <ListCard>
        {viewModel.players.map(player => (
          <RatingRow key={player.id} player={player} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="location"
          title={game.locationName}
          subtitle={viewModel.occasion}
          onPress={viewModel.openLocation}
        />
      </ListCard>
    </Screen>
  );
}

function SummarySkeleton() {
  return (
    <Skeleton>
      {[180, 96, 130].map(height => (
        <SkeletonBlock key={height} height={height} borderRadius={radius.md} />
      ))}
    </Skeleton>
  );
}

export function GameSummaryScene() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const {gameId} = useRouteParams<'GameSummary'>();
  const query = useGame(gameId);
  const {game: storedGame} = useLiveGameState();

  // A link can name the game that the player is still playing.
  const isLive = storedGame?.id === gameId && storedGame.status === 'live';
  useEffect(() => {
    if (isLive) {
      navigation.popTo('LiveScore');
    }
  }, [isLive, navigation]);

  const openHistory = () =>
    navigation.popTo('Tabs', {screen: 'History', params: {segment: 'games'}});

  if (query.data) {
    return <Summary game={query.data} />;
  }
  return (
    <Screen header={<Header title={t('games.summary.title')} />}>
      {isOnline ? (
        <QueryState query={query} skeleton={<SummarySkeleton />}>
          {() => null}
        </QueryState>
      ) : (
        <EmptyState
          icon="cloud-offline"
          title={t('common.offlineTitle')}
          message={t('games.summary.notSaved')}
          action={{
            label: t('games.summary.openHistory'),
            variant: 'secondary',
            onPress: openHistory,
          }}
        />
      )}
    </Screen>
  );
}
